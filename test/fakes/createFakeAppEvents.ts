export function createFakeAppEvents() {
  const listeners = new Set<() => void>();
  return {
    subscribeToResume(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitResume: () => listeners.forEach((listener) => listener()),
  };
}

import { useEffect, useReducer } from 'react';

import { useServices } from './useStores';

/** Returns the current time, and renders again every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  const { getTime } = useServices();
  const [, incrementTickCount] = useReducer((tickCount: number) => tickCount + 1, 0);

  useEffect(() => {
    const timer = setInterval(incrementTickCount, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return getTime();
}

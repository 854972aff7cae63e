const MIN_DRAG_DISTANCE_PX = 12;

/**
 * On a phone, a swipe cancels the press under it. A browser still sends a click after a mouse drag.
 * Returns the function that removes the listeners.
 */
export function suppressClicksAfterDrag(): () => void {
  const controller = new AbortController();
  const options = { capture: true, signal: controller.signal };
  let startX = 0;

  function handleClick(event: MouseEvent): void {
    const isFromPointer = event.detail > 0;
    if (isFromPointer && Math.abs(event.clientX - startX) > MIN_DRAG_DISTANCE_PX) {
      event.stopPropagation();
    }
  }

  window.addEventListener('pointerdown', (event) => (startX = event.clientX), options);
  window.addEventListener('click', handleClick, options);
  return () => controller.abort();
}

import { useRef, type DOMAttributes } from 'react';

const MIN_SWIPE_DISTANCE_PX = 48;

/** Calls `onSwipe` with 1 for a touch swipe to the left, and -1 for one to the right. */
export function useSwipe(onSwipe: (offset: number) => void): DOMAttributes<HTMLElement> {
  const startXRef = useRef(0);
  return {
    onPointerDown({ clientX }) {
      startXRef.current = clientX;
    },
    onPointerUp({ clientX, pointerType }) {
      const distance = startXRef.current - clientX;
      // A mouse drag selects text.
      if (pointerType !== 'mouse' && Math.abs(distance) >= MIN_SWIPE_DISTANCE_PX) {
        onSwipe(Math.sign(distance));
      }
    },
  };
}

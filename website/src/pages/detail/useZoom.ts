import { useRef, useState, type ComponentProps } from 'react';
import { flushSync } from 'react-dom';

export const MAX_SCALE = 4;
const CLICK_SCALE = 3;
const MAX_CLICK_DISTANCE_PX = 5;

interface Point {
  clientX: number;
  clientY: number;
}

interface Zoom {
  scale: number;
  /** Keeps the part of the image under `anchor`, by default the window's centre, in position. */
  changeScale: (scale: number, anchor?: Point) => void;
  /** For a scroll container whose first child is the image. A click zooms and a mouse drag pans. */
  viewportProps: ComponentProps<'div'>;
}

export function useZoom(): Zoom {
  const viewportRef = useRef<HTMLDivElement>(null);
  const dragDistanceRef = useRef(0);
  const [scale, setScale] = useState(1);

  function changeScale(
    newScale: number,
    { clientX, clientY }: Point = { clientX: innerWidth / 2, clientY: innerHeight / 2 },
  ): void {
    const image = viewportRef.current?.firstElementChild;
    if (!image) return;
    const previousRect = image.getBoundingClientRect();
    flushSync(() => setScale(Math.min(MAX_SCALE, Math.max(1, newScale))));
    const scaledRect = image.getBoundingClientRect();
    const ratio = scaledRect.width / previousRect.width;
    viewportRef.current?.scrollBy(
      scaledRect.left + (clientX - previousRect.left) * ratio - clientX,
      scaledRect.top + (clientY - previousRect.top) * ratio - clientY,
    );
  }

  return {
    scale,
    changeScale,
    viewportProps: {
      ref: viewportRef,
      onPointerDown() {
        dragDistanceRef.current = 0;
      },
      onPointerMove({ pointerType, buttons, movementX, movementY, currentTarget }) {
        if (pointerType !== 'mouse' || buttons !== 1) return;
        dragDistanceRef.current += Math.hypot(movementX, movementY);
        currentTarget.scrollBy(-movementX, -movementY);
      },
      onClick(event) {
        if (dragDistanceRef.current > MAX_CLICK_DISTANCE_PX) return;
        changeScale(scale === 1 ? CLICK_SCALE : 1, event);
      },
    },
  };
}

import {useRef, type MouseEvent, type PointerEvent} from 'react';

const SWIPE_DISTANCE_PX = 20;

interface SwipeOptions {
  /** A unit vector in screen coordinates. */
  direction: {x: number; y: number};
  onSwipe(): void;
  onTap(): void;
}

/** Returns a button's event handlers. Enter counts as a swipe, as a TalkBack double tap does. */
export function useSwipe({direction, onSwipe, onTap}: SwipeOptions) {
  const start = useRef<{x: number; y: number} | null>(null);

  return {
    onPointerDown(event: PointerEvent) {
      event.currentTarget.setPointerCapture(event.pointerId);
      start.current = {x: event.clientX, y: event.clientY};
    },
    onPointerMove({clientX, clientY, buttons}: PointerEvent) {
      if (!start.current || buttons === 0) {
        return;
      }
      const distance =
        (clientX - start.current.x) * direction.x + (clientY - start.current.y) * direction.y;
      if (distance >= SWIPE_DISTANCE_PX) {
        start.current = null;
        onSwipe();
      }
    },
    onClick({detail: clickCount}: MouseEvent) {
      if (clickCount === 0) {
        onSwipe();
      } else if (start.current) {
        onTap();
      }
    },
  };
}

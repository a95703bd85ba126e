import type { Point } from './types';

interface Pinch {
  onChange(factor: number, around: Point): void;
  onEnd(): void;
}

/** Follows two fingers on a screen or a trackpad, and the wheel with Ctrl held. */
export function watchPinch(frame: HTMLElement, signal: AbortSignal, { onChange, onEnd }: Pinch): void {
  const options = { signal, passive: false };
  let lastSpread: number | null = null;

  function inFrame(clientX: number, clientY: number): Point {
    const { left, top } = frame.getBoundingClientRect();
    return [clientX - left, clientY - top];
  }

  function onTouch(event: TouchEvent): void {
    const [first, second] = Array.from(event.touches);
    if (!first || !second) {
      if (lastSpread !== null) onEnd();
      lastSpread = null;
      return;
    }
    if (event.cancelable) event.preventDefault();
    const spread = Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY);
    const between = inFrame((first.clientX + second.clientX) / 2, (first.clientY + second.clientY) / 2);
    if (lastSpread) onChange(spread / lastSpread, between);
    lastSpread = spread;
  }

  function onWheel(event: WheelEvent): void {
    if (!event.ctrlKey) return;
    event.preventDefault();
    // One notch of a mouse wheel reports as much as a whole pinch does.
    const travel = Math.max(-25, Math.min(25, event.deltaY));
    onChange(Math.exp(-travel / 100), inFrame(event.clientX, event.clientY));
    onEnd();
  }

  for (const type of ['touchstart', 'touchmove', 'touchend', 'touchcancel'] as const) {
    frame.addEventListener(type, onTouch, options);
  }
  frame.addEventListener('wheel', onWheel, options);
}

import type { GestureResponderEvent } from 'react-native';
import type { RowKeys } from './row-keys.types';

const STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

/** For the view around one row of a list. */
export function rowKeyProps(index: number, keys: RowKeys): object {
  return {
    onKeyDownCapture(event: KeyboardEvent): void {
      const step = STEPS[event.key];
      if (step) {
        const next = document.getElementById(keys.idAt(index + step));
        next?.focus({ preventScroll: true });
        next?.scrollIntoView({ block: 'nearest' });
        if (next && event.shiftKey) keys.onExtend(index + step);
      } else if (event.key === ' ') keys.onToggle();
      else if (event.key === 'Escape') keys.onEscape();
      else return;
      event.preventDefault();
      event.stopPropagation();
    },
  };
}

export function isShiftHeld(event: GestureResponderEvent): boolean {
  return (event.nativeEvent as unknown as MouseEvent).shiftKey;
}

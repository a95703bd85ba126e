import type { GestureResponderEvent } from 'react-native';
import type { RowKeys } from './row-keys.types';

/** A phone's lists are worked by touch. */
export function rowKeyProps(_index: number, _keys: RowKeys): object {
  return {};
}

export function isShiftHeld(_event: GestureResponderEvent): boolean {
  return false;
}

import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { LocalFile } from './local-file.types';

/** Whether files are being dragged over the view, which never happens on a phone. */
export function useFileDrop(_zone: RefObject<View | null>, _onFiles: (files: LocalFile[]) => void): boolean {
  return false;
}

import { type RefObject, useEffect, useEffectEvent, useState } from 'react';
import type { View } from 'react-native';
import { browserFile } from './browser-file';
import type { LocalFile } from './local-file.types';

/** Whether files are being dragged over the view. */
export function useFileDrop(zone: RefObject<View | null>, onFiles: (files: LocalFile[]) => void): boolean {
  // Every child that a drag crosses reports an entry and an exit of its own.
  const [depth, setDepth] = useState(0);
  const deliver = useEffectEvent(onFiles);

  useEffect(() => {
    const element = zone.current as unknown as HTMLElement;
    const listening = new AbortController();
    function listen(target: EventTarget, type: string, handle?: (transfer: DataTransfer) => void): void {
      function onDrag(event: Event): void {
        const { dataTransfer } = event as DragEvent;
        if (!dataTransfer?.types.includes('Files')) return;
        event.preventDefault();
        handle?.(dataTransfer);
      }
      target.addEventListener(type, onDrag, { signal: listening.signal });
    }

    listen(element, 'dragenter', () => setDepth((before) => before + 1));
    listen(element, 'dragleave', () => setDepth((before) => Math.max(0, before - 1)));
    listen(element, 'drop', ({ files }) => deliver(Array.from(files, browserFile)));
    // A file that misses the zone would otherwise open in place of the app.
    listen(window, 'dragover');
    listen(window, 'drop', () => setDepth(0));
    return () => listening.abort();
  }, [zone]);

  return depth > 0;
}

import { useEffect, useState, useSyncExternalStore } from 'react';

let openCount = 0;
const listeners = new Set<() => void>();

function changeCount(by: number): void {
  openCount += by;
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useCountAsOpenSheet(): void {
  useEffect(() => {
    changeCount(1);
    return () => changeCount(-1);
  }, []);
}

/** Follows a value, but not while a sheet is open: a layout that moved its screen would close it, and lose what is typed. */
export function useHeldWhileSheetIsOpen(value: boolean): boolean {
  const isSheetOpen = useSyncExternalStore(subscribe, () => openCount > 0);
  const [held, setHeld] = useState(value);
  if (!isSheetOpen && held !== value) setHeld(value);
  return held;
}

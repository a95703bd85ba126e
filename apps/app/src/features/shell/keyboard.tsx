import { usePathname } from 'expo-router';
import { useEffect, useLayoutEffect } from 'react';
import { afterPaint } from '@/platform/after-paint';
import { listenToArrowKeys } from '@/platform/arrow-keys';
import { focusOpenedScreen, keepFocus, notePath } from '@/platform/keyboard-focus';

/** A component of its own, because whatever reads the address is drawn again at every move. */
export function Keyboard(): null {
  const pathname = usePathname();
  useLayoutEffect(() => notePath(pathname), [pathname]);
  useEffect(listenToArrowKeys, []);
  useEffect(keepFocus, []);
  useEffect(() => afterPaint(focusOpenedScreen), [pathname]);
  return null;
}

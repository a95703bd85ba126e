/** A phone's own system keeps the focus on the screen in front. */
export function keepFocus(): () => void {
  return () => {};
}

export function focusOpenedScreen(): void {}

export function notePath(_path: string): void {}

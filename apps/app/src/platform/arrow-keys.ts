/** A phone's own system moves between controls. */
export function listenToArrowKeys(): () => void {
  return () => {};
}

export function tabStop(_isStop: boolean): object {
  return {};
}

export const NEVER_FOCUSED: object = { tabIndex: -1 };

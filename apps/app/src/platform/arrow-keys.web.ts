const STEPS: Record<string, number> = { ArrowDown: 1, ArrowRight: 1, ArrowUp: -1, ArrowLeft: -1 };
const GROUPS = 'nav, [role="radiogroup"], [role="tablist"], [role="toolbar"]';
const SEARCH_BOX = '[role="searchbox"]';

function neighbour(control: HTMLElement, step: number): HTMLElement | undefined {
  const group = control.closest(GROUPS);
  const members = [...(group?.querySelectorAll<HTMLElement>('[tabindex]:not([aria-disabled="true"])') ?? [])];
  return members.at((members.indexOf(control) + step) % members.length);
}

/** Covered screens stay in the page, hidden. */
function onSameScreen(control: HTMLElement, selector: string): HTMLElement[] {
  const found = control.closest('main')?.querySelectorAll<HTMLElement>(selector) ?? [];
  return [...found].filter(({ offsetParent }) => offsetParent);
}

function firstResult(searchBox: HTMLElement): HTMLElement | undefined {
  const inOrder = onSameScreen(searchBox, `a[href], ${SEARCH_BOX}`);
  return inOrder[inOrder.indexOf(searchBox) + 1];
}

function destination(event: KeyboardEvent): HTMLElement | null | undefined {
  const control = event.target as HTMLElement;
  if (event.ctrlKey || event.metaKey || event.shiftKey || event.isComposing) return null;
  if (event.altKey) {
    const isForMenu = event.code === 'KeyM' && !control.closest('[aria-modal]');
    return isForMenu ? document.querySelector<HTMLElement>('nav [aria-current]') : null;
  }
  if (control.matches(SEARCH_BOX)) return event.key === 'ArrowDown' ? firstResult(control) : null;
  if (event.key === '/' && control.matches('a')) return onSameScreen(control, SEARCH_BOX)[0];
  const step = STEPS[event.key];
  return step ? neighbour(control, step) : null;
}

function move(event: KeyboardEvent): void {
  const next = destination(event);
  if (!next) return;
  event.preventDefault();
  next.focus();
}

/**
 * Arrows move within the menu or a group of choices, and from a search box to its results. A slash goes back to the
 * box, and Alt+M to the menu.
 */
export function listenToArrowKeys(): () => void {
  document.addEventListener('keydown', move, true);
  return () => document.removeEventListener('keydown', move, true);
}

/** For one of many controls that the arrow keys move between, so that Tab stops at only one of them. */
export function tabStop(isStop: boolean): object {
  return { tabIndex: isStop ? 0 : -1 };
}

/** A dialog's focus trap wraps round to anything with a tabindex, even one of -1. */
export const NEVER_FOCUSED: object = { tabIndex: null };

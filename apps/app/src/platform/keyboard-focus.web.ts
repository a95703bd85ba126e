interface Visit {
  control: HTMLElement;
  path: string;
}

const MOST_VISITS = 50;
const CONTROLS = '[tabindex="0"], input, textarea';

/** Where the focus has been, latest first. */
let visits: Visit[] = [];
/** What held the latest control, nearest first. Once it is removed, it can no longer say. */
let holders: HTMLElement[] = [];
/** Where Enter was last pressed. The pointer clears it, since its users do not need the focus moved for them. */
let pressed: EventTarget | null = null;
let currentPath = '';

const isShown = (element: Element): boolean => element.getClientRects().length > 0;

function isFocusLost(): boolean {
  const { activeElement, body } = document;
  return !activeElement || activeElement === body || !isShown(activeElement);
}

/** The router's path, since the browser's own catches up some time after a move back. */
export function notePath(path: string): void {
  currentPath = path;
}

function remember(event: FocusEvent): void {
  const visit = { control: event.target as HTMLElement, path: currentPath };
  visits = [visit, ...visits.filter(({ control }) => control.isConnected)].slice(0, MOST_VISITS);
  holders = event.composedPath().filter((holder) => holder instanceof HTMLElement);
}

function lastVisitedIn(holder: Element): HTMLElement | undefined {
  return visits.find(
    ({ control, path }) => path === currentPath && holder.contains(control) && isShown(control),
  )?.control;
}

/** Beside a list, the detail's title is the later one. */
function titleIn(holder: Element): HTMLElement | undefined {
  const title = [...holder.querySelectorAll('h1')].findLast(isShown);
  title?.setAttribute('tabindex', '-1');
  return title;
}

function replaceRemovedControl(): void {
  if (visits[0]?.control.isConnected !== false || !isFocusLost()) return;
  for (const holder of holders.filter(isShown)) {
    const nearest =
      lastVisitedIn(holder) ??
      titleIn(holder) ??
      [...holder.querySelectorAll<HTMLElement>(CONTROLS)].find(isShown);
    if (!nearest) continue;
    nearest.focus();
    // It stands in for what was pressed, in case that opens a screen.
    pressed = nearest;
    return;
  }
}

/** When a dialog closes or a button has done its job and goes, the nearest control that is left takes the focus. */
export function keepFocus(): () => void {
  const removals = new MutationObserver(replaceRemovedControl);
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };

  function follow({ key, target }: KeyboardEvent): void {
    if (key === 'Enter') pressed = target;
    if (['Enter', 'Escape', ' '].includes(key))
      removals.observe(document.body, { childList: true, subtree: true });
  }

  function rest(): void {
    pressed = null;
    removals.disconnect();
  }

  document.addEventListener('focusin', remember, options);
  document.addEventListener('keydown', follow, options);
  document.addEventListener('pointerdown', rest, options);
  return () => {
    listening.abort();
    rest();
    visits = [];
    holders = [];
  };
}

/** Puts the focus where it last was on this screen, or on its title, unless the screen has taken it already. */
export function focusOpenedScreen(): void {
  if (!pressed || !(isFocusLost() || document.activeElement === pressed)) return;
  const screen = [...document.querySelectorAll('main')].find(isShown);
  if (!screen || document.querySelector('[aria-modal]')) return;
  (lastVisitedIn(screen) ?? titleIn(screen))?.focus();
}

import type { AcceptedMime } from '@portal/domain';

/** Zoom is a multiple of the size at which the file fits. */
export const ZOOM = { fit: 1, min: 0.5, max: 5 } as const;

/** The space around pages, in pixels. */
export const GUTTER = 12;

/** `unavailable` means that the viewer itself did not load, and `undrawn` that a page which must be read failed. */
export type ViewProblem = 'locked' | 'damaged' | 'unavailable' | 'undrawn';

/** Only plain values and callbacks, since on a phone these cross into a web view. */
export interface ViewProps {
  title: string;
  mime: AcceptedMime;
  password: string | undefined;
  zoom: number;
  onZoom(zoom: number): void;
  /** Called once the file is showing, and whenever another page comes into view. */
  onPage(page: number, pageCount: number): void;
  /** Called once, when a PDF's last page has been drawn and its foot is in view. Giving it adds an end marker. */
  onEnd?(): void;
  onProblem(problem: ViewProblem): void;
}

export interface FilePagesProps extends ViewProps {
  bytes: Uint8Array;
}

/** A place in the scrolling frame, from its top left corner. */
export type Point = [x: number, y: number];

export interface Stage extends Pick<ViewProps, 'title' | 'mime' | 'password' | 'onPage' | 'onEnd'> {
  /** Scrolls, and has one child for the pages. */
  frame: HTMLDivElement;
  /** Ends the showing, and frees what it held. */
  signal: AbortSignal;
  /** A page failed before the end was reached, so `onEnd` will never be called. */
  onUndrawn(): void;
}

/** Sizes the pages, keeping still whatever is at `around`. */
export type Resize = (zoom: number, around?: Point) => void;

export class CannotShow extends Error {
  readonly problem: ViewProblem;

  constructor(problem: ViewProblem) {
    super(problem);
    this.problem = problem;
  }
}

// The viewer finds the library in a global, so the library is imported first.
import {
  AnnotationEditorType,
  AnnotationMode,
  getDocument,
  type PDFDocumentProxy,
  PixelsPerInch,
  VerbosityLevel,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { EventBus, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import { CannotShow, GUTTER, type Resize, type Stage } from './types';

/** Lines longer than this are tiring to read, so a wide window gets margins. */
const MAX_FIT_PX = 900;
const PAGES_MEASURED = 20;
/** During a pinch the pages are stretched, and drawn again once it has rested for this long. */
const REDRAW_DELAY_MS = 200;
/** The end marker and its gutters, which need not be in view. */
const END_SLACK_PX = 44 + 2 * GUTTER;

type ReadResource = (name: string) => Promise<Uint8Array>;

async function open(bytes: Uint8Array, stage: Stage, readResource: ReadResource): Promise<PDFDocumentProxy> {
  const task = getDocument({
    // PDF.js takes the bytes away from whoever gave them.
    data: new Uint8Array(bytes),
    password: stage.password,
    isEvalSupported: false,
    useSystemFonts: false,
    verbosity: VerbosityLevel.ERRORS,
    BinaryDataFactory: class {
      fetch({ filename }: { filename: string }): Promise<Uint8Array> {
        return readResource(filename);
      }
    },
  });
  stage.signal.addEventListener('abort', () => void task.destroy());
  try {
    return await task.promise;
  } catch (error) {
    const { name, message } = error as Error;
    if (name === 'PasswordException') throw new CannotShow('locked');
    throw message.startsWith('Setting up fake worker failed') ? new CannotShow('unavailable') : error;
  }
}

async function widestPagePx(pdf: PDFDocumentProxy): Promise<number> {
  const length = Math.min(pdf.numPages, PAGES_MEASURED);
  const pages = await Promise.allSettled(Array.from({ length }, (_, index) => pdf.getPage(index + 1)));
  if (pages[0]?.status !== 'fulfilled') throw new CannotShow('damaged');
  const scale = PixelsPerInch.PDF_TO_CSS_UNITS;
  return Math.max(
    ...pages.map((page) => (page.status === 'fulfilled' ? page.value.getViewport({ scale }).width : 0)),
  );
}

/** Pages are drawn only once they have been sized to the frame, so a short letter is never judged at the wrong size. */
function watchForEnd(eventBus: EventBus, { frame, onEnd, onUndrawn }: Stage, pageCount: number): void {
  let state: 'drawing' | 'drawn' | 'over' = 'drawing';

  function check(): void {
    const hiddenPx = frame.scrollHeight - frame.scrollTop - frame.clientHeight;
    if (state !== 'drawn' || frame.clientHeight === 0 || hiddenPx > END_SLACK_PX) return;
    state = 'over';
    onEnd?.();
  }

  eventBus.on('updateviewarea', check);
  eventBus.on('pagerendered', ({ pageNumber, error }: { pageNumber: number; error: unknown }) => {
    if (error && state !== 'over') {
      state = 'over';
      onUndrawn();
    }
    if (state === 'drawing' && pageNumber === pageCount) state = 'drawn';
    check();
  });
}

/** Draws the pages in and near view, each under its text. With no scripting manager, a PDF's scripts never run. */
export async function showPdf(bytes: Uint8Array, stage: Stage, readResource: ReadResource): Promise<Resize> {
  const { frame, signal, onPage } = stage;
  signal.throwIfAborted();
  const pdf = await open(bytes, stage, readResource);
  const pageWidth = await widestPagePx(pdf);
  signal.throwIfAborted();

  const eventBus = new EventBus();
  const options = {
    container: frame,
    eventBus,
    abortSignal: signal,
    annotationMode: AnnotationMode.ENABLE,
    annotationEditorMode: AnnotationEditorType.DISABLE,
    enableAutoLinking: false,
  };
  const viewer = new PDFViewer(options);
  // Null is how the viewer is told to stop drawing, which its types leave out.
  signal.addEventListener('abort', () => viewer.setDocument(null as never));
  const laidOut = new Promise((resolve) => eventBus.on('pagesinit', resolve));
  viewer.setDocument(pdf);
  await laidOut;
  // As landmarks, the pages of two documents side by side could not be told apart.
  for (const page of frame.querySelectorAll('.page')) page.setAttribute('role', 'group');

  watchForEnd(eventBus, stage, pdf.numPages);

  function reportPage(): void {
    // Short pages at the end never reach the top of the frame.
    const isAtEnd =
      frame.scrollTop > 0 && frame.scrollTop + frame.clientHeight >= frame.scrollHeight - GUTTER;
    onPage(isAtEnd ? pdf.numPages : viewer.currentPageNumber, pdf.numPages);
  }
  eventBus.on('updateviewarea', reportPage);

  return (zoom, around) => {
    const scale = (Math.min(frame.clientWidth - 2 * GUTTER, MAX_FIT_PX) / pageWidth) * zoom;
    if (around) {
      const scaleFactor = scale / viewer.currentScale;
      viewer.updateScale({ scaleFactor, origin: around, drawingDelay: REDRAW_DELAY_MS });
      return;
    }
    const wasAtTop = frame.scrollTop === 0;
    viewer.currentScale = scale;
    if (wasAtTop) frame.scrollTop = 0;
    viewer.update();
  };
}

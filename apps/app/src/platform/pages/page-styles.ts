import { GUTTER } from './types';

/**
 * PDF.js sizes its layers through these variables and class names. Its own sheet is 265 kB, mostly for
 * editing tools, and restyles the whole page. Paper is white in both themes.
 */
const PAGE_STYLES = `
.file-frame {
  position: absolute; inset: 0; overflow: auto; display: grid; outline-offset: -2px;
  touch-action: pan-x pan-y; overscroll-behavior: contain;
}
.file-frame.of-pages { scrollbar-gutter: stable; grid-template-rows: 1fr; }
.file-frame .end-marker {
  justify-self: center; min-height: 44px; margin-bottom: ${GUTTER}px; padding: 0 16px; border: 0; border-radius: 22px;
  background: white; color: #55616d; font: 13px system-ui, sans-serif;
}
.file-frame > div:empty + .end-marker { display: none; }
.file-frame > div { display: grid; gap: ${GUTTER}px; padding: ${GUTTER}px; justify-items: center; align-content: start; }
.file-frame:not(.of-pages) > div { align-content: center; }
.file-frame :is(.page, img) { background: white; outline: 1px solid rgb(0 0 0 / 12%); }
.file-frame .page {
  position: relative; direction: ltr; color-scheme: light;
  --user-unit: 1; --scale-round-x: 1px; --scale-round-y: 1px;
  --total-scale-factor: calc(var(--scale-factor) * var(--user-unit));
}
.file-frame :is(.canvasWrapper, .textLayer) { position: absolute; inset: 0; overflow: clip; }
.file-frame canvas { position: absolute; inset: 0; width: 100%; height: 100%; }
.file-frame .structTree { contain: strict; }
.file-frame .annotationLayer { display: none; }
.file-frame .textLayer {
  --min-font-size: 1; line-height: 1; text-align: left; transform-origin: 0 0;
  -webkit-text-size-adjust: none; text-size-adjust: none; forced-color-adjust: none;
}
.file-frame .textLayer[data-main-rotation="90"] { transform: rotate(90deg) translateY(-100%); }
.file-frame .textLayer[data-main-rotation="180"] { transform: rotate(180deg) translate(-100%, -100%); }
.file-frame .textLayer[data-main-rotation="270"] { transform: rotate(270deg) translateX(-100%); }
.file-frame .textLayer :is(span, br) {
  position: absolute; z-index: 1; white-space: pre; color: transparent; cursor: text; transform-origin: 0 0;
  font-size: calc(var(--font-height, 0) * var(--total-scale-factor) * var(--min-font-size));
  transform: rotate(var(--rotate, 0deg)) scaleX(var(--scale-x, 1)) scale(calc(1 / var(--min-font-size)));
}
.file-frame .textLayer .markedContent { display: contents; }
.file-frame .textLayer span::selection { background: rgb(31 78 121 / 30%); }
.file-frame .textLayer br::selection { background: none; }
.file-frame .endOfContent { position: absolute; inset: 100% 0 0; -webkit-user-select: none; user-select: none; }
.file-frame .selecting .endOfContent { top: 0; }
#hiddenCopyElement, .hiddenCanvasElement { display: none; }
`;

/** The content security policy refuses a `<style>` with text. Returns what takes the styles away again. */
export function adoptPageStyles(): () => void {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(PAGE_STYLES);
  document.adoptedStyleSheets = [...document.adoptedStyleSheets, sheet];
  return () => {
    document.adoptedStyleSheets = document.adoptedStyleSheets.filter((other) => other !== sheet);
  };
}

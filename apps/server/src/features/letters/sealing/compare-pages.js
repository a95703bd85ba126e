import { startPdfium } from '../../../core/pdf/pdfium.js';

/** @import { PDFiumLibrary } from '@hyzyla/pdfium' */

/** Drawing a scanned page is slow, so of a long document only this many are drawn, from first to last. */
const PAGES_DRAWN = 6;
const EDGE_PX = 240;

/** @type {Promise<PDFiumLibrary> | undefined} */
let library;

/**
 * @param {Uint8Array} bytes
 * @param {number[]} indexes
 */
async function draw(bytes, indexes) {
  library ??= startPdfium();
  const pdf = await (await library).loadDocument(bytes);
  try {
    const pictures = [];
    for (const index of indexes) {
      const { data } = await pdf
        .getPage(index)
        .render({ width: EDGE_PX, height: EDGE_PX, renderFormFields: true });
      pictures.push(data);
    }
    return { pageCount: pdf.getPageCount(), pixels: Buffer.concat(pictures) };
  } finally {
    pdf.destroy();
  }
}

/**
 * Asks a second PDF reader whether a copy is the original's pages and one more.
 * @param {Uint8Array} original
 * @param {Uint8Array} copy
 * @param {number} pageCount
 * @returns {Promise<boolean>}
 */
export async function looksTheSame(original, copy, pageCount) {
  const spread = Array.from({ length: PAGES_DRAWN }, (_, at) =>
    Math.round((at * (pageCount - 1)) / (PAGES_DRAWN - 1)),
  );
  const indexes = [...new Set(spread)];
  try {
    const [before, after] = [await draw(original, indexes), await draw(copy, indexes)];
    return (
      before.pageCount === pageCount &&
      after.pageCount === pageCount + 1 &&
      before.pixels.equals(after.pixels)
    );
  } catch (error) {
    // After a fault, the module's memory is not to be trusted with the next file.
    library = undefined;
    throw error;
  }
}

// Plain JavaScript, so that a worker thread loads it with no loader, from the source as from the bundle.
import { startPdfium } from '../../core/pdf/pdfium.js';

/** @import { PDFiumLibrary } from '@hyzyla/pdfium' */

/** @typedef {{ pageCount: number, width: number, height: number, rgba: Uint8Array }} FirstPage */

/** @type {Promise<PDFiumLibrary> | undefined} */
let library;

/**
 * @param {{ bytes: Uint8Array, longEdgePx: number }} task
 * @returns {Promise<FirstPage | 'locked'>}
 */
export default async function drawFirstPage({ bytes, longEdgePx }) {
  library ??= startPdfium();
  const pdf = await (await library).loadDocument(bytes).catch((/** @type {Error} */ error) => {
    if (error.message.startsWith('Password required')) return null;
    // After a fault, the module's memory is not to be trusted with the next file.
    if (error.name === 'RuntimeError') library = undefined;
    throw error;
  });
  if (!pdf) return 'locked';

  try {
    const page = pdf.getPage(0);
    const { originalWidth, originalHeight } = page.getOriginalSize();
    const scale = longEdgePx / Math.max(originalWidth, originalHeight);
    const { width, height, data } = await page.render({
      width: Math.max(1, Math.round(originalWidth * scale)),
      height: Math.max(1, Math.round(originalHeight * scale)),
      renderFormFields: true,
    });
    return { pageCount: pdf.getPageCount(), width, height, rgba: data };
  } catch (error) {
    library = undefined;
    throw error;
  } finally {
    pdf.destroy();
  }
}

// Plain JavaScript, so that a worker thread loads it with no loader, from the source as from the bundle.
import { PDF } from '@libpdf/core';
import { appendAndSeal, sealFile } from './append-and-seal.js';
import { looksTheSame } from './compare-pages.js';
import { isPastUnpackingLimit, renewUnpackingLimit } from './unpacking-limit.js';

/**
 * @typedef {object} SealTask
 * @property {Uint8Array | null} original Null to seal `pages` by themselves.
 * @property {Uint8Array} pages The certificate, as a PDF.
 * @property {{ certificate: Uint8Array, privateKey: Uint8Array }} firm
 * @property {Date} now
 * @property {number} maxPages
 * @property {boolean} isTrial
 *
 * @typedef {'locked' | 'restricted' | 'cut_short' | 'damaged' | 'too_long' | 'not_pages' | 'too_complex'} Refusal
 * @typedef {{ bytes: Uint8Array, pageCount: number } | { refusal: Refusal, cause?: string }} SealResult
 */

/**
 * Readers mend a file that lost its end, and show what is left as if it were the whole.
 * @param {Buffer} file
 */
function isCutShort(file) {
  const end = file.lastIndexOf('%%EOF');
  return end === -1 || /\d\s+obj/.test(file.toString('latin1', end));
}

/**
 * @param {PDF} pdf
 * @param {number} maxPages
 * @returns {Refusal | undefined}
 */
function refusalOf(pdf, maxPages) {
  if (pdf.isEncrypted && !pdf.isAuthenticated) return 'locked';
  if (!pdf.hasOwnerAccess() && !pdf.getPermissions().modify) return 'restricted';
  const catalog = pdf.getCatalog();
  if (catalog.has('Collection') || catalog.getBool('NeedsRendering')?.value) return 'not_pages';
  if (pdf.getPageCount() === 0) return 'damaged';
  return pdf.getPageCount() > maxPages ? 'too_long' : undefined;
}

/**
 * @param {SealTask} task
 * @returns {Promise<SealResult>}
 */
async function seal(task) {
  const { original } = task;
  if (!original) return { bytes: await sealFile(task.pages, task), pageCount: 0 };
  const file = Buffer.from(original.buffer, original.byteOffset, original.length);
  if (task.isTrial && isCutShort(file)) return { refusal: 'cut_short' };
  // A PDF's offsets count from its header, which other bytes may come before.
  const pdf = await PDF.load(original.subarray(file.indexOf('%PDF-')));
  const refusal = task.isTrial && refusalOf(pdf, task.maxPages);
  if (refusal) return { refusal };

  const pageCount = pdf.getPageCount();
  const bytes = await appendAndSeal(pdf, { ...task, original });
  if (!task.isTrial) return { bytes, pageCount };
  if (await looksTheSame(original, bytes, pageCount)) return { bytes: new Uint8Array(), pageCount };
  return { refusal: 'damaged', cause: 'its pages looked different once sealed' };
}

/**
 * @param {SealTask} task
 * @returns {Promise<SealResult>}
 */
export default async function sealOrRefuse(task) {
  renewUnpackingLimit();
  /** @type {SealResult} */
  const result = await seal(task).catch((/** @type {Error} */ error) => ({
    refusal: 'damaged',
    cause: error.message,
  }));
  return isPastUnpackingLimit() ? { refusal: 'too_complex' } : result;
}

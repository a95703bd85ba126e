import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readSheets from 'read-excel-file/node';
import { findHeadings, MAX_TITLE_LINES } from './headings.js';
import { checkRowCount, Refusal, tooLarge } from './limits.js';

/** @import { Reading, SheetRow } from './limits.js' */

const MAX_UNPACKED_MB = 100;
/** Deflate packs at most about 1,000 to 1, so one step unpacks to 16 MB at worst. */
const STEP_BYTES = 16 * 1024;
/** Excel's own XML is about ten deep. */
const MAX_DEPTH = 1000;
const [OPEN, CLOSE, SLASH] = Buffer.from('<>/');
/** A comment or declaration starts with a lower character than any element's name. */
const LOWEST_NAME = 'A'.charCodeAt(0);
const FILLED_CELL = /<(?:\w+:)?c [^>]{0,80}?\br="([A-Z]+)(\d+)"[^>/]{0,200}><(?!\/)/g;

/**
 * Counts what really comes out, since a zip file's own sizes can be false.
 * @param {Buffer} bytes
 * @returns {Map<string, Uint8Array[]>}
 */
function unpack(bytes) {
  /** @type {Map<string, Uint8Array[]>} */
  const parts = new Map();
  let sizeBytes = 0;
  const check = (/** @type {number} */ size) => {
    if (size > MAX_UNPACKED_MB * 1024 * 1024) throw tooLarge(`unpacks to over ${MAX_UNPACKED_MB} MB`);
  };
  const zip = new Unzip((file) => {
    if (!/^xl\/.*\.(xml|rels)$/.test(file.name)) return;
    check(sizeBytes + (file.originalSize ?? 0));
    /** @type {Uint8Array[]} */
    const pieces = [];
    parts.set(file.name, pieces);
    file.ondata = (error, piece) => {
      if (error) throw error;
      sizeBytes += piece.length;
      pieces.push(piece);
    };
    file.start();
  });
  zip.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    zip.push(bytes.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= bytes.length);
    check(sizeBytes);
  }
  return parts;
}

/**
 * The reader holds every element that is still open.
 * @param {Buffer} xml
 * @returns {void}
 */
function checkDepth(xml) {
  let depth = 0;
  for (let at = 1; at < xml.length; at += 1) {
    const before = xml[at - 1];
    const byte = /** @type {number} */ (xml[at]);
    if ((before === OPEN && byte === SLASH) || (before === SLASH && byte === CLOSE)) depth -= 1;
    else if (before === OPEN && byte >= LOWEST_NAME) depth += 1;
    if (depth > MAX_DEPTH)
      throw new Refusal('This workbook is nested too deeply. Save it again as .xlsx or CSV.');
  }
}

/**
 * The reader fills in every empty cell up to the furthest full one, and reads an error such as #N/A as empty.
 * @param {Buffer} part
 * @param {number} maxRows
 * @returns {Buffer}
 */
function checkedSheet(part, maxRows) {
  const xml = part.toString('latin1');
  const rows = new Set();
  for (const [, column = '', row] of xml.matchAll(FILLED_CELL)) {
    checkRowCount(rows.add(row).size - MAX_TITLE_LINES - 1, maxRows);
    if (column.length > 2 || Number(row) > maxRows * 4) {
      throw new Refusal(`Cell ${column}${row} is far outside any client list. Clear it.`, 'too_large');
    }
  }
  return Buffer.from(xml.replaceAll(' t="e"', ' t="str"'), 'latin1');
}

/**
 * @param {unknown} cell
 * @returns {string}
 */
function textOf(cell) {
  if (!(cell instanceof Date)) return String(cell ?? '').trim();
  return Number.isNaN(cell.getTime()) ? '#####' : cell.toISOString().slice(0, 10);
}

/**
 * @param {Buffer} bytes
 * @param {number} maxRows
 * @returns {Promise<{ name: string, cells: string[][] }[]>}
 */
async function readAll(bytes, maxRows) {
  try {
    const parts = [...unpack(bytes)].map(([name, pieces]) => {
      const part = Buffer.concat(pieces);
      checkDepth(part);
      return [name, name.includes('worksheets/') ? checkedSheet(part, maxRows) : part];
    });
    const checked = zipSync(Object.fromEntries(parts), { level: 0 });
    const sheets = await readSheets(Buffer.from(checked.buffer, checked.byteOffset, checked.length));
    return sheets.map(({ sheet, data }) => ({ name: sheet, cells: data.map((row) => row.map(textOf)) }));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal('This is not an Excel workbook, or it is damaged. Save it again as .xlsx or CSV.');
  }
}

/**
 * The headings, then the rows that are not empty, of the sheet that is most like a client list.
 * @param {Buffer} bytes
 * @param {Reading} reading
 * @returns {Promise<{ rows: SheetRow[], notices: string[] }>}
 */
export async function readWorkbook(bytes, { knownKeys, maxRows }) {
  const [best, ...others] = (await readAll(bytes, maxRows))
    .map((sheet) => ({ ...sheet, ...findHeadings(sheet.cells, knownKeys) }))
    .filter(({ score }) => score > 0)
    .sort((one, other) => other.score - one.score);
  if (!best) return { rows: [], notices: [] };

  const rows = best.cells
    .map((cells, index) => ({ line: index + 1, cells }))
    .filter(({ line, cells }) => line > best.at && cells.some(Boolean));
  checkRowCount(rows.length - 1, maxRows);
  const unread = others.filter(({ name }) => name !== 'Guide').map(({ name }) => `“${name}”`);
  const notice = `Only the sheet “${best.name}” was read, and not ${unread.join(' or ')}.`;
  return { rows, notices: unread.length > 0 ? [notice] : [] };
}

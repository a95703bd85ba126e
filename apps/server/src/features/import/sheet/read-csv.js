import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { findHeadings, MAX_TITLE_LINES } from './headings.js';
import { checkRowCount, MAX_COLUMNS, Refusal, tooLarge } from './limits.js';

/** @import { Reading, SheetRow } from './limits.js' */

const DELIMITERS = [',', ';', '\t', '|'];
/** Room for Excel's 16,384 empty columns, and for every column to be full. */
const MAX_LINE_LENGTH = 2_000_000;

/**
 * @param {string} content
 * @param {number} start
 * @param {number} end
 * @returns {number}
 */
function countLineBreaks(content, start, end) {
  let count = 0;
  for (let at = content.indexOf('\n', start); at !== -1 && at < end; at = content.indexOf('\n', at + 1))
    count += 1;
  return count;
}

/**
 * Quick, since it needs no decoding. It leaves out empty rows, and line breaks inside cells.
 * @param {Buffer} bytes
 * @param {number} maxRows
 * @returns {void}
 */
function checkRoughSize(bytes, maxRows) {
  const unquoted = bytes.toString('latin1').replace(/"[^"]*"/g, (cell) => (cell.length > 2 ? 'x' : ''));
  let rowCount = -MAX_TITLE_LINES - 1;
  for (const [line] of unquoted.matchAll(/.+/g)) {
    if (line.length > MAX_LINE_LENGTH) throw tooLarge(`has a line too long for ${MAX_COLUMNS} columns`);
    if (/\w/.test(line)) rowCount += 1;
    checkRowCount(rowCount, maxRows);
  }
}

/**
 * @param {Buffer} bytes
 * @returns {string}
 */
function decode(bytes) {
  const encoding = chardet.detect(bytes);
  const text = encoding && iconv.encodingExists(encoding) && iconv.decode(bytes, encoding);
  if (!text || /^%PDF|\0[^\0]/.test(text.slice(0, 4096))) {
    throw new Refusal('The file is not a client list that can be read. Save it as “CSV UTF-8” or .xlsx.');
  }
  return text;
}

/**
 * @param {string} body
 * @param {string} delimiter
 * @param {number} firstLine
 * @param {number} maxRows
 * @returns {SheetRow[]}
 */
function splitRows(body, delimiter, firstLine, maxRows) {
  /** @type {SheetRow[]} */
  const rows = [];
  let line = firstLine;
  let start = 0;
  Papa.parse(body, {
    delimiter,
    newline: '\n',
    /** @param {Papa.ParseStepResult<string[]>} result */
    step({ data, errors, meta }) {
      const lineBreaks = countLineBreaks(body, start, meta.cursor);
      // A quotation mark left open swallows the rows after it, so they cannot be told apart.
      if (errors.length > 0 && lineBreaks > 1) {
        throw new Refusal(`Line ${line} has a quotation mark that is not closed.`);
      }
      const cells = data.map((cell) => cell.trim());
      if (cells.some(Boolean)) rows.push({ line, cells });
      checkRowCount(rows.length - 1, maxRows);
      line += lineBreaks;
      start = meta.cursor;
    },
  });
  return rows;
}

/**
 * The headings, then the rows that are not empty.
 * @param {Buffer} bytes
 * @param {Reading} reading
 * @returns {SheetRow[]}
 */
export function readCsv(bytes, { knownKeys, maxRows }) {
  checkRoughSize(bytes, maxRows);
  const text = decode(bytes).replace(/\r\n?/g, '\n');
  const top = text.split('\n', MAX_TITLE_LINES + 1);
  const { at, delimiter } = DELIMITERS.map((delimiter) => {
    const rows = top.map((line) => Papa.parse(line.slice(0, 50_000), { delimiter }).data[0] ?? []);
    return { delimiter, ...findHeadings(/** @type {string[][]} */ (rows), knownKeys) };
  }).reduce((best, other) => (other.score > best.score ? other : best));

  const bodyStart = top.slice(0, at).reduce((length, line) => length + line.length + 1, 0);
  return splitRows(text.slice(bodyStart), delimiter, at + 1, maxRows);
}

/**
 * @typedef {{ line: number, cells: string[] }} SheetRow `line` is where the row starts, counted from 1.
 * @typedef {{ knownKeys: ReadonlySet<string>, maxRows: number }} Reading
 */

/** Its message is fit to show. */
export class Refusal extends Error {
  /**
   * @param {string} message
   * @param {'too_large' | 'unsupported_file'} code
   */
  constructor(message, code = 'unsupported_file') {
    super(message);
    this.code = code;
  }
}

export const MAX_COLUMNS = 500;

/**
 * @param {string} what
 * @returns {Refusal}
 */
export function tooLarge(what) {
  return new Refusal(`The file ${what}. Keep only your own clients, or split it.`, 'too_large');
}

/**
 * @param {number} count
 * @param {number} maxRows
 * @returns {void}
 */
export function checkRowCount(count, maxRows) {
  if (count > maxRows) throw tooLarge(`has over ${maxRows.toLocaleString('en-GB')} rows`);
}

import { type CalendarDate, dateParts, IMPORT_FIELD_NAMES, type ImportField } from '@portal/domain';
import { textCell } from '../../../http/csv';
import { readHeading } from '../sheet/headings.js';
import { CONTACT_FIELDS, isExtract, type Mapping } from './columns';
import { type DateOrder, parseWrittenDate } from './written-dates';

/** Excel's #N/A is not here: it is a failed look-up, which does not mean "none". */
export const NO_VALUE = /^(|n\/?a|null|none|nan|nat|[-–—])$/i;

export type ContactField = (typeof CONTACT_FIELDS)[number];

export function quoted(text: string): string {
  return `“${text.slice(0, 60)}”`;
}

/** A reference that a spreadsheet formatted as a number. 2.23E+09 has lost digits, so it is left to be refused. */
function plainDigits(text: string): string {
  if (/^\d{1,3}(,\d{3}){2,}(\.0+)?$/.test(text)) return text.replaceAll(',', '');
  const [, first, decimals = '', exponent] = /^(\d)\.(\d+)E\+?(\d+)$/i.exec(text) ?? [];
  return first && decimals.length === Number(exponent) ? first + decimals : text;
}

/** Where a file keeps each field. */
export class Layout {
  readonly isExtract: boolean;
  readonly columns = new Map<ImportField, number[]>();
  /** The columns of each contact, the main one first. */
  readonly contacts: Partial<Record<ContactField, number>>[];

  constructor(
    readonly headings: readonly string[],
    mapping: Mapping,
  ) {
    this.isExtract = isExtract(headings);
    // A heading may number its contact, or simply come again.
    const contacts = new Map<number, Partial<Record<ImportField, number>>>();
    for (const [at, field] of mapping.entries()) {
      if (!field) continue;
      this.columns.set(field, [...(this.columns.get(field) ?? []), at]);
      if (!CONTACT_FIELDS.includes(field as ContactField)) continue;
      let place = readHeading(headings[at] ?? '').contact * 1000;
      while (contacts.get(place)?.[field] !== undefined) place += 1;
      contacts.set(place, { ...contacts.get(place), [field]: at });
    }
    this.contacts = [...contacts].sort(([one], [other]) => one - other).map(([, columns]) => columns);
  }
}

/** Reads one row's cells, and gathers what is wrong with them. */
export class Cells {
  /** Each keeps the row from loading. */
  readonly faults: string[] = [];
  readonly warnings: string[] = [];

  constructor(
    readonly layout: Layout,
    private readonly cells: readonly string[],
    readonly order: DateOrder,
    readonly today: CalendarDate,
  ) {}

  /** One line. A name is kept as written. Elsewhere, full-width letters and digits count as plain ones. */
  at(column: number | undefined, isName = false): string {
    const cell = column === undefined ? '' : this.cells[column];
    if (!cell) return '';
    const text = cell
      .normalize(isName ? 'NFC' : 'NFKC')
      .replace(/[\u200b\ufeff\u00ad]/g, '')
      .replace(/\s+/g, ' ')
      .trim();
    // People keep a number's zeros from Excel by writing it as '01234567 or ="01234567".
    if (!isName) return plainDigits(text.replace(/^'|^="(.*)"$/, '$1'));
    return text.startsWith("'") && textCell(text.slice(1)) === text ? text.slice(1) : text;
  }

  #filled(field: ImportField): number[] {
    const columns = this.layout.columns.get(field) ?? [];
    return columns.length > 1 ? columns.filter((at) => !NO_VALUE.test(this.at(at))) : columns;
  }

  /** Empty where the cell says that there is none. */
  text(field: ImportField): string {
    const isName = field === 'name' || field === 'accountant';
    const [text = '', ...others] = this.#filled(field).map((at) => this.at(at, isName));
    const rival = others.find((other) => other !== text);
    if (rival) this.fault(field, `Another column for the same thing has ${quoted(rival)}.`);
    return NO_VALUE.test(text) && !(isName && /^[a-z]{3,}$/i.test(text) && this.layout.isExtract) ? '' : text;
  }

  describe(field: ImportField, column = this.#filled(field)[0]): string {
    const heading = (column !== undefined && this.layout.headings[column]) || IMPORT_FIELD_NAMES[field];
    const text = this.at(column, true);
    return `${heading.slice(0, 60)} is ${text ? quoted(text) : 'empty'}.`;
  }

  fault(field: ImportField, reason: string, column?: number): null {
    const fault = `${this.describe(field, column)} ${reason}`;
    if (!this.faults.includes(fault)) this.faults.push(fault);
    return null;
  }

  /** For a cell that the row can do without. */
  leaveOut(field: ImportField, reason: string, column?: number): null {
    this.warnings.push(`${this.describe(field, column)} ${reason} It was left out.`);
    return null;
  }

  /** Null for an empty cell. One that `parse` cannot read is a fault. */
  read<Value>(
    field: ImportField,
    parse: (text: string) => Value | null | undefined,
    hint: string,
  ): Value | null {
    const text = this.text(field);
    return text ? (parse(text) ?? this.fault(field, hint)) : null;
  }

  date(
    field: ImportField,
    notAfter: CalendarDate = `${dateParts(this.today).year + 10}-12-31`,
  ): CalendarDate | null {
    const parse = (text: string): CalendarDate | null => parseWrittenDate(text, this.order, notAfter);
    return this.read(field, parse, 'Write a real date as dd/mm/yyyy.');
  }

  pastDate(field: ImportField, notAfter = this.today): CalendarDate | null {
    const date = this.date(field, notAfter);
    return date && date > this.today ? this.fault(field, 'That date has not come yet.') : date;
  }
}

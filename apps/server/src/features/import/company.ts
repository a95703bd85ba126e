import { newEntity } from '@portal/contract';
import {
  type BUSINESS_KINDS,
  type CalendarDate,
  type DeadlineRule,
  dateParts,
  type FilingFacts,
  isCalendarDate,
  isFlaggedStatus,
  tidyCompanyNumber,
} from '@portal/domain';
import { COLUMNS, type Column } from './columns';
import { type DateOrder, monthNumber, parseWrittenDate } from './written-dates';

type BusinessKind = (typeof BUSINESS_KINDS)[number];

/** What the register says of one company. */
export interface Company extends FilingFacts {
  name: string;
  kind: BusinessKind;
  companyNumber: string;
  registerStatus: string;
  dueDates: Record<DeadlineRule, CalendarDate | null>;
}

export interface ExtractRow {
  line: number;
  /** Enough to recognise the row by, even when it cannot be loaded. */
  label: { name: string; kind: BusinessKind; companyNumber: string | null };
  /** Null when the row cannot be loaded. `problems` then says why. */
  company: Company | null;
  /** An exact repeat of an earlier row, so leaving it out loses nothing. */
  isCopy?: boolean;
  problems: string[];
}

/** Excel's #N/A is not here: it is a failed look-up, which does not mean "none". */
const NO_VALUE = /^(|n\/?a|null|none|nan|nat|[-–—])$/i;

function kindOf(category: string): Pick<Company, 'kind' | 'isPublic'> {
  if (/^(public limited|old public|plc$)/i.test(category)) return { kind: 'limited_company', isPublic: true };
  if (/^(private limited|private,? limited by|priv ltd|pri\/|community interest|ltd$|cic$)/i.test(category)) {
    return { kind: 'limited_company', isPublic: false };
  }
  if (/^(limited liability partnership|llp$)/i.test(category)) return { kind: 'llp', isPublic: false };
  return {
    kind: /^(limited|scottish) partnership/i.test(category) ? 'partnership' : 'other',
    isPublic: false,
  };
}

function oneLine(text: string): string {
  return text.replace(/\s+/g, ' ');
}

function quoted(text: string): string {
  return `“${oneLine(text).slice(0, 60)}”`;
}

/** Only the day and month count, so the year is any leap year. Undefined when the cells are no day of the year. */
function readYearEnd(day: string, month: string): CalendarDate | null | undefined {
  if ([day, month].every((text) => NO_VALUE.test(text) || text === '0')) return null;
  const twoDigits = (number: number): string => String(number).padStart(2, '0');
  const date = `2000-${twoDigits(monthNumber(month) || Number(month))}-${twoDigits(Number(day))}`;
  return isCalendarDate(date) ? date : undefined;
}

export function readCompany(
  line: number,
  cells: Record<Column, string>,
  order: DateOrder,
  today: CalendarDate,
): ExtractRow {
  const faults: string[] = [];
  const fault = (column: Column, reason: string): null => {
    faults.push(`${COLUMNS[column]} is ${cells[column] ? quoted(cells[column]) : 'empty'}. ${reason}`);
    return null;
  };
  const date = (column: Column, notAfter: CalendarDate): CalendarDate | null => {
    if (NO_VALUE.test(cells[column])) return null;
    return (
      parseWrittenDate(cells[column], order, notAfter) ?? fault(column, 'Write a real date as dd/mm/yyyy.')
    );
  };
  const pastDate = (column: Column, notAfter = today): CalendarDate | null => {
    const value = date(column, notAfter);
    return value && value > today ? fault(column, 'That date has not come yet.') : value;
  };

  const name = oneLine(cells.name);
  const nameProblem = newEntity.shape.name.safeParse(name).error?.issues[0];
  if (nameProblem) fault('name', nameProblem.message);

  // People keep a number's zeros from Excel by writing it as '01234567 or ="01234567".
  const number = tidyCompanyNumber(cells.companyNumber.replace(/^'|^="(.*)"$/, '$1'));
  const companyNumber = number.value ?? fault('companyNumber', number.problem);

  const yearEnd = readYearEnd(cells.yearEndDay, cells.yearEndMonth);
  if (yearEnd === undefined) {
    fault(
      'yearEndDay',
      `With ${COLUMNS.yearEndMonth} ${quoted(cells.yearEndMonth)}, that is no day of the year.`,
    );
  }

  const status = oneLine(cells.status).replace(/^active\.?$/i, 'Active');
  if (status.length > 80 || /\p{Cc}/u.test(status)) fault('status', 'That is not a status.');
  const registerStatus = NO_VALUE.test(status) ? 'Unknown' : status;

  const farAhead: CalendarDate = `${dateParts(today).year + 10}-12-31`;
  // Numbers are issued in order, so a low one shows that a two-digit year is not of this century.
  const isOldNumber = /^(00|SC0[0-4])/.test(companyNumber ?? '');
  const dates = {
    incorporatedOn: pastDate('incorporatedOn', isOldNumber ? '1999-12-31' : today),
    lastAccountsTo: pastDate('lastAccountsTo'),
    lastConfirmationOn: pastDate('lastConfirmationOn'),
    dueDates: {
      annual_accounts: date('accountsDue', farAhead),
      confirmation_statement: date('confirmationDue', farAhead),
    },
  };

  const { kind, isPublic } = kindOf(oneLine(cells.category));
  const label = { name, kind, companyNumber };
  if (faults.length > 0 || !companyNumber) return { line, label, company: null, problems: faults };

  const problems: string[] = [];
  if (isFlaggedStatus(registerStatus)) problems.push(`Its status at Companies House is “${registerStatus}”.`);
  if (NO_VALUE.test(cells.category)) {
    problems.push(`${COLUMNS.category} is empty, so no rule gives its deadlines.`);
  }
  const company = { name, kind, isPublic, companyNumber, registerStatus, yearEnd: yearEnd ?? null, ...dates };
  return { line, label, company, problems };
}

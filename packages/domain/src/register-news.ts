import { addDays, type CalendarDate, formatDate } from './dates';
import type { FilingFacts } from './deadlines/facts';
import type { RegisterDueDates } from './deadlines/plan';
import { RULES } from './deadlines/rules';
import type { SeriesRow } from './deadlines/series';
import { ENTITY_KIND_NAMES, isFlaggedStatus } from './entities';
import type { DeadlineRule } from './obligations';
import { describeYearEnd } from './register-facts';

type NamedFacts = FilingFacts & { name: string };

const FILINGS: Record<DeadlineRule, string> = {
  annual_accounts: 'Accounts made up to DATE have been filed.',
  confirmation_statement: 'A confirmation statement dated DATE has been filed.',
};

/** So that "Smith & Co. Ltd" is "SMITH AND CO LIMITED". */
function gistOf(name: string): string {
  return name
    .toLowerCase()
    .replace(/\b(the|and|limited|ltd|plc|llp)\b/g, '')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** A name that staff chose stands, for as long as the register's stays what it was. */
export function isRenamedAtRegister(ours: string, theirs: string, lastRead: string | undefined): boolean {
  return gistOf(theirs) !== gistOf(ours) && gistOf(theirs) !== gistOf(lastRead ?? ours);
}

function typeOf({ kind, isPublic }: FilingFacts): string {
  return isPublic ? 'public company' : ENTITY_KIND_NAMES[kind].toLowerCase();
}

/** A filing takes days to show, so its absence is news only when the deadline is this near. */
const UNFILED_NOTICE_DAYS = 7;

/** The first accounts that are marked done but that the register still awaits, with its due date. */
export function unfiledAccounts(
  accounts: readonly SeriesRow[],
  { lastAccountsTo, dueDates }: FilingFacts & { dueDates: RegisterDueDates },
  today: CalendarDate,
): SeriesRow | undefined {
  const dueDate = dueDates.annual_accounts;
  if (!dueDate || dueDate > addDays(today, UNFILED_NOTICE_DAYS)) return undefined;
  const isFiled = ({ madeUpTo, periodEnd }: SeriesRow): boolean =>
    lastAccountsTo !== null && RULES.annual_accounts.settles(lastAccountsTo, madeUpTo ?? periodEnd);
  const row = accounts.find((other) => other.state === 'done' && !isFiled(other));
  return row && { ...row, dueDate };
}

/** What the register says that staff should confirm before it changes a record. */
export function registerNews(company: {
  ours: NamedFacts;
  theirs: NamedFacts;
  lastReadName: string | undefined;
  open: readonly { rule: DeadlineRule; periodEnd: CalendarDate }[];
  unfiled: SeriesRow | undefined;
}): string[] {
  const { ours, theirs, lastReadName, open, unfiled } = company;
  const news: string[] = [];
  if (isRenamedAtRegister(ours.name, theirs.name, lastReadName)) news.push(`Its name is “${theirs.name}”.`);
  if (isFlaggedStatus(theirs.registerStatus) && theirs.registerStatus !== ours.registerStatus) {
    news.push(`Its status is “${theirs.registerStatus}”.`);
  }
  if (typeOf(theirs) !== typeOf(ours)) news.push(`Its type is ${typeOf(theirs)}, not ${typeOf(ours)}.`);

  const [ourYearEnd, theirYearEnd] = [ours, theirs].map(describeYearEnd);
  if (ourYearEnd && theirYearEnd && ourYearEnd !== theirYearEnd) {
    news.push(`Its year end is ${theirYearEnd}, not ${ourYearEnd}.`);
  }
  for (const rule of new Set(open.map((deadline) => deadline.rule))) {
    const { lastFiling, settles } = RULES[rule];
    const filing = theirs[lastFiling];
    if (!filing || filing <= (ours[lastFiling] ?? '')) continue;
    if (open.some((deadline) => deadline.rule === rule && settles(filing, deadline.periodEnd))) {
      news.push(FILINGS[rule].replace('DATE', formatDate(filing)));
    }
  }
  if (unfiled) {
    news.push(
      `Accounts to ${formatDate(unfiled.periodEnd)} are marked done here, but the register does not show them. Their deadline is ${formatDate(unfiled.dueDate)}. Confirming reopens them.`,
    );
  }
  return news;
}

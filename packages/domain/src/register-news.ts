import { type CalendarDate, formatDate } from './dates';
import type { FilingFacts } from './deadlines/facts';
import { RULES } from './deadlines/rules';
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

/** What the register says that staff should confirm before it changes a record. */
export function registerNews(company: {
  ours: NamedFacts;
  theirs: NamedFacts;
  lastReadName: string | undefined;
  open: readonly { rule: DeadlineRule; periodEnd: CalendarDate }[];
}): string[] {
  const { ours, theirs, lastReadName, open } = company;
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
  return news;
}

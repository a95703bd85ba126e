import { DEADLINE_RULES, type DeadlineRule, describeYearEnd, followRegister, RULES } from '@portal/domain';
import type { EntityFacts } from '../entities';
import type { RegisterDueDates, RegisterReading } from '../obligations';
import type { Company } from './company';

export interface Merge {
  /** Only the facts that differ. */
  changes: Partial<EntityFacts>;
  dueDates: RegisterDueDates;
  problems: string[];
  isOlder: boolean;
}

/** Keeps what staff corrected, and says where the register disagrees. Theirs is what the last import did not bring. */
function keepStaffFacts(
  stored: EntityFacts,
  company: Company,
  last: RegisterReading | null,
  merge: Merge,
): void {
  const { changes, dueDates, problems } = merge;
  if (stored.name !== last?.name) {
    if (changes.name && changes.name.toUpperCase() !== stored.name.toUpperCase()) {
      problems.push(`Staff have edited this company, so its name stays “${stored.name}”.`);
    }
    delete changes.name;
  }

  if (stored.kind !== last?.kind || stored.isPublic !== last.isPublic) {
    if (changes.kind || changes.isPublic !== undefined) {
      problems.push('Staff have edited this company, so it keeps its type, which differs from the file’s.');
    }
    delete changes.kind;
    delete changes.isPublic;
  }

  if (stored.incorporatedOn && stored.incorporatedOn !== last?.incorporatedOn) delete changes.incorporatedOn;

  // New accounts, or a new year end of its own, show that the register has moved on since staff looked.
  const hasMovedOn = changes.lastAccountsTo || (last && describeYearEnd(last) !== describeYearEnd(company));
  if (changes.yearEnd && stored.yearEnd && !hasMovedOn) {
    problems.push(
      `Staff have edited this company, so its year end stays ${describeYearEnd(stored)}. The file has ${describeYearEnd(company)}.`,
    );
    delete changes.yearEnd;
    // The register's date belongs to the register's year end.
    delete dueDates.annual_accounts;
  }
}

/**
 * What a row may change on a company that is already here. An extract carries no date of its own,
 * so a row counts as older when a filing that is known here is missing from it.
 */
export function mergeCompany(stored: EntityFacts, company: Company, last: RegisterReading | null): Merge {
  const filings = (rule: DeadlineRule): [string, string] => {
    const fact = RULES[rule].lastFiling;
    return [company[fact] ?? '', stored[fact] ?? ''];
  };
  const isAhead = (rule: DeadlineRule): boolean => filings(rule)[0] > filings(rule)[1];
  const isBehind = (rule: DeadlineRule): boolean => filings(rule)[0] < filings(rule)[1];
  const isOlder = DEADLINE_RULES.some(isBehind) && !DEADLINE_RULES.some(isAhead);

  if (isOlder) {
    const problems = ['A later filing is already recorded here, so this row’s details were not used.'];
    // A company that was typed in has no status yet, and one that is in trouble must still be flagged.
    const changes = stored.registerStatus ? {} : { registerStatus: company.registerStatus };
    return { changes, dueDates: {}, problems, isOlder };
  }

  const wanted = { name: company.name, ...followRegister(stored, company) };
  if (isBehind('annual_accounts')) wanted.yearEnd = stored.yearEnd;
  const merge: Merge = {
    changes: Object.fromEntries(
      Object.entries(wanted).filter(([fact, value]) => value !== stored[fact as keyof EntityFacts]),
    ),
    dueDates: Object.fromEntries(
      DEADLINE_RULES.filter((rule) => !isBehind(rule)).map((rule) => [rule, company.dueDates[rule]]),
    ),
    problems: [],
    isOlder,
  };
  keepStaffFacts(stored, company, last, merge);
  return merge;
}

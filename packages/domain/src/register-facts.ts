import { formatYearEnd } from './dates';
import type { FilingFacts } from './deadlines/facts';
import { latest } from './deadlines/periods';

/** Two year ends are the same when these are, whatever their years. */
export function describeYearEnd({ yearEnd }: Pick<FilingFacts, 'yearEnd'>): string | null {
  return yearEnd && formatYearEnd(yearEnd);
}

/** The register's facts, with ours where it says nothing or does not yet show a filing that is known here. */
export function followRegister(ours: FilingFacts, theirs: FilingFacts): FilingFacts {
  const hasSameYearEnd = describeYearEnd(theirs) === describeYearEnd(ours);
  return {
    kind: theirs.kind,
    isPublic: theirs.isPublic,
    registerStatus: theirs.registerStatus,
    incorporatedOn: theirs.incorporatedOn ?? ours.incorporatedOn,
    yearEnd: hasSameYearEnd ? ours.yearEnd : (theirs.yearEnd ?? ours.yearEnd),
    lastAccountsTo: latest([theirs.lastAccountsTo, ours.lastAccountsTo]),
    lastConfirmationOn: latest([theirs.lastConfirmationOn, ours.lastConfirmationOn]),
  };
}

/** A new client's deadlines fall on dozens of days, so saving them rewrote dozens of this index's pages. */
export function noDateIndex(): string[] {
  return ['drop index "openObligationsByDate"'];
}

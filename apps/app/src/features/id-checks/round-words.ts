import type { IdRound } from '@portal/contract';
import { formatDate, londonDate } from '@portal/domain';

export function dayOf(timestamp: string): string {
  return formatDate(londonDate(new Date(timestamp)));
}

/** The last thing that happened in a round, for staff. */
export function roundSummary(round: IdRound): string {
  const { status, checkedOn, reviewerName, submittedAt } = round;
  if (!checkedOn) {
    return submittedAt
      ? `Submitted on ${dayOf(submittedAt)}`
      : `Fresh check started on ${dayOf(round.startedAt)}`;
  }
  if (round.isCheckedElsewhere)
    return `Checked elsewhere on ${formatDate(checkedOn)}, recorded by ${reviewerName}`;
  return `${status === 'approved' ? 'Approved' : 'Rejected'} by ${reviewerName} on ${formatDate(checkedOn)}`;
}

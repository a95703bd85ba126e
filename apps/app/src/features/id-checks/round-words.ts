import type { IdRound } from '@portal/contract';
import { formatDate, formatDayOf, ID_STATUS_NAMES } from '@portal/domain';

/** The last thing that happened in a round, for staff. */
export function roundSummary({
  status,
  isCheckedElsewhere,
  checkedOn,
  submittedAt,
  startedAt,
}: IdRound): string {
  if (checkedOn)
    return `${isCheckedElsewhere ? 'Checked elsewhere' : ID_STATUS_NAMES[status]} on ${formatDate(checkedOn)}`;
  return submittedAt
    ? `Submitted on ${formatDayOf(submittedAt)}`
    : `Fresh check started on ${formatDayOf(startedAt)}`;
}

/** Who decided it, and the reason that they gave. */
export function roundDecider({ isCheckedElsewhere, reviewerName, reason }: IdRound): string | undefined {
  if (!reviewerName) return undefined;
  return `${isCheckedElsewhere ? 'Recorded by' : 'By'} ${reviewerName}${reason ? `: “${reason}”` : ''}`;
}

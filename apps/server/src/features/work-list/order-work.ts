import { calendarDate, id, type Page } from '@portal/contract';
import { type CalendarDate, daysBetween, penaltyAtStakePence, workRiskScore } from '@portal/domain';
import { z } from 'zod';
import { invalidCursor } from '../../core/paging';
import { byDueDate, type DuePosition, type WorkRow } from './kept-work';

export type Score = (row: WorkRow) => number;
type Position = DuePosition & { score: number };

export function penaltyOf(row: WorkRow, today: CalendarDate): number {
  if (row.doneOn) return 0;
  return penaltyAtStakePence(row, today, {
    isPublic: row.entity.isPublic === 1,
    amountPence: row.unpaidPence,
  });
}

/** Rows come in order of due date, and thousands share one, so each day's figures are worked out once. */
export function riskScorer(today: CalendarDate): Score {
  let dueDate = '';
  let daysLeft = 0;
  let known: { like: WorkRow; penaltyPence: number }[] = [];
  const scoreOf: Score = (row) => {
    if (row.dueDate !== dueDate) {
      dueDate = row.dueDate;
      daysLeft = daysBetween(today, row.dueDate);
      known = [];
    }
    const { missingCount } = row;
    if (row.unpaidPence)
      return workRiskScore({ daysLeft, penaltyPence: penaltyOf(row, today), missingCount });
    let entry = known.find(
      ({ like }) =>
        like.rule === row.rule &&
        like.type === row.type &&
        like.action === row.action &&
        like.entity.isPublic === row.entity.isPublic,
    );
    if (!entry) {
      entry = { like: row, penaltyPence: penaltyOf(row, today) };
      known.push(entry);
    }
    return workRiskScore({ daysLeft, penaltyPence: entry.penaltyPence, missingCount });
  };
  return (row) => {
    if (row.scoredOn !== today) {
      row.riskScore = scoreOf(row);
      row.scoredOn = today;
    }
    return row.riskScore;
  };
}

const cursorParts = z.tuple([z.coerce.number(), calendarDate, id, z.string()]);

function toCursor({ score, dueDate, id, entity }: Position): string {
  return Buffer.from([score, dueDate, id, entity.sortName].join('\n')).toString('base64url');
}

function positionOf(cursor: string): Position {
  const parts = cursorParts.safeParse(Buffer.from(cursor, 'base64url').toString().split('\n')).data;
  if (!parts) throw invalidCursor();
  return { score: parts[0], dueDate: parts[1], id: parts[2], entity: { sortName: parts[3] } };
}

/**
 * One page of rows that are given by due date: in that order, or else highest score first. The cursor marks a
 * position, so work filed meanwhile repeats or hides nothing.
 */
export function pageOfWork(
  { rows, isMatch }: { rows: readonly WorkRow[]; isMatch(row: WorkRow): boolean },
  scoreOf: Score | undefined,
  { cursor, limit }: { cursor?: string; limit: number },
): Page<WorkRow> {
  const after = cursor ? positionOf(cursor) : undefined;
  const wanted = limit + 1;
  let best: { row: WorkRow; score: number }[] = [];
  let scoreToBeat = Number.NEGATIVE_INFINITY;
  // The sort is stable, so equal scores stay in order of due date.
  const keepBest = (): void => {
    best = best.sort((one, other) => other.score - one.score).slice(0, wanted);
    scoreToBeat = best[limit]?.score ?? scoreToBeat;
  };

  for (const row of rows) {
    if (!scoreOf && best.length === wanted) break;
    if (!isMatch(row)) continue;
    const score = scoreOf?.(row) ?? 0;
    if (score <= scoreToBeat) continue;
    if (after && (after.score - score || byDueDate(row, after)) <= 0) continue;
    if (best.push({ row, score }) === 2 * wanted) keepBest();
  }
  keepBest();

  const last = best.length > limit ? best[limit - 1] : undefined;
  return {
    items: best.slice(0, limit).map(({ row }) => row),
    nextCursor: last ? toCursor({ ...last.row, score: last.score }) : null,
  };
}

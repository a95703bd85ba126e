import type { ParsedInput, Routes } from '@portal/contract';
import { type CalendarDate, formatDate, isChasingPaused } from '@portal/domain';
import { fieldError } from '../../core/errors';
import type { Tx } from '../../core/transaction';
import { chasingDatesOf, type Person, type RequestRow, recordDeed, requireLive, updateRequest } from './rows';

type Changes = ParsedInput<Routes['changeChasing']>['body'];

async function moveDate(tx: Tx, staff: Person, request: RequestRow, wantedBy: CalendarDate): Promise<void> {
  if (wantedBy === chasingDatesOf(request).wantedBy) return;
  if (wantedBy < tx.today) throw fieldError('wantedBy', 'Choose today or a later day.');
  if (request.deadline >= tx.today && wantedBy > request.deadline) {
    throw fieldError('wantedBy', `Choose a day no later than the deadline, ${formatDate(request.deadline)}.`);
  }
  await updateRequest(tx, request, { wantedBy, askedOn: tx.today });
  await recordDeed(tx, staff, request, {
    type: 'date_changed',
    details: [`Now wanted by ${formatDate(wantedBy)}`],
  });
}

async function pause(
  tx: Tx,
  staff: Person,
  request: RequestRow,
  resumesOn: CalendarDate | null,
): Promise<void> {
  if (resumesOn && resumesOn <= tx.today) throw fieldError('resumesOn', 'Choose tomorrow or a later day.');
  if (request.isPaused && request.resumesOn === resumesOn) return;
  await updateRequest(tx, request, { isPaused: 1, resumesOn });
  await recordDeed(tx, staff, request, {
    type: 'paused',
    details: resumesOn ? [`Until ${formatDate(resumesOn)}`] : [],
  });
}

async function resume(tx: Tx, staff: Person, request: RequestRow): Promise<void> {
  if (!isChasingPaused(tx.today, chasingDatesOf(request))) return;
  await updateRequest(tx, request, { isPaused: 0, resumesOn: null });
  await recordDeed(tx, staff, request, { type: 'resumed', details: [] });
}

export async function changeChasing(
  tx: Tx,
  staff: Person,
  request: RequestRow,
  { isPaused, resumesOn, wantedBy }: Changes,
): Promise<void> {
  requireLive(request);
  if (resumesOn && !isPaused) throw fieldError('resumesOn', 'A day to resume goes only with a pause.');
  if (wantedBy) await moveDate(tx, staff, request, wantedBy);
  if (isPaused) await pause(tx, staff, request, resumesOn ?? null);
  if (isPaused === false) await resume(tx, staff, request);
}

import type { RequestAnswer } from '@portal/contract';
import { answerTypesFor, isItemMissing, REQUEST_ANSWER_NAMES } from '@portal/domain';
import { ApiError, fieldError } from '../../core/errors';
import type { Tx } from '../../core/transaction';
import { markSent, markTakenBack } from './change-item';
import { type ItemRow, type Person, type PlacedItem, recordDeed, requireLive } from './rows';

/** `version` is the item's first that showed it. */
type StoredAnswer = RequestAnswer & { byId: string; at: string; version: number };

export function answerOf({ keys }: Pick<Tx, 'keys'>, { id, sealedAnswer }: ItemRow): StoredAnswer | null {
  return sealedAnswer ? JSON.parse(keys.unseal(id, sealedAnswer)) : null;
}

function requireOpenToChange({ item, request }: PlacedItem): void {
  requireLive(request);
  if (item.state !== 'accepted') return;
  throw new ApiError(
    'conflict',
    `“${item.label}” has already been accepted. Your accountant can return it to be changed.`,
  );
}

/** A change that waited offline must not wipe out what a co-director or staff have answered meanwhile. */
function requireSeen(tx: Tx, { userId }: Person, item: ItemRow, seenVersion = item.version): void {
  const answer = answerOf(tx, item);
  if (!answer || answer.byId === userId || answer.version <= seenVersion) return;
  throw new ApiError(
    'stale',
    `Someone else has answered “${item.label}” meanwhile. Read their answer first.`,
  );
}

export async function answerItem(
  tx: Tx,
  person: Person,
  placed: PlacedItem,
  answer: RequestAnswer,
  seenVersion?: number,
): Promise<void> {
  const { item, request } = placed;
  const { type, text } = answer;
  if (!answerTypesFor(item.kind).includes(type)) {
    throw fieldError(
      'type',
      item.kind === 'yes_no' ? 'Answer yes or no.' : 'This is not a yes or no question.',
    );
  }
  const before = answerOf(tx, item);
  const isRepeat = before?.type === type && before.text === text && !item.isAnswerReturned;
  if (isRepeat && !isItemMissing(item.state)) return;
  requireOpenToChange(placed);
  requireSeen(tx, person, placed.item, seenVersion);

  const stored: StoredAnswer = {
    type,
    text,
    byId: person.userId,
    at: tx.now.toISOString(),
    version: item.version + 1,
  };
  const sealedAnswer = tx.keys.seal('checklists', item.id, JSON.stringify(stored));
  await markSent(tx, person, placed, { sealedAnswer, isAnswerReturned: 0 });
  const said = [type !== 'text' && REQUEST_ANSWER_NAMES[type], text].filter(Boolean).join('. ');
  await recordDeed(tx, person, request, { type: 'answered', details: [item.label, `Answer: ${said}`] });
}

export async function clearAnswer(
  tx: Tx,
  person: Person,
  placed: PlacedItem,
  seenVersion?: number,
): Promise<void> {
  if (!placed.item.sealedAnswer) return;
  requireOpenToChange(placed);
  requireSeen(tx, person, placed.item, seenVersion);
  await markTakenBack(tx, placed, { sealedAnswer: null });
  await recordDeed(tx, person, placed.request, { type: 'answer_cleared', details: [placed.item.label] });
}

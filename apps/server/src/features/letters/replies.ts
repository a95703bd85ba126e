import type { Letter, LetterSigner } from '@portal/contract';
import type { Store } from '../../core/store';
import { type LetterRow, type SignerRow, signerRecordId, withSigners } from './rows';

type Reader = Pick<Store, 'db' | 'keys'>;

function toSigner({ keys }: Reader, row: SignerRow, name: string, isLinked: boolean): LetterSigner {
  return {
    userId: row.userId,
    name,
    state: row.state,
    isLinked,
    method: row.method,
    signedName: row.signedName,
    signedAt: row.signedAt,
    signedOn: row.signedOn,
    scanDocumentId: row.scanDocumentId,
    declinedAt: row.declinedAt,
    declineReason: row.sealedReason && keys.unseal(signerRecordId(row), row.sealedReason),
  };
}

export async function toLetters(reader: Reader, rows: readonly LetterRow[]): Promise<Letter[]> {
  if (rows.length === 0) return [];
  const { db } = reader;
  const letters = await withSigners(db, rows);
  const letterIds = letters.map(({ id }) => id);
  const entityIds = [...new Set(letters.map(({ entityId }) => entityId))];
  const userIds = [
    ...new Set(
      letters.flatMap(({ sentById, signers }) => [sentById, ...signers.map(({ userId }) => userId)]),
    ),
  ];
  const [entities, users, links, copies] = await Promise.all([
    db.selectFrom('entities').select(['id', 'name']).where('id', 'in', entityIds).execute(),
    db.selectFrom('users').select(['id', 'name']).where('id', 'in', userIds).execute(),
    db.selectFrom('entityClients').selectAll().where('entityId', 'in', entityIds).execute(),
    db
      .selectFrom('signedCopies')
      .select(['letterId', 'storageKey'])
      .where('letterId', 'in', letterIds)
      .orderBy('signatureCount')
      .execute(),
  ]);
  const names = new Map([...entities, ...users].map(({ id, name }) => [id, name]));
  const nameOf = (id: string): string => names.get(id) ?? '';
  const linked = new Set(links.map(({ entityId, userId }) => `${entityId} ${userId}`));
  const latestCopyKeys = new Map(copies.map(({ letterId, storageKey }) => [letterId, storageKey]));

  return letters.map(({ sequence: _sequence, wasSentAfterDone: _flag, sentById, signers, ...shown }) => ({
    ...shown,
    entityName: nameOf(shown.entityId),
    sentByName: nameOf(sentById),
    signers: signers.map((signer) =>
      toSigner(reader, signer, nameOf(signer.userId), linked.has(`${shown.entityId} ${signer.userId}`)),
    ),
    signerName: (shown.signedAt && signers.map(({ signedName }) => signedName).join(', ')) || null,
    signatureKey: latestCopyKeys.get(shown.id) ?? null,
  }));
}

/** The letter as it now stands. The caller has checked access to it. */
export async function letterReply(reader: Reader, id: string): Promise<Letter> {
  const row = await reader.db
    .selectFrom('letters')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return (await toLetters(reader, [row]))[0] as Letter;
}

import { randomUUID } from 'node:crypto';
import type { Letter, LetterSigning, NewLetter } from '@portal/contract';
import { LETTER_CATEGORIES, type SignatureStroke } from '@portal/domain';
import { transact } from '../../../core/transaction';
import { samplePdf, type TestPortal } from '../../../testing';
import { letterReply } from '../replies';
import { keepLetter } from '../send-letter';

export const SAMPLE_STROKES: SignatureStroke[] = [
  [
    [60, 150],
    [110, 40],
    [150, 160],
    [200, 70],
    [260, 140],
    [340, 90],
    [520, 120],
  ],
];

interface LetterOptions extends Partial<Omit<NewLetter, 'documentId'>> {
  entityId: string;
  signerIds: string[];
  pageCount?: number;
  /** In place of a made-up PDF. Give its `pageCount` too. */
  bytes?: Uint8Array;
}

/** A one-page engagement letter that has been sent, unless told otherwise. It skips only the trial sealing. */
export async function addLetter(portal: TestPortal, options: LetterOptions): Promise<Letter> {
  const { entityId, kind = 'engagement', pageCount = 1, bytes, ...request } = options;
  const title = options.title ?? (kind === 'approval' ? 'Annual accounts' : 'Engagement letter');
  const staff = await portal.deps.db
    .selectFrom('users')
    .innerJoin('entities', 'entities.firmId', 'users.firmId')
    .select(['users.id as userId', 'users.firmId', 'role'])
    .where('entities.id', '=', entityId)
    .where('role', '!=', 'client')
    .orderBy('email')
    .executeTakeFirstOrThrow();
  const id = randomUUID();
  const document = await portal.addDocument({
    entityId,
    title,
    ownerId: staff.userId,
    category: LETTER_CATEGORIES[kind],
    bytes: bytes ?? samplePdf('A made-up letter', { pageCount }),
  });
  return transact(portal.deps, staff.userId, async (tx) => {
    tx.isQuiet = true;
    await keepLetter(tx, staff, id, { ...request, kind, pageCount, documentId: document.id });
    return letterReply(tx, id);
  });
}

/** The input of `signLetter` for a drawn signature: `portal.as(email).call('signLetter', signing(letter))`. */
export function signing(
  letter: Pick<Letter, 'id' | 'docHash'>,
  changes: Partial<LetterSigning> = {},
): { params: { letterId: string }; body: LetterSigning } {
  const signature = { method: 'drawn', strokes: SAMPLE_STROKES } as const;
  const body = { docHash: letter.docHash ?? '', signerName: 'Test Signer', signature, ...changes };
  return { params: { letterId: letter.id }, body };
}

import {
  isSignerName,
  LETTER_KINDS,
  LETTER_STATUSES,
  MAX_LETTER_SIGNERS,
  SIGNATURE_BOX,
  SIGNER_STATES,
  SIGNING_METHODS,
  signatureProblem,
} from '@portal/domain';
import { z } from 'zod';
import {
  calendarDate,
  entityParams,
  id,
  line,
  page,
  pageQuery,
  paragraph,
  storedDate,
  timestamp,
} from './fields';
import { EVERYONE, type Route, STAFF } from './route';

const kind = z.enum(LETTER_KINDS, 'Choose a letter or a report.');

const signer = z.object({
  userId: id,
  name: z.string(),
  state: z.enum(SIGNER_STATES).describe('For an approval, `declined` is a query'),
  isLinked: z.boolean().describe('False once unlinked from the entity, after which they cannot sign here'),
  method: z.enum(SIGNING_METHODS).nullable(),
  signedName: z.string().nullable().describe('Exactly as typed'),
  signedAt: timestamp.nullable().describe('For paper, when staff recorded it'),
  signedOn: storedDate.nullable().describe('The date in London, or the date on the paper'),
  scanDocumentId: id.nullable(),
  declinedAt: timestamp.nullable(),
  declineReason: z.string().nullable().describe('Kept even if they go on to sign'),
});
export type LetterSigner = z.infer<typeof signer>;

const letter = z.object({
  id,
  entityId: id,
  entityName: z.string(),
  kind,
  title: z.string(),
  version: z.number().int().describe('1, and one more than the letter that it replaces'),
  status: z.enum(LETTER_STATUSES),
  documentId: id.nullable().describe('Null, as are `docHash` and `pageCount`, if it was signed elsewhere'),
  docHash: z.string().nullable().describe('The SHA-256 of the PDF when it was sent, in hex'),
  pageCount: z.number().int().nullable(),
  obligationId: id.nullable(),
  replacedById: id.nullable(),
  newerDocumentId: id
    .nullable()
    .describe('The same report, published again since. While it is set, no approval counts'),
  signers: z.array(signer),
  signerName: z.string().nullable().describe('The names as signed, once everyone has'),
  signatureKey: z.string().nullable().describe('Where the signed copy is stored. Null while there is none'),
  signedAt: timestamp.nullable().describe('When the last signature was made or recorded'),
  signedOn: storedDate.nullable().describe('The date of the last signature, wherever it was made'),
  sentAt: timestamp,
  sentByName: z.string(),
  closedAt: timestamp.nullable().describe('When it was withdrawn or replaced'),
});
export type Letter = z.infer<typeof letter>;

const documentId = z.uuid('Choose a PDF.').toLowerCase();
const replacesId = id.optional().describe('The earlier version, which this cancels and keeps as history');

export const newLetter = z.object({
  kind,
  documentId: documentId.describe(
    'A PDF that clients can see, filed as `letter`, or `report` for an approval',
  ),
  title: line('Give it a title.').optional().describe('The document’s, if left out'),
  signerIds: z
    .array(id, 'Choose who must sign.')
    .min(1, 'Choose who must sign.')
    .max(MAX_LETTER_SIGNERS, `Choose ${MAX_LETTER_SIGNERS} people or fewer.`),
  obligationId: id.optional().describe('For an approval: the deadline that waits for it'),
  replacesId,
});
export type NewLetter = z.infer<typeof newLetter>;

const OFF_THE_PAD = 'Keep your signature inside the box.';
const across = (size: number): z.ZodNumber =>
  z.number(OFF_THE_PAD).min(0, OFF_THE_PAD).max(size, OFF_THE_PAD);

const strokes = z
  .array(z.array(z.tuple([across(SIGNATURE_BOX.width), across(SIGNATURE_BOX.height)])).min(1))
  .superRefine((drawn, context) => {
    const message = signatureProblem(drawn);
    if (message) context.addIssue({ code: 'custom', message });
  })
  .describe(`Points [x, y] in a box ${SIGNATURE_BOX.width} wide and ${SIGNATURE_BOX.height} high`);

export const letterSigning = z.object({
  docHash: z.hash('sha256', { error: 'Send the SHA-256 of the file that you showed, in hex.' }).toLowerCase(),
  signerName: line('Type your full name.', 120).refine(
    isSignerName,
    'Type your full name, of 2 letters or more.',
  ),
  signature: z.discriminatedUnion(
    'method',
    [z.object({ method: z.literal('drawn'), strokes }), z.object({ method: z.literal('typed') })],
    'Draw your signature, or choose to type it.',
  ),
});
export type LetterSigning = z.infer<typeof letterSigning>;

export const letterDeclining = z.object({
  reason: z
    .string('Say why, so that your accountant can help.')
    .pipe(paragraph(2000).min(1, 'Say why, so that your accountant can help.')),
});

export const paperSigning = z.object({
  signedOn: calendarDate,
  scanDocumentId: documentId.optional().describe('A scan of the signed page, filed under the same entity'),
});
export type PaperSigning = z.infer<typeof paperSigning>;

export const signingElsewhere = z.object({ signedOn: calendarDate, replacesId });

const params = z.object({ letterId: z.uuid().toLowerCase() });
const signerParams = params.extend({ userId: id });

const SHOWS = ['letters', 'entities', 'documents', 'obligations'] as const;
const CHANGE = { output: letter, changes: ['letters'], offline: 'blocked' } as const;

export const letterRoutes = {
  listLetters: {
    method: 'GET',
    path: '/api/entities/{entityId}/letters',
    summary: 'An entity’s engagement letters and report approvals, newest first, with their history',
    roles: EVERYONE,
    params: entityParams,
    query: z.object({
      kind: kind.optional(),
      obligationId: id.optional(),
      documentId: documentId.optional(),
      ...pageQuery,
    }),
    output: page(letter),
    shows: SHOWS,
  },
  listWaitingLetters: {
    method: 'GET',
    path: '/api/letters',
    summary:
      'What waits for you: a client’s to sign, or for staff those declined, queried, outdated or with a signer unlinked',
    roles: EVERYONE,
    query: z.object(pageQuery),
    output: page(letter),
    shows: SHOWS,
  },
  getLetter: {
    method: 'GET',
    path: '/api/letters/{letterId}',
    summary: 'One letter or approval. Its PDF is its document’s content',
    roles: EVERYONE,
    params,
    output: letter,
    shows: SHOWS,
  },
  getSignedCopy: {
    method: 'GET',
    path: '/api/letters/{letterId}/signed-copy',
    summary:
      'The original pages and a certificate, sealed by the firm. There is one once `signatureKey` is set',
    roles: EVERYONE,
    params,
    gives: ['application/pdf'],
    errors: ['file_changed'],
    shows: [],
  },
  sendLetter: {
    ...CHANGE,
    method: 'PUT',
    path: '/api/letters/{letterId}',
    summary: 'Send a document to be signed, under a UUID of your making. Repeating it is harmless',
    roles: STAFF,
    params,
    body: newLetter,
    errors: ['unsupported_file', 'file_changed', 'conflict'],
    changes: ['letters', 'documents', 'obligations'],
  },
  signLetter: {
    ...CHANGE,
    method: 'POST',
    path: '/api/letters/{letterId}/signature',
    summary: 'Sign or approve, as a named signer. Repeating it changes nothing',
    roles: ['client'],
    params,
    body: letterSigning,
    errors: ['file_changed', 'conflict'],
  },
  declineLetter: {
    ...CHANGE,
    method: 'POST',
    path: '/api/letters/{letterId}/decline',
    summary: 'Decline a letter, or query a report, which you can still approve afterwards',
    roles: ['client'],
    params,
    body: letterDeclining,
    errors: ['conflict'],
  },
  addLetterSigner: {
    ...CHANGE,
    method: 'PUT',
    path: '/api/letters/{letterId}/signers/{userId}',
    summary:
      'Add a signer, or ask again one who declined. A signed letter opens again, keeping its signatures',
    roles: STAFF,
    params: signerParams,
    body: z.object({ insteadOfId: id.optional().describe('A signer who has not signed, to take off') }),
    errors: ['conflict'],
  },
  removeLetterSigner: {
    ...CHANGE,
    method: 'DELETE',
    path: '/api/letters/{letterId}/signers/{userId}',
    summary: 'Take off a signer who has not signed. If all the others have, the letter is signed',
    roles: STAFF,
    params: signerParams,
    errors: ['conflict'],
  },
  recordPaperSignature: {
    ...CHANGE,
    method: 'POST',
    path: '/api/letters/{letterId}/signers/{userId}/paper',
    summary: 'Record that a signer signed on paper',
    roles: STAFF,
    params: signerParams,
    body: paperSigning,
    errors: ['file_changed', 'conflict'],
    changes: ['letters', 'documents'],
  },
  withdrawLetter: {
    ...CHANGE,
    method: 'POST',
    path: '/api/letters/{letterId}/withdrawal',
    summary: 'Withdraw one that is still open or was marked as signed elsewhere. It is kept as history',
    roles: STAFF,
    params,
    errors: ['conflict'],
  },
  markSignedElsewhere: {
    ...CHANGE,
    method: 'POST',
    path: '/api/entities/{entityId}/letters/signed-elsewhere',
    summary: 'Record an engagement letter that was signed outside the portal. Repeating it is harmless',
    roles: STAFF,
    params: entityParams,
    body: signingElsewhere,
    errors: ['conflict'],
  },
} as const satisfies Record<string, Route>;

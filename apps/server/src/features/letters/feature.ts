import type { Letter, letterRoutes } from '@portal/contract';
import type { Dependencies } from '../../core/dependencies';
import { type Tx, transact } from '../../core/transaction';
import type { Feature } from '../../http/feature';
import type { Person, ZipEntry } from '../documents';
import { withdrawLetter } from './close-letter';
import { listLetters, listWaitingLetters } from './list-letters';
import { requireUnchanged } from './original';
import { letterReply } from './replies';
import { type LetterRecord, requireLetter } from './rows';
import { Sealer } from './sealing/sealer';
import { sendLetter } from './send-letter';
import { declineLetter, placeToSign, recordPaperSignature, signLetter } from './sign-letter';
import { SignedCopies } from './signed-copies';
import { markSignedElsewhere } from './signed-elsewhere';
import { addSigner, removeSigner } from './signers';

const MAX_USER_AGENT_LENGTH = 300;

export function letterFeature(
  deps: Dependencies,
): Feature<typeof letterRoutes> & { signedCopiesOf(entityId: string): Promise<ZipEntry[]> } {
  const sealer = new Sealer(deps);
  const copies = new SignedCopies(deps, sealer);

  function change(
    caller: Person,
    id: string,
    work: (tx: Tx, letter: LetterRecord) => Promise<void>,
  ): Promise<Letter> {
    return transact(deps, caller.userId, async (tx) => {
      await work(tx, await requireLetter(tx.db, caller, id));
      return letterReply(tx, id);
    });
  }

  return {
    signedCopiesOf: (entityId) => copies.allOf(entityId),
    jobs: [copies.job],
    close: () => sealer.close(),
    handlers: {
      listLetters: ({ caller, params, query }) => listLetters(deps, caller, params.entityId, query),

      listWaitingLetters: ({ caller, query }) => listWaitingLetters(deps, caller, query),

      getLetter: async ({ caller, params }) =>
        letterReply(deps, (await requireLetter(deps.db, caller, params.letterId)).id),

      getSignedCopy: async ({ caller, params }) =>
        copies.download(await requireLetter(deps.db, caller, params.letterId)),

      async sendLetter({ caller, params, body }) {
        await sendLetter(deps, sealer, caller, params.letterId, body);
        return letterReply(deps, params.letterId);
      },

      async signLetter({ caller, params, body, request }) {
        const seen = await requireLetter(deps.db, caller, params.letterId);
        if (placeToSign(seen, caller)) await requireUnchanged(deps, seen);
        const userAgent = (request.headers['user-agent'] ?? '').slice(0, MAX_USER_AGENT_LENGTH);
        const device = { ipAddress: request.ip, userAgent };
        return change(caller, seen.id, (tx, letter) => signLetter(tx, caller, letter, { ...body, device }));
      },

      declineLetter: ({ caller, params, body }) =>
        change(caller, params.letterId, (tx, letter) => declineLetter(tx, caller, letter, body.reason)),

      addLetterSigner: ({ caller, params: { letterId, userId }, body }) =>
        change(caller, letterId, (tx, letter) => addSigner(tx, caller, letter, { ...body, userId })),

      removeLetterSigner: ({ caller, params: { letterId, userId } }) =>
        change(caller, letterId, (tx, letter) => removeSigner(tx, caller, letter, userId)),

      async recordPaperSignature({ caller, params: { letterId, userId }, body }) {
        const seen = await requireLetter(deps.db, caller, letterId);
        if (seen.status === 'sent') await requireUnchanged(deps, seen);
        return change(caller, letterId, (tx, letter) =>
          recordPaperSignature(tx, caller, letter, { ...body, userId }),
        );
      },

      withdrawLetter: ({ caller, params }) =>
        change(caller, params.letterId, (tx, letter) => withdrawLetter(tx, caller, letter)),

      markSignedElsewhere: ({ caller, params, body }) =>
        transact(deps, caller.userId, async (tx) =>
          letterReply(tx, await markSignedElsewhere(tx, caller, params.entityId, body)),
        ),
    },
  };
}

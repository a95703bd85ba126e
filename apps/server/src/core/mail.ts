import { type Mail, MailRejected } from '../ports/mail';
import { enqueue, type JobKind } from './jobs';
import { type Letter, writeOut } from './letter';
import { readLetterhead, withLogo } from './letterhead';
import { currentAddress, dropMessage, logLetter, recordOutcome } from './sent-log';
import type { Tx } from './transaction';

export { escapeHtml, type Letter } from './letter';

interface QueuedMail extends Mail {
  logoId?: string | null;
  /** Its row in the sent log. */
  messageId?: string;
  /** It goes only while its reader is a client of this entity. */
  entityId?: string;
}

export const mailJob: JobKind<QueuedMail> = {
  kind: 'mail',
  async run(deps, { logoId, messageId, entityId, ...mail }) {
    if (!deps.mailer) throw new Error('no mail server is set');
    if (messageId) {
      const to = await currentAddress(deps.db, messageId, { to: mail.to, entityId });
      if (!to) return dropMessage(deps.db, messageId);
      mail.to = to;
    }
    try {
      await deps.mailer.send(await withLogo(deps, mail, logoId));
    } catch (error) {
      const isFinal = error instanceof MailRejected;
      const outcome = isFinal
        ? ({ state: 'failed', problem: 'mail_rejected' } as const)
        : ({ state: 'waiting', problem: 'unreachable' } as const);
      if (messageId) await recordOutcome(deps, messageId, outcome);
      if (!isFinal) throw error;
      return deps.log.warn(`The mail server rejected a message for good: ${error.message}`);
    }
    if (messageId) await recordOutcome(deps, messageId, { state: 'sent', problem: null });
  },
  async onGiveUp(deps, { messageId }) {
    if (messageId) await recordOutcome(deps, messageId, { state: 'failed', problem: 'unreachable' });
  },
};

/** Sends after the commit, and keeps trying for as long as the letter is worth reading. With `reader`, it shows in their sent log. */
export async function queueMail(
  tx: Tx,
  letter: Letter,
  usefulForMs: number,
  reader?: { id: string; firmId: string; entityId?: string },
): Promise<void> {
  const letterhead = await readLetterhead(tx.db);
  const messageId = reader && (await logLetter(tx, reader, letter.subject));
  await enqueue(
    tx,
    mailJob,
    { ...writeOut(letter, letterhead), logoId: letterhead.logoId, messageId, entityId: reader?.entityId },
    usefulForMs,
  );
}

import type { Dependencies } from '../../core/dependencies';
import { writeOut } from '../../core/letter';
import { readLetterhead, withLogo } from '../../core/letterhead';
import type { MessageRow, Outcome } from '../../core/sent-log';
import { MailRejected } from '../../ports/mail';
import type { Pusher, PushRefusal } from '../../ports/push';
import type { Wording } from './wording';

export interface Addressed {
  message: MessageRow;
  reader: { name: string; email: string; firmName: string };
  wording: Wording;
}

/** Resolves to null when there is nowhere to send it, and rejects when it is worth trying again. */
export type Send = (addressed: Addressed) => Promise<Outcome | null>;

export function byEmail(deps: Dependencies): Send {
  return async ({ message, reader, wording }) => {
    if (!deps.mailer) return null;
    const letterhead = await readLetterhead(deps.db);
    const letter = {
      to: reader.email,
      firmName: reader.firmName,
      subject: wording.subject,
      opening: [`Hello ${reader.name},`, ...wording.paragraphs],
      items: wording.items?.map(({ path, ...item }) => ({ ...item, link: deps.url + path })),
      button: { label: wording.action, link: deps.url + wording.path },
      closing: 'You can choose which messages you get under Settings in the portal.',
    };
    try {
      await deps.mailer.send(await withLogo(deps, writeOut(letter, letterhead), letterhead.logoId));
      return { state: 'sent', problem: null };
    } catch (error) {
      if (!(error instanceof MailRejected)) throw error;
      deps.log.warn(`The mail server rejected message ${message.id} for good: ${error.message}`);
      return { state: 'failed', problem: 'mail_rejected' };
    }
  };
}

/** For a ticket or a receipt alike. */
export async function afterRefusal(
  { db, log }: Dependencies,
  { id, tokenHash }: MessageRow,
  { status, reason }: PushRefusal,
): Promise<Outcome> {
  if (status === 'gone') {
    await db.deleteFrom('pushDevices').where('tokenHash', '=', tokenHash).execute();
    return { state: 'failed', problem: 'app_removed' };
  }
  log.warn(`The push service refused message ${id}: ${reason}.`);
  return status === 'busy'
    ? { state: 'waiting', problem: 'unreachable' }
    : { state: 'failed', problem: 'push_refused' };
}

export function byPush(deps: Dependencies, pusher: Pusher | undefined): Send {
  return async ({ message, reader, wording }) => {
    const device = await deps.db
      .selectFrom('pushDevices')
      .select(['sessionId', 'sealedToken'])
      .where('tokenHash', '=', message.tokenHash)
      .where('userId', '=', message.userId)
      .executeTakeFirst();
    if (!pusher || !device) return null;
    const token = deps.keys.unseal(device.sessionId, device.sealedToken);
    const ticket = await pusher.send({
      token,
      title: reader.firmName,
      body: wording.push,
      path: wording.path,
    });
    if (ticket.status !== 'ok') return afterRefusal(deps, message, ticket);
    return { state: 'sent', problem: null, ticketId: ticket.ticketId };
  };
}

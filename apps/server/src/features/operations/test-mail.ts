import { type Caller, requirePerson } from '../../core/access';
import type { Dependencies } from '../../core/dependencies';
import { ApiError, messageOf } from '../../core/errors';
import { findFirm } from '../../core/firm';
import { writeOut } from '../../core/letter';
import { readLetterhead, withLogo } from '../../core/letterhead';

/** Goes past the queue, so that the admin hears the mail server's own answer. */
export async function sendTestMail(deps: Dependencies, { firmId, userId }: Caller): Promise<void> {
  const { db, mailer } = deps;
  if (!mailer)
    throw new ApiError('mail_unavailable', 'No mail server is set. Set PORTAL_SMTP_URL on the server.');
  const letterhead = await readLetterhead(db);
  const letter = {
    to: (await requirePerson(db, firmId, userId)).email,
    firmName: (await findFirm(db))?.name ?? '',
    subject: 'A test from the portal',
    opening: ['The portal can send e-mail.'],
    closing: 'If this was in your spam folder, check the SPF and DKIM records of the sending address.',
  };
  const mail = await withLogo(deps, writeOut(letter, letterhead), letterhead.logoId);
  await mailer.send(mail).catch((error: unknown) => {
    throw new ApiError('mail_unavailable', `The mail server did not take it: ${messageOf(error)}`);
  });
}

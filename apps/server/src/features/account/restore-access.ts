import type { Invitation, Person } from '@portal/contract';
import { audit } from '../../core/audit';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/errors';
import type { Tx } from '../../core/transaction';
import { updateUser } from '../people';
import { cancelLinks, removeCredentials, sendInvitation, shutOutDevices, tellOfChange } from '../sign-in';

/** Makes a person invited again, at an address that is truly theirs. Their records and second factor stay. */
export async function restoreAccess(
  tx: Tx,
  deps: Dependencies,
  before: Person,
  email: string,
): Promise<Invitation> {
  if (before.leftAt) throw new ApiError('conflict', `${before.name} has left.`);
  await removeCredentials(tx, before.id);
  const person = await updateUser(tx, { ...before, hasJoined: false }, { email });
  await cancelLinks(tx, email);
  await audit(tx, { action: 'access.restored', firmId: person.firmId, subjectId: person.id });
  tx.notices.push({ event: { topic: 'people' }, staffOf: person.firmId });
  await shutOutDevices(tx, deps, person);
  await tellOfChange(tx, deps, before, {
    subject: 'Your firm has reset how you sign in',
    detail: `Your password has been removed and you have been signed out. A new invitation is on its way to ${
      email === before.email ? 'this' : 'another'
    } address.`,
  });
  return { person, ...(await sendInvitation(tx, deps, person)) };
}

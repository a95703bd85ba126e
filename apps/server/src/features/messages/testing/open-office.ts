import { ADMIN_EMAIL } from '../../../testing';
import { openPortal } from '../../../testing/vitest';
import { recordingPusher } from '../../notifications/testing/phones';

/** A company with two directors and an accountant, each signed in. */
export async function openOffice() {
  const pusher = recordingPusher();
  const portal = await openPortal({ pusher });
  const signedIn = <Who extends { email: string }>(who: Who) => ({ ...who, api: portal.as(who.email) });
  const accountant = signedIn(await portal.addStaff({ name: 'Avery Accountant' }));
  const director = signedIn(await portal.addClient({ name: 'Dana Director' }));
  const coDirector = signedIn(await portal.addClient({ name: 'Cory Codirector' }));
  const { id: entityId } = await portal.addEntity({
    name: 'Two Directors Ltd',
    clientIds: [director.id, coDirector.id],
    accountantId: accountant.id,
  });
  return {
    portal,
    pushed: pusher.pushed,
    admin: portal.as(ADMIN_EMAIL),
    accountant,
    director,
    coDirector,
    entityId,
  };
}

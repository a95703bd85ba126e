import { openPortal } from '../../../testing/vitest';
import { fillSlots, submitId } from './rounds';

/** Two directors of one company, of whom `person` is being checked. */
export async function checking() {
  const portal = await openPortal();
  const person = await portal.addClient({ name: 'Jo Example' });
  const coDirector = await portal.addClient();
  const company = await portal.addEntity({ clientIds: [person.id, coDirector.id] });
  const accountant = await portal.addStaff({ name: 'Sam Sample' });
  const client = portal.as(person.email);
  const ofPerson = { params: { userId: person.id } };
  return {
    portal,
    person,
    coDirector,
    company,
    accountant,
    client,
    ofPerson,
    staff: portal.as(accountant.email),
    fill: () => fillSlots(portal, person),
    submit: () => submitId(portal, person),
    mine: () => client.call('getMyIdCheck'),
    history: async () => (await portal.admin.call('getIdHistory', ofPerson)).rounds,
    audited: (action: string) =>
      portal.deps.db
        .selectFrom('auditLog')
        .select(['actorId', 'subjectId'])
        .where('action', '=', action)
        .orderBy('sequence')
        .execute(),
  };
}

import { expect, test } from 'vitest';
import { openBilling } from '../invoices/testing/billing';
import { queueReminders } from './reminders';

test('a morning’s run that is cut short and made again reminds each of many people once', async () => {
  const { portal, person, entityId } = await openBilling({ now: new Date('2027-01-01T00:00Z') });
  const people = [person];
  while (people.length < 20) people.push(await portal.addClient({ entityIds: [entityId] }));
  await portal.addObligation({ entityId, dueDate: '2027-01-08' });
  await portal.catchUp();
  portal.mailbox.unread.splice(0);
  const forgetTheRun = () =>
    portal.deps.db.updateTable('reminderSchedules').set({ lastRunOn: null }).execute();

  portal.clock.set('2027-01-01T09:00Z');
  await queueReminders(portal.deps);
  await forgetTheRun();
  await portal.catchUp();
  await forgetTheRun();
  await portal.catchUp();
  portal.clock.set('2027-01-02T09:00Z');
  await portal.catchUp();

  expect(portal.mailbox.unread.flatMap(({ to }) => to).sort()).toEqual(
    people.map(({ email }) => email).sort(),
  );
});

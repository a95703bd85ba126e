import { expect, test } from 'vitest';
import { openPortal } from '../../../testing/vitest';
import { addRequest } from '../../requests/testing/asking';

async function openWith(deadline) {
  const portal = await openPortal();
  const { personalEntityId: entityId } = await portal.addClient();
  const { id } = await portal.addObligation({ entityId, ...deadline });
  async function mailOn(date) {
    portal.clock.set(new Date(`${date}T10:00:00Z`));
    await portal.catchUp();
    return portal.mailbox.unread.splice(0).at(-1);
  }
  return { portal, id, mailOn };
}

test('chasing after the deadline says how late it is, and never that it can be met', async () => {
  const { portal, id, mailOn } = await openWith({ type: 'self_assessment', dueDate: '2027-01-31' });
  await mailOn('2027-02-02');
  await addRequest(portal, id);
  await mailOn('2027-02-06');

  const { text } = await mailOn('2027-02-07');
  expect(text).toContain('The deadline of 31 Jan has passed');
  expect(text).toContain('Needed by 9 Feb 2027 · Deadline 31 Jan 2027 · 7 days late');
  expect(text).not.toContain('meet the deadline');
  expect((await mailOn('2027-02-12')).text).toContain('We needed what is listed below by 9 Feb');
});

test.each([
  ['pay', '1 day late, unless you pay by Direct Debit', '7 days late, unless HMRC took it by Direct Debit'],
  ['file', '1 day late', '7 days late'],
])('a late reminder to %s VAT says “%s”', async (action, dayAfter, weekAfter) => {
  const { mailOn } = await openWith({ type: 'vat', action, dueDate: '2027-02-07' });
  expect((await mailOn('2027-02-08')).text).toContain(`7 Feb 2027 · ${dayAfter}\n`);
  expect((await mailOn('2027-02-14')).text).toContain(`7 Feb 2027 · ${weekAfter}\n`);
});

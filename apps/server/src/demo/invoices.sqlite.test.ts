import { invoiceStanding } from '@portal/domain';
import { expect, test } from 'vitest';
import { openPortal } from '../testing/vitest';
import { ACCOUNTANT, CLIENT, DEMO_PASSWORD } from './accounts';
import { mailboxPage } from './mailbox-page';
import { seedPractice } from './seed';

test('the demo’s client has paid and unpaid invoices in both companies, and the firm has a history', async () => {
  const portal = await openPortal({ empty: true });
  await seedPractice(portal.deps, { clientCount: 12, historyYears: 2, seed: 'demo' });
  const { items, today } = await portal.as(CLIENT.email, DEMO_PASSWORD).call('listAllInvoices');
  const standingsOf = (name) =>
    new Set(items.filter((one) => one.entityName === name).map((one) => invoiceStanding(one, today)));
  expect(standingsOf('Anytown Bakery Ltd')).toEqual(new Set(['unpaid', 'overdue', 'paid']));
  expect(standingsOf('Samplebury Lettings Ltd')).toEqual(new Set(['part_paid', 'paid']));
  expect(items.filter((one) => one.totalPence === 15_000)).toMatchObject([{ status: 'unpaid' }]);

  const staff = portal.as(ACCOUNTANT.email, DEMO_PASSWORD);
  const dates = (await staff.call('listAllInvoices')).items.map((one) => one.issueDate);
  expect(dates.length).toBeGreaterThan(items.length);
  expect(dates).toEqual(dates.toSorted().toReversed());
  const repeats = (await staff.call('listRepeatingInvoices')).items;
  expect(repeats.length).toBeGreaterThan(1);
  expect(repeats.filter((one) => one.nextOn <= today)).toEqual([]);
});

test('the demo’s mailbox offers attachments and invitations to save', () => {
  const mail = {
    to: 'a@demo.test',
    senderName: 'Firm',
    subject: 'Hello',
    text: 'Hello',
    sentAt: new Date(0),
  };
  const attachments = [{ filename: '"><b>.pdf', contentType: 'application/pdf', base64: 'JVBERg==' }];
  const invitation = { method: 'REQUEST', content: 'BEGIN:VCALENDAR' };
  const page = mailboxPage([{ ...mail, attachments, invitation }], 'http://localhost');
  expect(page).toContain('href="data:application/pdf;base64,JVBERg=="');
  expect(page).toContain(`href="data:text/calendar;base64,${btoa('BEGIN:VCALENDAR')}">Calendar invitation`);
  expect(page).not.toContain('<b>');
});

import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { about, diaryWorld } from './testing/diary-world';

function parsed(text) {
  const calendar = new ICAL.Component(ICAL.parse(String(text)));
  const [component, ...others] = calendar.getAllSubcomponents('vevent');
  expect(others).toEqual([]);
  const { uid, sequence, summary, startDate, endDate, organizer, attendees } = new ICAL.Event(component);
  return {
    method: calendar.getFirstPropertyValue('method'),
    status: component.getFirstPropertyValue('status'),
    uid,
    sequence,
    summary,
    start: startDate.toJSDate().toISOString(),
    end: endDate.toJSDate().toISOString(),
    organizer,
    attendees: attendees.map((attendee) => [attendee.getParameter('cn'), attendee.getFirstValue()]),
  };
}

test('row 9: the calendar file keeps its identity, and a cancellation outranks it', async () => {
  const { portal, asJo, slotsOn, book } = await diaryWorld({}, { mail: false });
  const [slot] = await slotsOn('2027-03-30');
  const booking = await book(slot);
  const fetchFile = () => asJo.call('getBookingCalendar', about(booking));
  const first = await fetchFile();
  portal.clock.advance(60_000);
  expect(await fetchFile()).toEqual(first);
  expect(parsed(first)).toMatchObject({
    uid: booking.id,
    sequence: 0,
    status: 'CONFIRMED',
    start: '2027-03-30T08:00:00.000Z',
    end: '2027-03-30T08:30:00.000Z',
  });

  await asJo.call('cancelBooking', about(booking));
  expect(parsed(await fetchFile())).toMatchObject({
    uid: booking.id,
    sequence: 1,
    status: 'CANCELLED',
    method: 'CANCEL',
  });
  expect(parsed(await asJo.call('getBookingCalendar', about(await book(slot)))).uid).not.toBe(booking.id);
  await portal.catchUp();
  expect(portal.logged).toEqual([]);
});

test('both sides are mailed an invitation that updates and cancels, and that leaves out the topic', async () => {
  const { portal, jo, accountant, asJo, staff, slotsOn, book } = await diaryWorld();
  const [nine, halfPast] = await slotsOn('2027-03-30');
  const booking = await book(nine, jo, 'Selling my shares');
  await book(nine, jo, 'Selling my shares');
  await asJo.call('moveBooking', { ...about(booking), body: { slotId: halfPast.id } });
  await staff.call('cancelBooking', about(booking));

  const steps = [
    ['booked: Tue 30 Mar 2027, 09:00 to 09:30', 'REQUEST', nine],
    ['moved: Tue 30 Mar 2027, 09:30 to 10:00', 'REQUEST', halfPast],
    ['cancelled: Tue 30 Mar 2027, 09:30 to 10:00', 'CANCEL', halfPast],
  ];
  for (const { email } of [jo, accountant]) {
    for (const [sequence, [news, method, { start }]] of steps.entries()) {
      const mail = await portal.nextMail(email);
      expect(mail.subject).toBe(`Consultation ${news} UK time`);
      expect(mail.invitation.method).toBe(method);
      expect(parsed(mail.invitation.content)).toMatchObject({
        uid: booking.id,
        sequence,
        method,
        start,
        organizer: 'mailto:portal@example.test',
      });
      expect(JSON.stringify(mail)).not.toContain('Selling');
      if (sequence === 0)
        expect(mail.text).toContain(
          `${portal.url}${email === jo.email ? '' : '/staff'}/consultations/${booking.id}`,
        );
    }
  }
  await portal.catchUp();
  expect(portal.mailbox.unread).toEqual([]);
});

test('a name stays text in the calendar file, in lines of 75 bytes at most', async () => {
  const { portal, company, accountant, staff, slotsOn, book } = await diaryWorld();
  const name = `Siân "Jo"; O’Neill, \\n END:VEVENT ${'王'.repeat(40)}`;
  const client = await portal.addClient({ name, entityIds: [company.id] });
  const file = String(
    await staff.call('getBookingCalendar', about(await book((await slotsOn('2027-01-19'))[0], client))),
  );

  expect(parsed(file)).toMatchObject({
    summary: `Consultation with ${name}`,
    attendees: [
      [`Siân ”Jo”; O’Neill, /n END:VEVENT ${'王'.repeat(40)}`, `mailto:${client.email}`],
      ['Asha Example', `mailto:${accountant.email}`],
    ].map(([cn, address]) => [cn, expect.stringMatching(new RegExp(`^${address}$`, 'i'))]),
  });
  expect(file).toMatch(/END:VCALENDAR\r\n$/);
  expect(Math.max(...file.split('\r\n').map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
});

import { expect, test } from 'vitest';
import { dumpTables } from '../../testing/dump';
import { openPortal } from '../../testing/vitest';
import { addBooking } from './testing/add-booking';
import { about, diaryWorld } from './testing/diary-world';
import { publishHours } from './testing/publish-hours';

const rowsOf = (portal) => portal.deps.db.selectFrom('bookings').selectAll().execute();

test('row 6: fifty clients racing for one slot give one booking', async () => {
  const { portal, company, slotsOn, request } = await diaryWorld();
  const clients = [];
  for (let count = 0; count < 50; count++) {
    const client = portal.as((await portal.addClient({ entityIds: [company.id] })).email);
    await client.call('getMe');
    clients.push(client);
  }
  const [slot] = await slotsOn('2027-01-19');

  const replies = await Promise.all(clients.map((client) => client.send('createBooking', request(slot))));

  const lost = replies
    .filter(({ status }) => status !== 200)
    .map(({ status, body }) => ({ status, ...body }));
  expect(lost).toEqual(
    Array(49).fill({ status: 409, code: 'slot_taken', message: 'Slot no longer available' }),
  );
  expect(await rowsOf(portal)).toHaveLength(1);
  expect(await slotsOn('2027-01-19')).not.toContainEqual(slot);
});

test('the database itself refuses a second booking of a slot', async () => {
  const portal = await openPortal();
  const slot = { accountantId: (await portal.addStaff()).id, startsInMin: 60 };
  const [first, second] = [await portal.addClient(), await portal.addClient()];
  await addBooking(portal, { ...slot, clientId: first.id });
  await expect(addBooking(portal, { ...slot, clientId: second.id })).rejects.toThrow(/unique/i);
  expect(await rowsOf(portal)).toHaveLength(1);
});

test('a repeat gives the winner the same booking, and never says that they lost', async () => {
  const { portal, asJo, slotsOn, request, book } = await diaryWorld();
  const [slot, another] = await slotsOn('2027-01-19');
  const [first, second] = await Promise.all([book(slot), book(slot)]);
  expect(second).toEqual(first);
  expect(first).toMatchObject({
    slotId: slot.id,
    callId: first.id,
    clientName: 'Jo Example',
    entityName: 'Alder Ltd',
  });
  expect(await asJo.refusal('createBooking', request(slot, 'Reworded'))).toMatchObject({
    code: 'conflict',
    message: 'You already have a consultation with Asha Example at that time.',
  });

  const move = { ...about(first), body: { slotId: another.id } };
  expect(await asJo.call('moveBooking', move)).toEqual(await asJo.call('moveBooking', move));
  expect(await asJo.call('cancelBooking', about(first))).toEqual(
    await asJo.call('cancelBooking', about(first)),
  );
  expect(await rowsOf(portal)).toMatchObject([{ sequence: 2 }]);
  const audited = await portal.deps.db
    .selectFrom('auditLog')
    .select('action')
    .where('subjectId', '=', first.id)
    .orderBy('sequence')
    .execute();
  expect(audited.map(({ action }) => action)).toEqual(['booking.made', 'booking.moved', 'booking.cancelled']);
});

test('row 8: a cancelled slot can be booked again, by the same client and by another, and its rows remain', async () => {
  const { portal, asJo, sam, slotsOn, book } = await diaryWorld();
  const [, , slot] = await slotsOn('2027-01-17');
  await asJo.call('cancelBooking', about(await book(slot)));
  await asJo.call('cancelBooking', about(await book(slot)));
  expect(await book(slot, sam)).toMatchObject({ status: 'booked', clientId: sam.id });
  expect((await rowsOf(portal)).map(({ status }) => status).sort()).toEqual([
    'booked',
    'cancelled',
    'cancelled',
  ]);
});

test('a client cancels or moves until exactly 24 hours before, and staff at any time', async () => {
  const { portal, asJo, staff, slotsOn, book } = await diaryWorld();
  const [nine, halfPast, ten] = await slotsOn('2027-01-19');
  const booking = await book(nine);
  portal.clock.set('2027-01-18T09:00Z');
  expect(await asJo.call('moveBooking', { ...about(booking), body: { slotId: halfPast.id } })).toMatchObject({
    id: booking.id,
    start: halfPast.start,
  });
  expect(await slotsOn('2027-01-19')).toContainEqual(nine);

  portal.clock.set('2027-01-18T09:30:00.001Z');
  const tooLate = { status: 409, message: expect.stringContaining('Please contact Example & Co') };
  expect(await asJo.refusal('cancelBooking', about(booking))).toMatchObject(tooLate);
  expect(await asJo.refusal('moveBooking', { ...about(booking), body: { slotId: ten.id } })).toMatchObject(
    tooLate,
  );
  expect(await staff.call('cancelBooking', about(booking))).toMatchObject({ status: 'cancelled' });
  expect(await slotsOn('2027-01-19')).toContainEqual(halfPast);
});

test('a move that loses its slot keeps the old time, and nobody is in two calls at once', async () => {
  const { portal, asJo, sam, slotsOn, request, book } = await diaryWorld();
  const [nine, halfPast] = await slotsOn('2027-01-19');
  const booking = await book(nine);
  await book(halfPast, sam);
  expect(
    await asJo.refusal('moveBooking', { ...about(booking), body: { slotId: halfPast.id } }),
  ).toMatchObject({ code: 'slot_taken' });

  const colleague = await portal.addStaff();
  await publishHours(portal, colleague);
  const query = { from: '2027-01-19', to: '2027-01-19', accountantId: colleague.id };
  const [theirNine, later] = (await asJo.call('listSlots', { query })).items;
  expect(await asJo.refusal('createBooking', request(theirNine))).toMatchObject({ code: 'conflict' });
  expect(await asJo.refusal('moveBooking', { ...about(booking), body: { slotId: later.id } })).toMatchObject({
    status: 400,
  });
  expect(await asJo.call('getBooking', about(booking))).toEqual(booking);
});

test('one client holds ten upcoming consultations at most', async () => {
  const { asJo, sam, slotsOn, request, book } = await diaryWorld();
  const slots = await slotsOn('2027-01-19', '2027-01-20');
  for (const slot of slots.slice(0, 10)) await book(slot);
  expect((await asJo.refusal('createBooking', request(slots[10]))).message).toContain('already have 10');
  await book(slots[10], sam);
  await asJo.call('cancelBooking', about(await book(slots[9])));
  await book(slots[11]);
});

test('a topic is 1 to 300 characters, is kept sealed, and comes back as typed', async () => {
  const { portal, asJo, slotsOn, request, book } = await diaryWorld();
  const [slot] = await slotsOn('2027-01-19');
  expect((await asJo.refusal('createBooking', request(slot, 'x'.repeat(301)))).fields).toEqual({
    topic: 'Use 300 characters or fewer.',
  });
  expect((await asJo.refusal('createBooking', request(slot, '  '))).fields).toHaveProperty('topic');
  expect(await asJo.refusal('createBooking', request({ id: 'no-such-slot' }))).toMatchObject({ status: 404 });
  const topic = 'Selling <b>my</b> shares;\n王明 🙂'.padEnd(300, '!');
  expect((await book(slot, undefined, topic)).topic).toBe(topic);
  expect(JSON.stringify(await dumpTables(portal.deps.db))).not.toContain('Selling');
});

test('staff record and correct an outcome once it has started, which moves it to the past', async () => {
  const { portal, staff, asJo, slotsOn, book } = await diaryWorld();
  const booking = await book((await slotsOn('2027-01-15'))[0]);
  const mark = (status) => ({ ...about(booking), body: { status } });
  expect((await staff.refusal('setBookingOutcome', mark('no_show'))).message).toContain(
    'has not started yet',
  );

  portal.clock.set(booking.start);
  expect((await asJo.call('listBookings', { query: {} })).items).toEqual([booking]);
  await staff.call('setBookingOutcome', mark('no_show'));
  await staff.call('setBookingOutcome', mark('completed'));
  expect((await asJo.call('listBookings', { query: {} })).items).toEqual([]);
  expect((await asJo.call('listBookings', { query: { view: 'past' } })).items).toMatchObject([
    { status: 'completed' },
  ]);
  expect(await asJo.refusal('cancelBooking', about(booking))).toMatchObject({ code: 'conflict' });

  await staff.call('cancelBooking', about(booking));
  expect((await staff.refusal('setBookingOutcome', mark('completed'))).message).toContain('was cancelled');
});

test('lists page outwards from now, and staff see their own unless they ask for the firm’s', async () => {
  const { portal, jo, accountant, staff } = await diaryWorld();
  for (const startsInMin of [-120, 60, -30, -29, 120, -60]) {
    await addBooking(portal, {
      clientId: jo.id,
      accountantId: accountant.id,
      startsInMin,
      topic: String(startsInMin),
    });
  }
  async function topics(view) {
    const first = await staff.call('listBookings', { query: { view, limit: 2 } });
    const rest = await staff.call('listBookings', { query: { view, cursor: first.nextCursor } });
    return [...first.items, ...rest.items].map(({ topic }) => topic);
  }
  expect(await topics('upcoming')).toEqual(['-29', '60', '120']);
  expect(await topics('past')).toEqual(['-30', '-60', '-120']);
  expect((await portal.admin.call('listBookings', { query: {} })).items).toEqual([]);
  expect((await portal.admin.call('listBookings', { query: { scope: 'firm' } })).items).toHaveLength(3);
});

test('unlinking cancels that client’s consultations about the business, and hides them', async () => {
  const { portal, company, jo, sam, asJo, staff, slotsOn, book } = await diaryWorld();
  const slots = await slotsOn('2027-01-19');
  const [jos, sams] = [await book(slots[0]), await book(slots[1], sam)];
  const personal = await asJo.call('createBooking', {
    body: { slotId: slots[2].id, entityId: jo.personalEntityId, topic: 'Mine' },
  });

  await portal.admin.call('unlinkClient', { params: { entityId: company.id, userId: jo.id } });

  expect((await staff.call('listBookings', { query: {} })).items).toEqual([sams, personal]);
  expect(await slotsOn('2027-01-19')).toContainEqual(slots[0]);
  expect(await asJo.refusal('getBooking', about(jos))).toMatchObject({ status: 404 });
  expect((await asJo.call('listBookings', { query: { view: 'past' } })).items).toEqual([]);
});

test('a real practice has no trial calls', async () => {
  const { asJo, accountant } = await diaryWorld();
  expect(await asJo.refusal('startTrialBooking', { body: { withEmail: accountant.email } })).toMatchObject({
    status: 404,
  });
});

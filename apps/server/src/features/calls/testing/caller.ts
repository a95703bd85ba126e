import { once } from 'node:events';
import { CALL_PATH } from '@portal/contract';
import { WebSocket } from 'ws';
import { addBooking } from '../../bookings/testing/add-booking';

/** A client and an accountant with a consultation that begins in five minutes. */
export async function addConsultation(portal, startsInMin = 5) {
  const client = await portal.addClient({ name: 'Chloe Client' });
  const accountant = await portal.addStaff({ name: 'Alex Accountant' });
  const entity = await portal.addEntity({ clientIds: [client.id] });
  const people = { clientId: client.id, accountantId: accountant.id, entityId: entity.id };
  return { client, accountant, entity, booking: await addBooking(portal, { ...people, startsInMin }) };
}

export async function openSignalling(portal, token: string, options = {}) {
  const socket = new WebSocket(`${portal.url.replace('http', 'ws')}${CALL_PATH}?token=${token}`, options);
  const received = [];
  socket.on('message', (data) => received.push(JSON.parse(String(data))));
  const closed = new Promise((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  /** The server's pong follows whatever it sent before. The first comes once it has seated the caller. */
  async function roundTrip() {
    if (socket.readyState === socket.OPEN) socket.ping();
    await Promise.race([once(socket, 'pong'), closed]);
  }
  await roundTrip();
  return {
    socket,
    closed,
    send: (message) => socket.send(JSON.stringify(message)),
    signal: (to, signal) => socket.send(JSON.stringify({ type: 'signal', to, signal })),
    /** All that the server has sent since the last call. */
    async heard() {
      await roundTrip();
      return received.splice(0);
    },
  };
}

export async function joinAs(portal, api, bookingId: string, body, socketOptions = {}) {
  const { token } = await api.call('createCallToken', { params: { bookingId }, body });
  return openSignalling(portal, token, socketOptions);
}

import { createHash } from 'node:crypto';
import { ADMIN_EMAIL, startTestPortal, TEST_PASSWORD } from '@portal/server/testing';
import { addSecondFactor, authenticatorCode } from '../../../server/src/features/account/testing/two-factor';
import { addBooking } from '../../../server/src/features/bookings/testing/add-booking';
import { addInvoice } from '../../../server/src/features/invoices/testing/add-invoice';
import { recordingPusher } from '../../../server/src/features/notifications/testing/phones';
import { connectStandIn } from '../../../server/src/features/payments/testing/connect';
import { addOneOfEverything } from '../../../server/src/testing/one-of-everything';

const pusher = recordingPusher();
// The real server, in a process of its own because Jest's has React Native's globals.
const portal = await startTestPortal({ pusher });

const commands = {
  ...portal,
  /** The SHA-256 of what the server gives back for a document. */
  async hashOf(documentId) {
    const { accessToken } = await portal.anonymous.call('signIn', {
      body: { email: ADMIN_EMAIL, password: TEST_PASSWORD },
    });
    const reply = await fetch(`${portal.url}/api/documents/${documentId}/content`, {
      headers: { authorization: `Bearer ${accessToken}` },
    });
    return createHash('sha256')
      .update(Buffer.from(await reply.arrayBuffer()))
      .digest('hex');
  },
  addSecondFactor: (userId) => addSecondFactor(portal, userId),
  authenticatorCode: (key, steps) => authenticatorCode(portal, key, steps),
  addBooking: (options) => addBooking(portal, options),
  addInvoice: (options) => addInvoice(portal, options),
  addOneOfEverything: () => addOneOfEverything(portal),
  async takePushes() {
    await portal.catchUp();
    return pusher.pushed.splice(0);
  },
  countPhones: async (userId) =>
    (await portal.deps.db.selectFrom('pushDevices').select('userId').where('userId', '=', userId).execute())
      .length,
  connectStripe: () => connectStandIn(portal),
  payAtGateway: portal.gateway.pay,
  holdWebhooks: portal.gateway.holdWebhooks,
  releaseWebhooks: portal.gateway.releaseWebhooks,
  advanceClock: portal.clock.advance,
  catchUp: () => portal.catchUp(),
  callAsAdmin: (name, input) => portal.as(ADMIN_EMAIL).call(name, input),
};

process.on('message', async ({ command, args }) => {
  try {
    process.send({ result: await commands[command](...args) });
  } catch (error) {
    process.send({ error: error.stack });
  }
});
process.on('disconnect', () => portal.close());
process.send({ url: portal.url, password: TEST_PASSWORD });

import { ADMIN_EMAIL, startTestPortal, TEST_PASSWORD } from '@portal/server/testing';

// The real server, in a process of its own because Jest's has React Native's globals.
const portal = await startTestPortal();

const commands = {
  ...portal,
  advanceClock: portal.clock.advance,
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

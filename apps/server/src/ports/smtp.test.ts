import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { MailRejected } from './mail';
import { smtpMailer } from './smtp';

const MAIL = { to: 'jo@example.test', senderName: 'Firm', subject: 'Hello', text: 'Hi', html: '<p>Hi</p>' };

async function portOfServer(handlers) {
  const options = { allowInsecureAuth: true, disabledCommands: ['STARTTLS'], disableReverseLookup: true };
  const server = new SMTPServer({ ...options, ...handlers });
  onTestFinished(() => server.close());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server.server.address().port;
}

test('the mailer signs in with the user and password that its URL encodes', async () => {
  const signIns = [];
  const port = await portOfServer({
    onAuth({ username, password }, _, done) {
      signIns.push([username, password]);
      done(null, { user: username });
    },
  });
  await smtpMailer(`smtp://me%40firm.test:p%2Fw%3A100%25@127.0.0.1:${port}`, 'portal@firm.test').send(MAIL);
  expect(signIns).toEqual([['me@firm.test', 'p/w:100%']]);
});

test.each([
  ['recipient', 550, '5.1.1 User unknown', 'final'],
  ['recipient', 550, 'No such user here', 'final'],
  ['message', 552, '5.3.4 Message size exceeds fixed limit', 'final'],
  ['message', 554, '5.6.0 Invalid message content', 'final'],
  ['recipient', 450, '4.2.0 Greylisted', 'worth another try'],
  ['recipient', 530, 'Authentication required', 'worth another try'],
  ['recipient', 554, '5.7.1 Relay access denied', 'worth another try'],
  ['recipient', 553, '5.7.1 Sender address rejected: not owned by user', 'worth another try'],
  ['recipient', 550, '5.1.8 Sender address rejected: Domain not found', 'worth another try'],
  ['message', 550, '5.4.5 Daily user sending limit exceeded', 'worth another try'],
  ['message', 554, '5.2.252 SendAsDenied', 'worth another try'],
  ['message', 554, 'Message rejected: Email address is not verified', 'worth another try'],
])('a refusal of the %s with “%i %s” is %s', async (refused, responseCode, words, verdict) => {
  const refusal = Object.assign(new Error(words), { responseCode });
  const port = await portOfServer({
    authOptional: true,
    onRcptTo: (_address, _session, done) => done(refused === 'recipient' ? refusal : null),
    onData: (stream, _session, done) => stream.resume().once('end', () => done(refusal)),
  });
  const error = await smtpMailer(`smtp://127.0.0.1:${port}`, 'portal@firm.test')
    .send(MAIL)
    .catch((thrown) => thrown);
  expect(error.message).toContain(words);
  expect(error instanceof MailRejected).toBe(verdict === 'final');
});

import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, test } from 'vitest';
import { smtpMailer } from './smtp';

test('the mailer signs in with the user and password that its URL encodes', async ({ onTestFinished }) => {
  const signIns = [];
  const server = new SMTPServer({
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth({ username, password }, _, done) {
      signIns.push([username, password]);
      done(null, { user: username });
    },
  });
  onTestFinished(() => server.close());
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = `smtp://me%40firm.test:p%2Fw%3A100%25@127.0.0.1:${server.server.address().port}`;
  const mail = { to: 'jo@example.test', senderName: 'Firm', subject: 'Hello', text: 'Hi', html: '<p>Hi</p>' };
  await smtpMailer(url, 'portal@firm.test').send(mail);

  expect(signIns).toEqual([['me@firm.test', 'p/w:100%']]);
});

import { expect, test } from 'vitest';
import { testClock } from '../testing/clock';
import { createLog } from './log';

function linesOf(write) {
  const lines = [];
  write(createLog({ write: (text) => lines.push(text) }, testClock(new Date('2027-01-15T10:00:00Z'))));
  return lines;
}

test('each event is one line of JSON, whatever its message holds', () => {
  const [line, ...others] = linesOf((log) => log.error('Sending', new Error('first\n{"level":"info"}')));
  expect([line.trimEnd().includes('\n'), others]).toEqual([false, []]);
  expect(JSON.parse(line)).toMatchObject({
    time: '2027-01-15T10:00:00.000Z',
    level: 'error',
    message: 'Sending failed: Error: first\n{"level":"info"}',
    stack: expect.arrayContaining([expect.stringContaining('log.test.ts')]),
  });
});

test.each([
  ['550 5.1.1 <jo.o’neil+tax@example.test>: no such user', 'neil'],
  ['could not reach postgres://portal:hunter2@localhost/portal', 'hunter2'],
  ['Invalid API Key provided: sk_live_madeUp', 'madeUp'],
  ['"ExponentPushToken[madeUp]" is not a valid push token', 'madeUp'],
  ['554 blocked link https://portal.test/sign-in/link?next=/a#madeUp in body', 'madeUp'],
  [`Unexpected token 'J', "Jo Example" is not valid JSON`, 'Jo Example'],
  ['550 no such user\n    at jo@example.test', 'jo@'],
])('what another program repeats back is left out of “%s”', (message, secret) => {
  const lines = linesOf((log) => [log.warn(message), log.error('Asking', new Error(message))]);
  expect(lines).toHaveLength(2);
  expect(lines.join()).not.toContain(secret);
});

test('text that could not be parsed is not quoted', async () => {
  const error = await new Response('Jo Example').json().catch((thrown) => thrown);
  expect(error.message).toContain('Jo Example');
  expect(linesOf((log) => log.error('Reading', error)).join()).not.toContain('Jo Example');
});

test('a full disk is logged once a minute, however many things it stops', () => {
  const lines = [];
  const clock = testClock(new Date('2027-01-15T10:00:00Z'));
  const log = createLog({ write: (text) => lines.push(JSON.parse(text).message) }, clock);
  const full = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  for (const doing of ['First', 'Second', 'Third']) {
    log.error(doing, full);
    clock.advance(30_000);
  }
  expect(lines).toEqual([
    'The disk is full. First failed: Error: no space left on device',
    'The disk is full. Third failed: Error: no space left on device',
  ]);
});

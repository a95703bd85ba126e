import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  isSignerName,
  letterStanding,
  letterStepAmong,
  signaturePath,
  signaturePoint,
  signatureProblem,
} from '.';

const letter = (id, status, states = {}, changes = {}) => ({
  id,
  status,
  kind: 'engagement',
  documentId: 'document',
  signers: Object.entries(states).map(([userId, state]) => ({ userId, state })),
  ...changes,
});

test('a touch anywhere, on a pad of any size, lands in the box', () => {
  expect(signaturePoint(150, 25, { width: 300, height: 100 })).toEqual([300, 50]);
  const place = fc.double({ min: -5000, max: 5000, noNaN: true });
  const size = fc.integer({ min: 1, max: 2000 });
  const isInBox = (x, y, width, height) => {
    const [across, down] = signaturePoint(x, y, { width, height });
    return across >= 0 && across <= 600 && down >= 0 && down <= 200;
  };
  fc.assert(fc.property(place, place, size, size, isInBox), { seed: 1 });
});

test('strokes become curves through their midpoints, and a dot stays visible', () => {
  expect(
    signaturePath([
      [
        [0, 0],
        [10, 20],
        [30, 0],
      ],
      [[50, 5]],
    ]),
  ).toBe('M0 0Q10 20 20 10L30 0M50 5L50.1 5');
});

test('taps alone are not a signature', () => {
  expect(signatureProblem([])).toContain('Draw your signature');
  expect(
    signatureProblem([
      [[1, 1]],
      [
        [500, 100],
        [502, 100],
      ],
    ]),
  ).toContain('Draw your signature');
  expect(
    signatureProblem([
      [
        [0, 0],
        [20, 0],
      ],
    ]),
  ).toBeNull();
});

test('a name has two letters, in any script', () => {
  expect(['Al', '王明', 'محمد', 'J. O'].filter(isSignerName)).toHaveLength(4);
  expect(['A', 'A.', '..', '12', 'Al\ud800', 'A\u200b', 'e\u0301'].filter(isSignerName)).toEqual([]);
});

test.each([
  ['nothing is sent', [], 'waiting', null],
  ['only a report waits', [letter('a', 'sent', { me: 'waiting' }, { kind: 'approval' })], 'waiting', null],
  ['it was withdrawn', [letter('a', 'withdrawn', { me: 'signed' })], 'waiting', null],
  ['they declined', [letter('a', 'sent', { me: 'declined' }), letter('b', 'signed')], 'waiting', 'a'],
  ['only a co-director is asked', [letter('a', 'sent', { other: 'waiting' })], 'with_others', 'a'],
  ['a co-director declined', [letter('a', 'sent', { other: 'declined' })], 'waiting', null],
  [
    'one of two is unsigned',
    [letter('a', 'signed', { me: 'signed' }), letter('b', 'sent', { me: 'waiting' })],
    'to_sign',
    'b',
  ],
  ['they have done their part', [letter('a', 'sent', { me: 'signed', other: 'waiting' })], 'done', 'a'],
  ['a co-director signed for the company', [letter('a', 'signed', { other: 'signed' })], 'done', 'a'],
])('the onboarding step when %s', (_when, letters, state, letterId) => {
  expect(letterStepAmong(letters, 'me')).toEqual({ state, letterId });
});

test('a report’s standing depends on who is looking', () => {
  const report = letter('a', 'sent', { me: 'waiting', other: 'waiting' }, { kind: 'approval' });
  const queried = letter('a', 'sent', { me: 'declined' }, { kind: 'approval' });
  expect(letterStanding(report, 'me')).toEqual({ label: 'Waiting for your approval', tone: 'yours' });
  expect(letterStanding(report, 'staff')).toEqual({ label: 'Waiting for 2 approvals', tone: 'others' });
  expect(letterStanding({ ...report, status: 'signed', newerDocumentId: 'b' }, 'me').label).toContain(
    'newer',
  );
  expect(letterStanding(queried, 'staff').label).toBe('Queried');
  expect(letterStanding(letter('a', 'signed', {}, { documentId: null }), 'me').label).toBe(
    'Signed elsewhere',
  );
});

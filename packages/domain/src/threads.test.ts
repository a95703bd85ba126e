import { expect, test } from 'vitest';
import { briefMoment, continuesRun, postDayName, postPreview } from './threads';

test('a preview is one short line, and never cuts an emoji in half', () => {
  expect(postPreview({ text: 'Two\n\nlines', file: null })).toBe('Two lines');
  expect(postPreview({ text: `a${'👍'.repeat(500)}`, file: null })).toBe(`a${'👍'.repeat(119)}`);
  expect(postPreview({ text: '', file: { name: 'P60.pdf' } })).toBe('P60.pdf');
  expect(postPreview(null)).toBe('Message removed');
});

test('times and days are London’s', () => {
  expect(briefMoment('2027-07-01T23:30:00Z', '2027-07-02')).toBe('00:30');
  expect(briefMoment('2027-07-01T22:30:00Z', '2027-07-02')).toBe('Yesterday');
  expect(briefMoment('2026-12-30T12:00:00Z', '2027-07-02')).toBe('30 Dec 2026');
  expect(postDayName('2027-07-02', '2027-07-02')).toBe('Today');
  expect(postDayName('2027-06-30', '2027-07-02')).toContain('30 Jun');
});

test('a run of posts ends with another writer, a note or a pause', () => {
  const first = { authorId: 'jo', isNote: false, createdAt: '2027-01-15T10:00:00Z' };
  expect(continuesRun(first, { ...first, createdAt: '2027-01-15T10:04:00Z' })).toBe(true);
  for (const change of [{ authorId: 'sam' }, { isNote: true }, { createdAt: '2027-01-15T10:05:00Z' }]) {
    expect(continuesRun(first, { ...first, ...change })).toBe(false);
  }
  expect(continuesRun(undefined, first)).toBe(false);
});

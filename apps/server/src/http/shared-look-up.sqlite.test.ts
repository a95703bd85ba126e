import { expect, test, vi } from 'vitest';
import { sharedLookUp } from './shared-look-up';

test('those who ask together share a look-up for each key, which begins after the last has asked', async () => {
  const stored = { one: 'old', two: 'other' };
  const lookUp = vi.fn(async (key) => stored[key]);
  const ask = sharedLookUp(lookUp);
  const first = ask('one');
  stored.one = 'new';
  expect(await Promise.all([first, ask('two'), ask('one')])).toEqual(['new', 'other', 'new']);
  expect(lookUp).toHaveBeenCalledTimes(2);
});

test('one who asks while a look-up is under way gets a later one', async () => {
  let stored = 'old';
  let later = null;
  const ask = sharedLookUp(async () => {
    const found = stored;
    stored = 'new';
    later ??= { answer: ask('one') };
    return found;
  });
  expect([await ask('one'), await later.answer]).toEqual(['old', 'new']);
});

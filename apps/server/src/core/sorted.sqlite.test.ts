import { expect, test } from 'vitest';
import { seededRandom } from '../demo/random';
import { replaceSorted } from './sorted';

test('replacing items gives what sorting afresh would, and leaves the old list as it was', () => {
  const random = seededRandom('sorted');
  const order = (one, other) => one - other;
  let sorted = Object.freeze([]);
  for (let round = 0; round < 300; round++) {
    const share = random.pick([0, 0.1, 1]);
    const removed = sorted.filter(() => random.chance(share));
    const kept = sorted.filter((item) => !removed.includes(item));
    const drawn = Array.from({ length: random.between(0, 8) }, () => random.between(1, 60));
    const added = [...new Set(drawn)].filter((item) => !kept.includes(item));
    sorted = Object.freeze(replaceSorted(sorted, removed, added, order));
    expect(sorted).toEqual([...kept, ...added].sort(order));
  }
});

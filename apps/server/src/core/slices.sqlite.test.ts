import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

let nowMs = 0;
let slices: typeof import('./slices');

beforeEach(async () => {
  nowMs = 1000;
  vi.spyOn(performance, 'now').mockImplementation(() => nowMs);
  vi.resetModules();
  slices = await import('./slices');
});
afterEach(() => vi.restoreAllMocks());

const numbers = (count) => Array.from({ length: count }, (_, index) => index);

async function batchesOf(items, costMs, most) {
  const batches = [];
  for await (const batch of slices.inSlices(items, most)) {
    batches.push(batch);
    nowMs += batch.reduce((sum, item) => sum + costMs(item), 0);
  }
  return batches;
}

describe('long work', () => {
  it('takes more at a time while items are quick and fewer once they are slow, and sees each once', async () => {
    const items = numbers(1400);
    const batches = await batchesOf(items, (item) => (item < 1000 ? 0.15 : 4));
    const sizes = batches.map((batch) => batch.length);

    expect(batches.flat()).toEqual(items);
    expect(Math.max(...sizes)).toBe(128);
    expect(sizes.at(-2)).toBe(8);
  });

  it('never takes more than the most that it is allowed', async () => {
    const batches = await batchesOf(numbers(500), () => 0, 100);
    expect(Math.max(...batches.map((batch) => batch.length))).toBe(100);
  });

  it('lets the event loop turn between any two slices, even of different work', async () => {
    const seen = [];
    async function work() {
      await slices.giveWay();
      for (const _ of numbers(3)) {
        seen.push('slice');
        setImmediate(() => seen.push('request'));
        nowMs += 30;
        await slices.giveWay();
      }
    }
    await Promise.all([work(), work()]);
    expect(seen).toEqual(numbers(6).flatMap(() => ['slice', 'request']));
  });

  it('goes on until a step finds fewer than its limit', async () => {
    let left = 16 + 32;
    const counts = [];
    await slices.untilNoneLeft(async (limit) => {
      counts.push(Math.min(left, limit));
      left -= counts.at(-1);
      return counts.at(-1);
    });
    expect(counts).toEqual([16, 32, 0]);
  });
});

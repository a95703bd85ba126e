import { setTimeout as pause } from 'node:timers/promises';

/**
 * SQLite runs on the event loop, so every request waits while long work runs. It therefore runs in slices of
 * about this long. Much shorter, and committing would take more of the time than the work.
 */
const SLICE_MS = 15;
/** Sizes are powers of two, so that few different statements are prepared. */
const LEAST_BATCH = 8;
const MOST_BATCH = 1024;

let sliceEndsAtMs = 0;
let lastInLine: Promise<void> = Promise.resolve();

/** A request may take several turns of the event loop, so this waits for a turn with time to spare. */
async function answerRequests(): Promise<void> {
  let giveUpAtMs: number | undefined;
  for (;;) {
    const idleMs = performance.nodeTiming.idleTime;
    await pause(1);
    giveUpAtMs ??= performance.now() + SLICE_MS;
    if (performance.nodeTiming.idleTime > idleMs || performance.now() >= giveUpAtMs) break;
  }
  sliceEndsAtMs = performance.now() + SLICE_MS / 2;
}

/**
 * Long work calls this between its steps, outside any transaction. Once the slice is spent it lets requests be
 * answered. All long work in a process shares one line, so several kinds at once hold nobody up for longer.
 */
export async function giveWay(): Promise<void> {
  if (performance.now() < sliceEndsAtMs) return;
  lastInLine = lastInLine.then(answerRequests);
  await lastInLine;
}

/** Says how many items to take next, so that each round of the loop lasts about a slice, and gives way between. */
export async function* batchSizes(most = MOST_BATCH): AsyncIterable<number> {
  let size = LEAST_BATCH * 2;
  for (;;) {
    const startMs = performance.now();
    yield Math.min(size, most);
    const tookMs = performance.now() - startMs;
    if (tookMs < SLICE_MS && size < most) size *= 2;
    else if (tookMs > 2 * SLICE_MS && size > LEAST_BATCH) size /= 2;
    await giveWay();
  }
}

/** Every item once and in order, as many at a time as fit a slice. */
export async function* inSlices<Item>(items: readonly Item[], most?: number): AsyncIterable<Item[]> {
  let start = 0;
  for await (const size of batchSizes(most)) {
    if (start >= items.length) return;
    yield items.slice(start, start + size);
    start += size;
  }
}

/** Runs `step` until it sees to fewer items than its limit. */
export async function untilNoneLeft(step: (limit: number) => Promise<number>): Promise<void> {
  for await (const limit of batchSizes()) if ((await step(limit)) < limit) return;
}

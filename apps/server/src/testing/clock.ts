import type { Clock } from '../core/clock';

/** Stands still until it is moved. */
export interface TestClock extends Clock {
  set(date: Date | string): void;
  advance(ms: number): void;
}

export function testClock(start: Date): TestClock {
  let nowMs = start.getTime();
  return {
    now: () => new Date(nowMs),
    set(date) {
      nowMs = new Date(date).getTime();
    },
    advance(ms) {
      nowMs += ms;
    },
  };
}

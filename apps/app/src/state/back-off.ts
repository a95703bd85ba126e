interface BackOff {
  nextWaitMs(): number;
  reset(): void;
}

/** Waits between tries, which double up to the longest. */
export function backOff(firstMs: number, longestMs: number): BackOff {
  let tryCount = 0;
  return {
    nextWaitMs: () => Math.min(firstMs * 2 ** tryCount++, longestMs),
    reset() {
      tryCount = 0;
    },
  };
}

/** Takes up to half off, so that a restarted server does not meet every client at once. */
export function jittered(waitMs: number): number {
  return waitMs * (0.5 + Math.random() / 2);
}

import { backOff } from '../back-off';
import { oneAtATime } from '../turns';

const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 120_000;

export interface Lane {
  /** Resolves once it has sent all that it can for now. */
  run(): Promise<void>;
  stop(): void;
}

/** Repeats `step` until it is idle. After a step that has to wait, it tries again by itself, ever less often. */
export function createLane(name: string, step: () => Promise<'more' | 'idle' | 'wait'>): Lane {
  const inTurn = oneAtATime(name);
  const waits = backOff(FIRST_WAIT_MS, LONGEST_WAIT_MS);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let nextRun: Promise<void> | undefined;
  let isStopped = false;

  async function drain(): Promise<void> {
    nextRun = undefined;
    clearTimeout(timer);
    while (!isStopped) {
      // The device's store throws while the phone's keychain is locked.
      const outcome = await step().catch(() => 'wait');
      if (outcome === 'wait' && !isStopped) {
        timer = setTimeout(run, waits.nextWaitMs());
        return;
      }
      waits.reset();
      if (outcome === 'idle') return;
    }
  }

  function run(): Promise<void> {
    nextRun ??= inTurn(drain);
    return nextRun;
  }

  return {
    run() {
      waits.reset();
      return run();
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}

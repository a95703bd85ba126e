import { otherTabs } from '@/platform/other-tabs';

/** Runs the work given to it one piece after another, in this tab and across all of them. */
export function oneAtATime(name: string): <Value>(work: () => Promise<Value>) => Promise<Value> {
  let lastTurn: Promise<unknown> = Promise.resolve();
  return (work) => {
    const turn = lastTurn.then(() => otherTabs.withLock(name, work));
    lastTurn = turn.catch(() => undefined);
    return turn;
  };
}

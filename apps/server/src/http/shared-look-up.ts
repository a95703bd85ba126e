import { setImmediate as nextTurn } from 'node:timers/promises';

/**
 * Those who ask for one key in the same turn of the event loop share one look-up. It begins only after the last of
 * them has asked, so none gets an answer from before its question.
 */
export function sharedLookUp<Value>(
  lookUp: (key: string) => Promise<Value>,
): (key: string) => Promise<Value> {
  const waiting = new Map<string, Promise<Value>>();
  let turn: Promise<void> | undefined;

  return (key) => {
    turn ??= nextTurn().then(() => {
      turn = undefined;
      waiting.clear();
    });
    const answer = waiting.get(key) ?? turn.then(() => lookUp(key));
    waiting.set(key, answer);
    return answer;
  };
}

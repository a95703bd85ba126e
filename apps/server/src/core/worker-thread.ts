import { Piscina } from 'piscina';
import { MINUTE_MS } from './clock';

/** One thread, started by its first task and ended when idle. With no `heapMb`, it has Node's own limit. */
export function workerThread<Task, Result>(script: URL, heapMb?: number): Piscina<Task, Result> {
  const pool = new Piscina<Task, Result>({
    filename: script.href,
    execArgv: [],
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: MINUTE_MS,
    resourceLimits: { maxOldGenerationSizeMb: heapMb },
  });
  // A worker that fails while idle is replaced by the next task. Unheard, it would end the process.
  return pool.on('error', () => {});
}

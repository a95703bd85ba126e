import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

/**
 * Runs `npm run demo` on a free port, with data that is deleted once the work is done.
 * @param {(url: string) => Promise<void>} work
 */
export async function withDemo(work) {
  const folder = await mkdtemp(join(tmpdir(), 'portal-demo-'));
  const args = ['run', '-s', 'demo', '--', '--port', '0', '--data', join(folder, 'data')];
  const demo = spawn('npm', args, { stdio: ['ignore', 'pipe', 'inherit'] });
  const ended = once(demo, 'close');
  try {
    const [welcome] = await Promise.race([once(createInterface(demo.stdout), 'line'), ended]);
    const url = /http\S+/.exec(welcome)?.[0];
    if (!url) throw new Error('The demo ended without listening.');
    await work(url);
  } finally {
    demo.kill();
    await ended;
    await rm(folder, { recursive: true, force: true });
  }
}

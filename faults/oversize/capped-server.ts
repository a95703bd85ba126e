import { readFile, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect } from 'vitest';
import { ADMIN_EMAIL } from '../../apps/server/src/testing';
import { addPeople, timed } from '../clients';
import { figure, practiceSite } from '../harness';
import { MB } from './files';

/** Each of the server's threads dies past this much JavaScript heap. */
const HEAP_MB = 256;

/** The whole process, with its pictures, WebAssembly and buffers, must stay under this. */
const MEMORY_CAP_MB = 768;

/** A real server. `check` runs one case, then sees that the server stayed small, alive and free of errors. */
export async function cappedServer(env = {}) {
  const site = await practiceSite('sqlite', env);
  const people = await addPeople(site);
  const server = await site.serve({ nodeFlags: [`--max-old-space-size=${HEAP_MB}`] });
  const admin = await server.signIn(ADMIN_EMAIL);

  async function check(title: string, work: () => Promise<unknown>): Promise<void> {
    // Linux then counts the peak afresh.
    await writeFile(`/proc/${server.pid}/clear_refs`, '5');
    const took = await timed(() => work().catch((error) => expect.soft(error, title).toBeUndefined()));
    await server.anonymous.call('getHealth');
    const status = await readFile(`/proc/${server.pid}/status`, 'utf8');
    const peakMb = Math.round(Number(/VmHWM:\s*(\d+)/.exec(status)?.[1]) / 1024);
    figure(`Past a limit: ${title}`, `${took}, peak ${peakMb} MB`);
    expect.soft(peakMb, title).toBeLessThan(MEMORY_CAP_MB);
    expect.soft(server.output.stderr, title).not.toContain('"level":"error"');
    server.output.stderr = '';
  }

  /** Sends a body that never ends, so a reply can only be a refusal that did not wait for it. */
  function sendEndless(method: string, path: string, start: string | Buffer) {
    const headers = { authorization: `Bearer ${admin.accessToken}`, 'content-type': 'application/json' };
    const sending = request(server.url + path, { method, headers, agent: false });
    const piece = Buffer.alloc(64 * 1024, ' ');
    let sentMb = 0;
    function sendMore(): void {
      sentMb += piece.length / MB;
      // A pause after each piece leaves room to read the reply.
      if (sentMb < 100) sending.write(piece, (error) => error || setTimeout(sendMore));
    }
    sending.write(start, sendMore);
    return new Promise((resolve, reject) => {
      sending.on('error', reject).setTimeout(60_000, () => reject(new Error('No refusal came.')));
      sending.on('response', (reply) =>
        json(reply).then((body) => resolve({ status: reply.statusCode, ...body }), reject),
      );
    }).finally(() => sending.destroy());
  }

  return { server, admin, people, check, sendEndless };
}

import { randomBytes } from 'node:crypto';
import type { LiveEvent } from '@portal/contract';
import { expect, onTestFinished } from 'vitest';
import { addConsultation } from '../apps/server/src/features/calls/testing/caller';
import { type ApiClient, apiClient } from '../apps/server/src/testing/api-client';
import { openSocket } from '../apps/server/src/testing/live-client';
import { samplePdf } from '../apps/server/src/testing/sample-pdf';
import type { ServerProcess, Site } from './harness';

export const eventually = <Value>(look: () => Value | Promise<Value>) =>
  expect.poll(look, { timeout: 60_000, interval: 20 });

/** A client, an accountant, their company, and a consultation that can be joined. */
export const addPeople = (site: Site) => site.open((make, deps) => addConsultation({ ...make, deps }));

/** The same session, on another server. */
export function through(server: ServerProcess, { accessToken }: { accessToken: string }): ApiClient {
  return apiClient(server.url, async () => ({ authorization: `Bearer ${accessToken}` }));
}

/** Opens a live socket on `server`, with a ticket from wherever `api` points. */
export async function listenOn(server: ServerProcess, api: ApiClient) {
  const { ticket } = await api.call('createLiveTicket');
  const socket = await openSocket(server, ticket);
  onTestFinished(() => socket.terminate());
  const events: LiveEvent[] = [];
  socket.on('message', (data) => events.push(JSON.parse(String(data))));
  return { ticket, socket, events, closeCode: new Promise((resolve) => socket.once('close', resolve)) };
}

export const newDeadline = (entityId: string, periodLabel = 'Spring quarter') => ({
  params: { entityId },
  body: { type: 'other', periodLabel, dueDate: new Date().toISOString().slice(0, 10) },
});

/** Unlike any other. */
export const newPdf = (sizeBytes = 200_000) =>
  Buffer.concat([samplePdf(), Buffer.from(`\n%${randomBytes(sizeBytes / 2).toString('hex')}\n`)]);

/** Resolves to how long `work` took, in words. */
export async function timed(work: () => Promise<unknown>): Promise<string> {
  const startMs = performance.now();
  await work();
  return `${Math.round(performance.now() - startMs).toLocaleString('en-GB')} ms`;
}

export const MUTED = { type: 'presence', isMuted: true, video: 'off' };

/** Waits until a caller has been sent `message`. */
export const nextHeard = async (caller, message) => {
  const heard = [];
  await eventually(async () => {
    heard.push(...(await caller.heard()));
    return heard;
  }).toContainEqual(message);
};

import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { type Clock, MINUTE_MS } from '../../core/clock';

export const REGISTER_KEY = 'made-up-register-key';

const WINDOW_MS = 5 * MINUTE_MS;
const REQUESTS_IN_A_WINDOW = 600;

/** A companyProfile resource, as the service sends it. */
export function companyProfile(companyNumber: string, changes: object = {}) {
  return {
    company_name: 'REGISTERED EXAMPLE LIMITED',
    company_number: companyNumber,
    type: 'ltd',
    company_status: 'active',
    can_file: true,
    date_of_creation: '2019-06-10',
    accounts: {
      accounting_reference_date: { day: '30', month: '06' },
      last_accounts: { period_start_on: '2024-07-01', period_end_on: '2025-06-30', type: 'micro-entity' },
      next_accounts: { period_start_on: '2025-07-01', period_end_on: '2026-06-30', due_on: '2027-03-31' },
    },
    confirmation_statement: {
      last_made_up_to: '2026-06-09',
      next_made_up_to: '2027-06-09',
      next_due: '2027-06-23',
    },
    links: { self: `/company/${companyNumber}` },
    ...changes,
  };
}

/** Companies House's company profile route on loopback, with its key check and its rate limit. */
export async function startRegisterStandIn(clock: Clock) {
  const state = {
    /** By number. A number in place of a profile is the HTTP status to give. */
    companies: new Map<string, object | number>(),
    key: REGISTER_KEY,
    isDown: false,
    askedAtMs: [] as number[],
    refusedCount: 0,
  };

  function answer(path: string, authorization?: string): object | number {
    if (authorization !== `Basic ${btoa(`${state.key}:`)}`) return 401;
    const nowMs = clock.now().getTime();
    if (state.askedAtMs.filter((atMs) => atMs > nowMs - WINDOW_MS).length >= REQUESTS_IN_A_WINDOW) {
      state.refusedCount += 1;
      return 429;
    }
    state.askedAtMs.push(nowMs);
    return state.companies.get(path.replace('/company/', '')) ?? 404;
  }

  const server = createServer((request, reply) => {
    if (state.isDown) return request.socket.destroy();
    const found = answer(request.url ?? '', request.headers.authorization);
    if (typeof found === 'number') return reply.writeHead(found).end();
    return reply.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(found));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(state, {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => void server.close().closeAllConnections(),
  });
}

export type RegisterStandIn = Awaited<ReturnType<typeof startRegisterStandIn>>;

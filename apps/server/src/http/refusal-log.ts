import type { ErrorCode } from '@portal/contract';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { HOUR_MS } from '../core/clock';
import type { Dependencies } from '../core/dependencies';
import { ApiError } from '../core/errors';

declare module 'fastify' {
  interface FastifyRequest {
    /** Whose account a request to sign in is for, before anything is proved. */
    claimedUserId: string | undefined;
  }
}

/** Not `not_signed_in`, which every app meets each time that its access token runs out. */
const RECORDED: ReadonlySet<ErrorCode> = new Set([
  'wrong_credentials',
  'wrong_code',
  'wrong_proof',
  'link_expired',
  'not_invited',
  'forbidden',
  'two_factor_required',
  'rate_limited',
]);

const LINES_AN_HOUR = 200;
const LINES_AN_HOUR_FOR_ONE_SOURCE = 20;

interface Allowance {
  endsAtMs: number;
  writtenCount: number;
  countBySource: Map<string, number>;
  leftOutCount: number;
}

/** Wide enough to name no household, and narrow enough to block. */
function neighbourhoodOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  const keptBytes = address.kind() === 'ipv4' ? 3 : 6;
  const bytes = address.toByteArray().map((byte, index) => (index < keptBytes ? byte : 0));
  return `${ipaddr.fromByteArray(bytes)}/${keptBytes * 8}`;
}

/**
 * Logs failed sign-ins and refused access. Each code has an hourly allowance of lines, apart for strangers and
 * for those signed in, so a flood neither fills the disk nor hides refusals of another kind.
 */
export class RefusalLog {
  readonly #allowances = new Map<string, Allowance>();

  constructor(private readonly deps: Pick<Dependencies, 'clock' | 'log'>) {}

  record(request: FastifyRequest, error: unknown): void {
    if (!(error instanceof ApiError)) return;
    const { code } = error;
    const { caller } = request;
    // Someone else's record is answered as a missing one.
    if (!RECORDED.has(code) && !(code === 'not_found' && caller)) return;

    const network = neighbourhoodOf(request.ip);
    const allowance = this.#allowanceFor(caller ? `${code} signed in` : code);
    const source = caller?.userId ?? network;
    const sourceCount = allowance.countBySource.get(source) ?? 0;
    if (allowance.writtenCount >= LINES_AN_HOUR || sourceCount >= LINES_AN_HOUR_FOR_ONE_SOURCE) {
      allowance.leftOutCount += 1;
      return;
    }
    this.deps.log.refusal(`${request.method} ${request.routeOptions.url} was refused.`, {
      code,
      userId: caller?.userId ?? request.claimedUserId,
      network,
      leftOutCount: allowance.leftOutCount || undefined,
    });
    allowance.countBySource.set(source, sourceCount + 1);
    allowance.writtenCount += 1;
    allowance.leftOutCount = 0;
  }

  #allowanceFor(kind: string): Allowance {
    const nowMs = this.deps.clock.now().getTime();
    const last = this.#allowances.get(kind);
    if (last && nowMs < last.endsAtMs) return last;
    const next = {
      endsAtMs: nowMs + HOUR_MS,
      writtenCount: 0,
      countBySource: new Map(),
      leftOutCount: last?.leftOutCount ?? 0,
    };
    this.#allowances.set(kind, next);
    return next;
  }
}

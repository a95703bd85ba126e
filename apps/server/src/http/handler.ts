import type { ParsedInput, RouteOutput } from '@portal/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Caller } from '../core/access';
import type { Tx } from '../core/transaction';
import type { Download } from './download';

/** A reply that is already JSON, for one that is worth keeping between requests. */
export class Serialised<Value> {
  readonly bytes: Uint8Array;

  constructor(value: Value) {
    // Not Buffer.from, whose small results each keep a whole shared pool alive.
    this.bytes = new TextEncoder().encode(JSON.stringify(value));
  }
}

export interface Exchange {
  request: FastifyRequest;
  reply: FastifyReply;
}

/** A queued write runs in a transaction that is opened for it, so that its reply is stored with its change. */
type Transaction<R> = R extends { takes: unknown }
  ? unknown
  : R extends { offline: 'queued' }
    ? { tx: Tx }
    : unknown;

type Context<R> = ParsedInput<R> &
  Exchange &
  Transaction<R> &
  (R extends { roles: 'public' } ? unknown : { caller: Caller });

type Reply<R> = R extends { output: unknown }
  ? Promise<RouteOutput<R> | (R extends { method: 'GET' } ? Serialised<RouteOutput<R>> : never)>
  : R extends { gives: unknown }
    ? Promise<Download>
    : Promise<void>;

/** By the time one runs, the session and role are checked and the input is tidy. Ownership is its job. */
export type Handlers<Routes> = {
  [Name in keyof Routes]: (context: Context<Routes[Name]>) => Reply<Routes[Name]>;
};

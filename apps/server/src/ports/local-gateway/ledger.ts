import { randomBytes } from 'node:crypto';
import type { Clock } from '../../core/clock';
import type { CheckoutRequest, GatewayEvent, Happening, OfMoney, SessionStatus } from '../payments';

export interface LocalSession {
  id: string;
  request: CheckoutRequest;
  status: SessionStatus;
}

export interface LedgerContents {
  sessions: LocalSession[];
  events: GatewayEvent[];
}

export function localId(prefix: string): string {
  return `${prefix}_test_${randomBytes(12).toString('hex')}`;
}

/** What a gateway knows: its sessions, and the events that they gave rise to. No money moves. */
export class Ledger {
  /** Hears of every change, with its event if it has one. */
  onChange: (event?: GatewayEvent) => void = () => {};

  constructor(
    private readonly clock: Clock,
    readonly contents: LedgerContents = { sessions: [], events: [] },
  ) {}

  open(request: CheckoutRequest): LocalSession {
    const earlier = this.contents.sessions.find((known) => known.request.attemptId === request.attemptId);
    if (earlier) return earlier;
    const session: LocalSession = { id: localId('cs'), request, status: 'open' };
    this.contents.sessions.push(session);
    this.onChange();
    return session;
  }

  find(sessionId: string): LocalSession | undefined {
    const session = this.contents.sessions.find(({ id }) => id === sessionId);
    if (session && session.request.expiresAt <= this.clock.now().toISOString()) this.expire(session);
    return session;
  }

  /** False if it was not open. */
  expire(session: LocalSession): boolean {
    if (session.status !== 'open') return false;
    session.status = 'expired';
    this.record({ kind: 'expired', attemptId: session.request.attemptId, sessionId: session.id });
    return true;
  }

  decline(session: LocalSession): void {
    this.record({ kind: 'declined', attemptId: session.request.attemptId });
  }

  /** Null if it was not open. */
  pay(session: LocalSession): OfMoney | null {
    if (session.status !== 'open') return null;
    session.status = 'complete';
    const { attemptId, invoiceId, amountPence } = session.request;
    const money = { paymentRef: localId('pi'), amountPence, currency: 'GBP' };
    this.record({ kind: 'paid', attemptId, invoiceId, sessionId: session.id, ...money });
    return money;
  }

  record(happening: Happening): GatewayEvent {
    const event = { ...happening, id: localId('evt'), at: this.clock.now().toISOString() };
    this.contents.events.push(event);
    this.onChange(event);
    return event;
  }
}

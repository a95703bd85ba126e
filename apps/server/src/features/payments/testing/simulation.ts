import { randomUUID } from 'node:crypto';
import type { Caller } from '../../../core/access';
import { MINUTE_MS } from '../../../core/clock';
import type { Dependencies } from '../../../core/dependencies';
import { ApiError } from '../../../core/errors';
import { Ledger, type LocalSession, localId } from '../../../ports/local-gateway/ledger';
import { localProvider } from '../../../ports/local-gateway/provider';
import type { PaymentProvider } from '../../../ports/payments';
import type { TestClock } from '../../../testing/clock';
import { invoiceFeature } from '../../invoices/feature';
import { receiveEvent } from '../apply-event';
import { closeCheckout } from '../close-checkout';
import { LOCAL_GATEWAY_ID, type PaymentDependencies } from '../gateways';
import { startCheckout } from '../start-checkout';
import { checkoutSweep } from '../sweep';
import { TurnTaking } from './turn-taking';

/** `choice` picks among whatever there is to pick from. An operation runs through so many waits before it yields. */
export interface Move {
  choice: number;
  waits: number;
}

interface Stage {
  deps: Dependencies;
  clock: TestClock;
  client: Caller;
  staff: Caller;
  invoiceId: string;
}

/** One invoice, the portal's real operations on it, and a gateway whose every call can wait or fail. */
export function simulate({ deps, clock, client, staff, invoiceId }: Stage) {
  const turns = new TurnTaking();
  const ledger = new Ledger(clock);
  const gateway = localProvider(ledger, clock);
  /** What is so, by the gateway's and the people's own accounts. */
  const truth = { givenOut: new Set<LocalSession>(), transferredPence: 0, hasGatewayCheated: false };
  let isDown = false;

  async function overNetwork<Result>(call: () => Promise<Result>): Promise<Result> {
    if ((await turns.pause()) || isDown) throw new Error('The request was lost.');
    const result = await call();
    if (await turns.pause()) throw new Error('The reply was lost.');
    return result;
  }
  const local: PaymentProvider = {
    readWebhook: gateway.readWebhook,
    createSession: (request) => overNetwork(() => gateway.createSession(request)),
    expireSession: (id) => overNetwork(() => gateway.expireSession(id)),
    sessionStatus: (id) => overNetwork(() => gateway.sessionStatus(id)),
    listEvents: (since) => overNetwork(() => gateway.listEvents(since)),
  };
  const payments: PaymentDependencies = { deps, local };
  let sweep = checkoutSweep(payments);
  const { handlers } = invoiceFeature(deps, {
    async closeCheckout(id) {
      await closeCheckout(payments, id);
      await turns.pause();
    },
  });

  /** A refusal is an answer like any other. Anything else that is thrown fails the test. */
  const request = (operation: () => Promise<unknown>) => (move: Move) =>
    turns.start(
      () => operation().catch((error) => (error instanceof ApiError ? null : Promise.reject(error))),
      move.waits,
    );
  const asStaff = (body: object) =>
    ({ caller: staff, params: { invoiceId, paymentId: randomUUID() }, body }) as never;

  function payable(): LocalSession[] {
    const now = clock.now().toISOString();
    return [...truth.givenOut].filter(({ status, request }) => status === 'open' && request.expiresAt > now);
  }

  function transfer(amountPence: number) {
    return request(async () => {
      await handlers.recordBankTransfer(asStaff({ amountPence, reference: '', isOverpayment: false }));
      truth.transferredPence += amountPence;
    });
  }

  const moves = {
    tapPay: request(async () => {
      const url = await startCheckout(payments, client, { invoiceId, returnTo: 'web', origin: deps.url });
      truth.givenOut.add(ledger.find(url.split('/').at(-1) ?? '') as LocalSession);
    }),
    tapCancel: request(() => closeCheckout(payments, invoiceId, client.userId)),
    voidInvoice: request(() => handlers.voidInvoice(asStaff({ reason: 'Sent in error' }))),
    transferPart: transfer(4_000),
    transferAll: transfer(15_000),
    sweep: request(() => sweep.run()),

    cardApproved: () => payable().forEach((session) => void ledger.pay(session)),
    cardDeclined: () => payable().forEach((session) => void ledger.decline(session)),
    minutePasses: () => clock.advance(MINUTE_MS),
    checkoutTimesOut() {
      clock.advance(35 * MINUTE_MS);
      for (const { id } of ledger.contents.sessions) ledger.find(id);
    },
    outageStartsOrEnds() {
      isDown = !isDown;
    },

    /** Any event so far, so some come twice, some out of order and some never. One in four has a new id. */
    async webhook(move: Move) {
      const { events } = ledger.contents;
      const event = events.at(-1 - (move.choice % events.length));
      if (!event) return;
      const id = move.choice % 4 === 3 ? localId('evt') : event.id;
      await request(() => receiveEvent(payments, LOCAL_GATEWAY_ID, { ...event, id }))(move);
    },

    /** The gateway takes money through a session that it said had expired. */
    gatewayCheats() {
      const session = [...truth.givenOut].find(({ status }) => status === 'expired');
      if (!session) return;
      truth.hasGatewayCheated = true;
      session.status = 'open';
      ledger.pay(session);
    },

    waitEnds: ({ choice, waits }: Move) => turns.resume(choice, waits),
    waitFails: ({ choice, waits }: Move) => turns.resume(choice, waits, true),
    serverCrashes() {
      turns.dropAll();
      sweep = checkoutSweep(payments);
    },
  };

  return {
    moves,
    truth,
    payable,
    taken: () => ledger.contents.events.filter((event) => event.kind === 'paid'),
    /** The outage ends and an hour passes. No more webhooks come, so the sweep has to find the rest. */
    async calmDown() {
      isDown = false;
      await turns.finishAll();
      clock.advance(61 * MINUTE_MS);
      await moves.sweep({ choice: 0, waits: Number.POSITIVE_INFINITY });
    },
  };
}

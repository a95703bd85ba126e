import type { Clock } from '../../../core/clock';
import { Ledger, type LocalSession } from '../../../ports/local-gateway/ledger';
import { localProvider, postWebhook, type SignedWebhook } from '../../../ports/local-gateway/provider';
import type { GatewayEvent, PaymentProvider } from '../../../ports/payments';
import { stripeEvent } from '../../../ports/testing/stripe-objects';
import { type Faults, startStripeStandIn } from '../../../ports/testing/stripe-stand-in';
import type { PaymentOptions } from '../gateways';
import { WEBHOOK_PATHS } from '../webhooks';

export type GatewayKind = keyof typeof WEBHOOK_PATHS;

function withFaults(provider: PaymentProvider, ledger: Ledger, faults: Faults): PaymentProvider {
  async function unlessDown<Result>(call: () => Promise<Result>): Promise<Result> {
    if (faults.isDown) throw new Error('The gateway is down.');
    return call();
  }
  return {
    readWebhook: provider.readWebhook,
    expireSession: (sessionId) => unlessDown(() => provider.expireSession(sessionId)),
    sessionStatus: (sessionId) => unlessDown(() => provider.sessionStatus(sessionId)),
    listEvents: (since) => unlessDown(() => provider.listEvents(since)),
    async createSession(request) {
      const created = await unlessDown(() => provider.createSession(request));
      await faults.beforeReply?.(ledger.open(request));
      if (faults.repliesToLose === 0) return created;
      faults.repliesToLose -= 1;
      throw new Error('The reply was lost.');
    },
  };
}

/**
 * The far side of either gateway, with the same controls. Stripe's stand-in listens in both cases, so a test
 * portal can never reach the real Stripe.
 */
export async function startTestGateway(kind: GatewayKind, clock: Clock, portalUrl: () => string) {
  const ledger = new Ledger(clock);
  const faults: Faults = { isDown: false, repliesToLose: 0 };
  const stripe = await startStripeStandIn(ledger, clock, faults);
  const local = localProvider(ledger, clock);
  const deliveries: Promise<unknown>[] = [];

  const options: PaymentOptions = {
    stripeUrl: stripe.url,
    local: kind === 'local' ? withFaults(local, ledger, faults) : undefined,
  };

  const gateway = {
    options,
    ledger,
    faults,
    stripe,
    /** While this is an array, webhooks pile up in it unsent. */
    held: null as GatewayEvent[] | null,

    sign: (event: GatewayEvent): SignedWebhook =>
      kind === 'local' ? local.signWebhook(event) : stripe.sign(stripeEvent(event)),

    /** Resolves to the portal's HTTP status. */
    post: async (webhook: SignedWebhook): Promise<number> =>
      (await postWebhook(portalUrl() + WEBHOOK_PATHS[kind], webhook)).status,

    deliver: (event: GatewayEvent): Promise<number> => gateway.post(gateway.sign(event)),

    /** Resolves once each webhook that was sent by itself has been answered. */
    async delivered(): Promise<void> {
      while (deliveries.length > 0) await deliveries.shift();
    },

    holdWebhooks(): GatewayEvent[] {
      gateway.held ??= [];
      return gateway.held;
    },

    async releaseWebhooks(): Promise<void> {
      const events = gateway.held ?? [];
      gateway.held = null;
      for (const event of events) await gateway.deliver(event);
    },

    sessionAt(checkoutUrl: string): LocalSession {
      const session = ledger.find(checkoutUrl.split('/').at(-1) ?? '');
      if (!session) throw new Error(`There is no checkout at ${checkoutUrl}.`);
      return session;
    },

    /** Pays as the client would, and waits for the webhook unless it is held. */
    async pay(checkoutUrl: string) {
      const money = ledger.pay(gateway.sessionAt(checkoutUrl));
      if (!money) throw new Error('That checkout cannot be paid.');
      await gateway.delivered();
      return money;
    },

    async close(): Promise<void> {
      await gateway.delivered();
      await stripe.close();
    },
  };

  ledger.onChange = (event) => {
    if (!event) return;
    if (gateway.held) gateway.held.push(event);
    // A portal that has stopped simply misses it.
    else deliveries.push(gateway.deliver(event).catch(() => {}));
  };
  return gateway;
}

export type TestGateway = Awaited<ReturnType<typeof startTestGateway>>;

import { LRUCache } from 'lru-cache';
import { onTestFinished } from 'vitest';
import { MINUTE_MS, systemClock } from '../apps/server/src/core/clock';
import { startTestGateway } from '../apps/server/src/features/payments/testing/gateway';
import { ADMIN_EMAIL, STRIPE_KEYS } from '../apps/server/src/testing';
import { apiClient } from '../apps/server/src/testing/api-client';
import type { Site } from './harness';
import { linkTo } from './network-link';

/** A running practice that takes cards through Stripe's stand-in, which outlives any of its servers. */
export async function payingSite(site: Site) {
  const gateway = await startTestGateway('stripe', systemClock, () => practice.server.url);
  onTestFinished(gateway.close);
  const link = await linkTo(gateway.stripe.url);
  site.env.PORTAL_STRIPE_URL = link.url;
  const server = await site.serve();
  // On a busy machine a test can outlast an access token.
  const tokens = new LRUCache<string, string>({
    max: 1000,
    ttl: 10 * MINUTE_MS,
    fetchMethod: async (email) => (await practice.server.signIn(email)).accessToken,
  });
  const as = ({ email }: { email: string }) =>
    apiClient(practice.server.url, async () => ({ authorization: `Bearer ${await tokens.fetch(email)}` }));
  const practice = {
    site,
    gateway,
    /** The portal's way to the gateway. */
    link,
    /** Replace it after a restart. */
    server,
    as,
    get admin() {
      return as({ email: ADMIN_EMAIL });
    },
  };
  // Each test delivers those that it wants to arrive.
  gateway.holdWebhooks();
  await practice.admin.call('connectStripe', { body: STRIPE_KEYS });
  return practice;
}

export type PayingSite = Awaited<ReturnType<typeof payingSite>>;

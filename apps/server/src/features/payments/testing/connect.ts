import { STRIPE_KEYS } from '../../../ports/testing/stripe-stand-in';
import { ADMIN_EMAIL, type TestPortal } from '../../../testing';

/** Connects a firm to Stripe's stand-in, as its admin would. */
export async function connectStandIn(portal: TestPortal, adminEmail = ADMIN_EMAIL): Promise<void> {
  await portal.as(adminEmail).call('connectStripe', { body: STRIPE_KEYS });
  await portal.gateway.delivered();
}

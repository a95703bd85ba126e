import type { paymentRoutes } from '@portal/contract';
import type { Dependencies } from '../../core/dependencies';
import { transact } from '../../core/transaction';
import type { Feature } from '../../http/feature';
import { requireInvoice } from '../invoices';
import { closeCheckout } from './close-checkout';
import { connectStripe, describeGateway, disconnectStripe } from './connect-stripe';
import { describeCheckout } from './describe-checkout';
import { currentGateway, type PaymentDependencies, type PaymentOptions } from './gateways';
import { registerReturnPages } from './return-pages';
import { listMoneyReviews, resolveMoneyReview } from './reviews';
import { startCheckout } from './start-checkout';
import { checkoutSweep } from './sweep';
import { registerWebhook } from './webhooks';

interface PaymentFeature extends Feature<typeof paymentRoutes> {
  /** For before staff change what an invoice is owed. Rejects if the checkout was paid or could not be closed. */
  closeCheckout(invoiceId: string): Promise<void>;
}

export function paymentFeature(deps: Dependencies, options: PaymentOptions = {}): PaymentFeature {
  const payments: PaymentDependencies = { ...options, deps };
  return {
    closeCheckout: (invoiceId) => closeCheckout(payments, invoiceId),
    sweeps: [checkoutSweep(payments)],
    endpoints: (app) => registerWebhook(app, payments),
    pages: (app) => registerReturnPages(app, payments),
    handlers: {
      async getPaymentOptions({ caller }) {
        const gateway = await currentGateway(payments, deps.db, caller.firmId);
        if (!gateway) return { card: null };
        return { card: gateway.isLive ? 'live' : 'test' };
      },

      async startCheckout({ caller, params, body, request }) {
        // With no address set, the portal answers to several names, and a sign-in holds for only one.
        const origin = deps.settings.publicUrl ?? `http://${request.host}`;
        return { url: await startCheckout(payments, caller, { ...params, ...body, origin }) };
      },

      getCheckout: ({ caller, params }) => describeCheckout(deps.db, caller, params.invoiceId),

      async cancelCheckout({ caller, params }) {
        const invoice = await requireInvoice(deps.db, caller, params.invoiceId);
        await closeCheckout(payments, invoice.id, caller.userId);
      },

      getGateway: ({ caller }) => describeGateway(payments, caller.firmId),

      async connectStripe({ caller, body }) {
        await connectStripe(payments, caller, body);
        return describeGateway(payments, caller.firmId);
      },

      disconnectStripe: ({ caller }) => disconnectStripe(payments, caller),

      listMoneyReviews: ({ caller, query }) => listMoneyReviews(deps.db, caller.firmId, query),

      resolveMoneyReview: ({ caller, params, body }) =>
        transact(deps, caller.userId, (tx) => resolveMoneyReview(tx, caller, params.reviewId, body)),
    },
  };
}

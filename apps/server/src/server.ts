import type { Portal } from '@portal/contract';
import { type Background, startBackground } from './background';
import { joinCluster } from './cluster/join';
import { AccessTokens } from './core/access-tokens';
import type { Dependencies } from './core/dependencies';
import { LiveHub } from './core/live';
import { accountFeature } from './features/account/feature';
import { auditLogFeature } from './features/audit-log/feature';
import { backupFeature } from './features/backups/feature';
import { bookingFeature } from './features/bookings/feature';
import { calendarFeedFeature } from './features/calendar-feeds/feature';
import { callFeature } from './features/calls/feature';
import { documentHandlers } from './features/documents/handlers';
import { Thumbnails } from './features/documents/thumbnails';
import { entityHandlers } from './features/entities/handlers';
import { firmFeature } from './features/firm/feature';
import { idCheckFeature } from './features/id-checks/feature';
import { importFeature } from './features/import/feature';
import { inboxFeature } from './features/inbox/feature';
import { invoiceFeature } from './features/invoices/feature';
import { leaverFeature } from './features/leavers/feature';
import { letterFeature } from './features/letters/feature';
import { messageFeature } from './features/messages/feature';
import { notificationFeature } from './features/notifications/feature';
import { obligationHandlers } from './features/obligations/handlers';
import { operationFeature } from './features/operations/feature';
import { paymentFeature } from './features/payments/feature';
import type { PaymentOptions } from './features/payments/gateways';
import { peopleHandlers } from './features/people/handlers';
import { portalHandlers } from './features/portal/handlers';
import { issueSetUpLink } from './features/portal/set-up';
import { registerFeature } from './features/register/feature';
import { requestFeature } from './features/requests/feature';
import { signInHandlers } from './features/sign-in/handlers';
import { Proofs } from './features/sign-in/proofs';
import { sessionReplies } from './features/sign-in/session-replies';
import { taxPaymentFeature } from './features/tax-payments/feature';
import { workListFeature } from './features/work-list/feature';
import { buildApp, listen, type PageOptions } from './http/app';
import type { CompanyRegister } from './ports/company-register';
import type { Pusher } from './ports/push';

export interface ServerOptions extends PageOptions {
  /** What the sign-in screen says about a demo. */
  demo?: Portal['demo'];
  payments?: PaymentOptions;
  /** Without one, no push is sent. */
  pusher?: Pusher;
  /** Stands in for Companies House. */
  companyRegister?: CompanyRegister;
}

/** Closing it leaves the database open, for whoever opened that to close. */
export interface Server extends Background {
  /** What people open: PORTAL_URL, or else `address`. */
  url: string;
  address: string;
  /** Null once there is a firm. */
  setUpLink: string | null;
}

/** Serves the API, the live channel and the web app, and runs the jobs. */
export async function startServer(deps: Dependencies, options: ServerOptions = {}): Promise<Server> {
  deps.cluster = await joinCluster(deps);
  try {
    return await serve(deps, options);
  } catch (error) {
    await deps.cluster.leave();
    throw error;
  }
}

async function serve(deps: Dependencies, options: ServerOptions): Promise<Server> {
  const accessTokens = new AccessTokens(deps.keys.accessTokenKey, deps.clock);
  const live = new LiveHub(deps);
  const replies = sessionReplies(deps, accessTokens);
  const proofs = new Proofs(deps);
  const thumbnails = new Thumbnails(deps);
  const payment = paymentFeature(deps, options.payments);
  const letter = letterFeature(deps);
  const features = {
    letter,
    idCheck: idCheckFeature(deps, thumbnails),
    firm: firmFeature(deps),
    invoice: invoiceFeature(deps, { closeCheckout: payment.closeCheckout }),
    payment,
    booking: bookingFeature(deps),
    call: callFeature(deps),
    account: accountFeature(deps, proofs),
    notification: notificationFeature(deps, options.pusher),
    leaver: leaverFeature(deps, { proofs, signedCopiesOf: letter.signedCopiesOf }),
    auditLog: auditLogFeature(deps),
    calendarFeed: calendarFeedFeature(deps),
    import: importFeature(deps),
    register: registerFeature(deps, options.companyRegister),
    workList: workListFeature(deps),
    taxPayment: taxPaymentFeature(deps),
    request: requestFeature(deps),
    message: messageFeature(deps),
    inbox: inboxFeature(deps),
    backup: backupFeature(deps),
    operation: operationFeature(deps),
  };
  const handlers = {
    ...portalHandlers(deps, { replies, proofs, live, demo: options.demo ?? null }),
    ...signInHandlers(deps, replies, proofs),
    ...peopleHandlers(deps),
    ...entityHandlers(deps),
    ...obligationHandlers(deps),
    ...documentHandlers(deps, { thumbnails, onUpload: () => background.onUpload() }),
    ...features.letter.handlers,
    ...features.idCheck.handlers,
    ...features.firm.handlers,
    ...features.invoice.handlers,
    ...features.payment.handlers,
    ...features.booking.handlers,
    ...features.call.handlers,
    ...features.account.handlers,
    ...features.notification.handlers,
    ...features.leaver.handlers,
    ...features.auditLog.handlers,
    ...features.calendarFeed.handlers,
    ...features.import.handlers,
    ...features.register.handlers,
    ...features.workList.handlers,
    ...features.taxPayment.handlers,
    ...features.request.handlers,
    ...features.message.handlers,
    ...features.inbox.handlers,
    ...features.operation.handlers,
  };

  const app = await buildApp(
    deps,
    { handlers, accessTokens, live, features: Object.values(features) },
    options,
  );
  const address = await listen(app, deps.settings);
  deps.url = deps.settings.publicUrl ?? address;
  const background = startBackground(deps, live, thumbnails, Object.values(features));
  const setUpLink = await issueSetUpLink(deps);
  void background.catchUp();

  return {
    url: deps.url,
    address,
    setUpLink,
    catchUp: background.catchUp,
    async close() {
      await app.close();
      await background.close();
      await deps.cluster.leave();
    },
  };
}

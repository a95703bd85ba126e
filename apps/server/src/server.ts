import type { Portal } from '@portal/contract';
import { AccessTokens } from './core/access-tokens';
import { BackgroundTask } from './core/background';
import { SECOND_MS } from './core/clock';
import type { Dependencies } from './core/dependencies';
import { JobRunner } from './core/jobs';
import { LiveHub, type Notice } from './core/live';
import { mailJob } from './core/mail';
import { deleteOldReplies } from './core/stored-replies';
import { accountFeature } from './features/account/feature';
import { auditLogFeature } from './features/audit-log/feature';
import { backupFeature } from './features/backups/feature';
import { bookingFeature } from './features/bookings/feature';
import { calendarFeedFeature } from './features/calendar-feeds/feature';
import { callFeature } from './features/calls/feature';
import { documentHandlers } from './features/documents/handlers';
import { removeFilesJob, sweepUploads } from './features/documents/remove-document';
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
import { markOverdue } from './features/obligations/mark-overdue';
import { operationFeature } from './features/operations/feature';
import { paymentFeature } from './features/payments/feature';
import type { PaymentOptions } from './features/payments/gateways';
import { peopleHandlers } from './features/people/handlers';
import { portalHandlers } from './features/portal/handlers';
import { issueSetUpLink } from './features/portal/set-up';
import { registerFeature } from './features/register/feature';
import { requestFeature } from './features/requests/feature';
import { signInHandlers } from './features/sign-in/handlers';
import { deleteExpiredLinks } from './features/sign-in/one-time-links';
import { Proofs } from './features/sign-in/proofs';
import { sessionReplies } from './features/sign-in/session-replies';
import { taxPaymentFeature } from './features/tax-payments/feature';
import { workListFeature } from './features/work-list/feature';
import { buildApp, listen, type PageOptions } from './http/app';
import type { Feature } from './http/feature';
import type { Pusher } from './ports/push';

export interface ServerOptions extends PageOptions {
  /** What the sign-in screen says about a demo. */
  demo?: Portal['demo'];
  payments?: PaymentOptions;
  /** Without one, no push is sent. */
  pusher?: Pusher;
}

interface Background {
  /** Resolves once every job, thumbnail, nightly task and live event that is due by the clock has been seen to. */
  catchUp(): Promise<void>;
  close(): Promise<void>;
}

/** Closing it leaves the database open, for whoever opened that to close. */
export interface Server extends Background {
  /** What people open: PORTAL_URL, or else `address`. */
  url: string;
  address: string;
  /** Null once there is a firm. */
  setUpLink: string | null;
}

function startBackground(
  deps: Dependencies,
  live: LiveHub,
  thumbnails: Thumbnails,
  features: readonly Feature<object>[],
): Background & { onUpload(): void } {
  const runner = new JobRunner(
    deps,
    [mailJob, removeFilesJob, ...features.flatMap(({ jobs = [] }) => jobs)],
    [
      markOverdue,
      deleteExpiredLinks,
      deleteOldReplies,
      sweepUploads,
      ...features.flatMap(({ nightly = [] }) => nightly),
    ],
  );
  const notices: Notice[] = [];
  const nightly = new BackgroundTask('The nightly tasks', 5 * SECOND_MS, deps.log, () =>
    runner.runNightlyTasks(),
  );
  const jobs = new BackgroundTask('Running jobs', 2 * SECOND_MS, deps.log, () =>
    runner.runDueJobs({ kind: mailJob.kind, is: '!=' }),
  );
  // By itself, so that a sign-in link never waits while a letter is sealed.
  const mail = new BackgroundTask('Sending mail', 2 * SECOND_MS, deps.log, () =>
    runner.runDueJobs({ kind: mailJob.kind, is: '=' }),
  );
  const relay = new BackgroundTask('Watching commands', 2 * SECOND_MS, deps.log, () =>
    live.relayOutsideWrites(),
  );
  const events = new BackgroundTask('Live events', 30 * SECOND_MS, deps.log, () =>
    live.deliver(notices.splice(0)),
  );
  const drawing = new BackgroundTask('Making thumbnails', 30 * SECOND_MS, deps.log, () =>
    thumbnails.makePending(),
  );
  const pings = new BackgroundTask('Pinging sockets', 30 * SECOND_MS, deps.log, () => live.ping());
  const sweeps = features
    .flatMap(({ sweeps = [] }) => sweeps)
    .map(({ name, everyMs, run }) => new BackgroundTask(name, everyMs, deps.log, run));

  deps.onCommit = (committed) => {
    for (const notice of committed.notices) notices.push(notice);
    if (notices.length > 0) void events.run();
    if (committed.hasJobs) for (const task of [jobs, mail]) void task.run();
  };

  return {
    onUpload: () => void drawing.run(),
    async catchUp() {
      for (const task of [nightly, ...sweeps, relay, events, jobs, mail, drawing, events]) await task.run();
    },
    async close() {
      deps.onCommit = null;
      runner.stop();
      const tasks = [nightly, jobs, mail, relay, events, drawing, pings, ...sweeps];
      await Promise.all([thumbnails.close(), ...tasks.map((task) => task.stop())]);
      for (const feature of features) await feature.close?.();
    },
  };
}

/** Serves the API, the live channel and the web app, and runs the jobs. */
export async function startServer(deps: Dependencies, options: ServerOptions = {}): Promise<Server> {
  const accessTokens = new AccessTokens(deps.keys.accessTokenKey, deps.clock);
  const live = new LiveHub(deps.db, deps.clock);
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
    register: registerFeature(deps),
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
    ...features.backup.handlers,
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
    },
  };
}

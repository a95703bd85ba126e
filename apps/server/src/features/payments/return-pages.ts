import { timingSafeEqual } from 'node:crypto';
import { checkoutResultPath } from '@portal/contract';
import type { FastifyInstance } from 'fastify';
import type { Keys } from '../../core/keys';
import { type PlainPage, sendPlainPage } from '../../http/plain-page';
import { findAttempt } from './attempts';
import { askGateway, cancelAttempt } from './close-checkout';
import type { PaymentDependencies } from './gateways';

/** Under /api, which the web app's service worker leaves alone. */
const RETURN_PATH = '/api/checkout-returns';
/** The `scheme` in the app's configuration. */
const APP_ORIGIN = 'clientportal:/';

const EXITS = ['done', 'cancel'] as const;
type Exit = (typeof EXITS)[number];

function tokenFor(keys: Keys, attemptId: string, exit: Exit): string {
  return keys.hash('checkouts', `${exit} ${attemptId}`);
}

/** The browser that follows it is not signed in, so it carries a token for this one attempt and exit. */
export function returnUrl(keys: Keys, origin: string, attemptId: string, exit: Exit): string {
  return `${origin}${RETURN_PATH}/${attemptId}/${exit}/${tokenFor(keys, attemptId, exit)}`;
}

function isSameToken(given: string, expected: string): boolean {
  const [one, other] = [Buffer.from(given), Buffer.from(expected)];
  return one.length === other.length && timingSafeEqual(one, other);
}

/** Says nothing of the outcome, which only the app is told. */
function backToAppPage(resultPath: string): PlainPage {
  const content = `<div class="card">
    <h1>You can go back to the app</h1>
    <p class="muted">It will show you how your payment stands.</p>
    <a class="button" href="${APP_ORIGIN}${resultPath}">Return to the app</a>
  </div>
  <a href="${resultPath}" class="centred">Or carry on in this browser</a>`;
  return { title: 'Back to the app', content };
}

const BROKEN_LINK_PAGE: PlainPage = {
  title: 'This link is incomplete',
  content: `<div class="card">
    <h1>This link is incomplete</h1>
    <p class="muted">Open the invoice in the portal to see how your payment stands.</p>
    <a class="button" href="/invoices">Go to your invoices</a>
  </div>`,
};

export function registerReturnPages(app: FastifyInstance, payments: PaymentDependencies): void {
  const { db, keys } = payments.deps;
  for (const exit of EXITS) {
    app.get<{ Params: { attemptId: string; token: string } }>(
      `${RETURN_PATH}/:attemptId/${exit}/:token`,
      { exposeHeadRoute: false },
      async ({ params: { attemptId, token } }, reply) => {
        const attempt =
          isSameToken(token, tokenFor(keys, attemptId, exit)) && (await findAttempt(db, attemptId));
        if (!attempt) return sendPlainPage(reply.code(404), BROKEN_LINK_PAGE);

        if (exit === 'cancel') await cancelAttempt(payments, attempt.id, null);
        else await askGateway(payments, attempt, { expire: false, actorId: null });

        const resultPath = checkoutResultPath(attempt.invoiceId);
        if (attempt.returnTo === 'app') return sendPlainPage(reply, backToAppPage(resultPath));
        return reply.header('cache-control', 'no-store').redirect(resultPath, 303);
      },
    );
  }
}

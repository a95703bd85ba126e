import { formatPence, pence } from '@portal/domain';
import type { FastifyInstance } from 'fastify';
import { escapeHtml } from '../../core/mail';
import { type PlainPage, sendPlainPage } from '../../http/plain-page';
import { type Ledger, type LocalSession, localId } from './ledger';
import { LOCAL_CHECKOUT_PATH } from './provider';

/** Chosen from a list, so that nobody can type a real card into it. */
const TEST_CARDS = {
  approved: { number: '4242 4242 4242 4242', says: 'Is approved' },
  declined: { number: '4000 0000 0000 0002', says: 'Is declined' },
  disputed: { number: '4000 0000 0000 0259', says: 'Is approved, then disputed' },
};

const STYLES = `
form { display: grid; gap: 16px; }
nav { display: flex; flex-wrap: wrap; justify-content: space-between; align-items: center; gap: 0 12px; }
.mode { padding: 3px 10px; border-radius: 12px; background: var(--warning-wash); color: var(--warning); font-size: 13px; font-weight: 600; }
h1 { font-size: 16px; }
.amount { font-size: 32px; font-weight: 600; line-height: 1.4; font-variant-numeric: tabular-nums; }
.wallet { background: var(--text); }
.or { display: flex; align-items: center; gap: 12px; font-size: 14px; }
.or::before, .or::after { content: ''; flex: 1; border-top: 1px solid var(--line); }
fieldset { display: grid; gap: 8px; min-width: 0; margin: 0; padding: 0; border: 0; }
legend { padding: 0 0 8px; font-size: 14px; font-weight: 600; }
label { display: flex; align-items: center; gap: 12px; padding: 8px 12px; border: 1px solid var(--line); border-radius: 8px; cursor: pointer; }
label:has(:checked) { border-color: var(--accent); background: var(--wash); }
label b { font-weight: 600; font-variant-numeric: tabular-nums; }
label small { display: block; font-size: 14px; }
input { flex: none; width: 20px; height: 20px; margin: 0; accent-color: var(--accent); }
.declined { padding: 12px; border-radius: 8px; background: var(--bad-wash); color: var(--bad); font-size: 14px; }
.small-print { font-size: 13px; text-align: center; }
`;

function formPage({ request }: LocalSession, wasDeclined: boolean): PlainPage {
  const amount = formatPence(pence(request.amountPence));
  const cards = Object.entries(TEST_CARDS).map(
    ([value, { number, says }], index) => `<label>
      <input type="radio" name="card" value="${value}"${index === 0 ? ' checked' : ''}>
      <span><b>${number}</b> <small class="muted">${says}</small></span>
    </label>`,
  );
  const content = `
    <nav><a href="${escapeHtml(request.cancelUrl)}">Cancel and go back</a><span class="mode">Test gateway</span></nav>
    <header>
      <h1>Pay ${escapeHtml(request.payeeName)}</h1>
      <p class="amount">${amount}</p>
      <p class="muted">Invoice ${escapeHtml(request.invoiceNumber)} for ${escapeHtml(request.payerName)}</p>
    </header>
    <div class="card">
      <form method="post"><button class="button wallet">Pay with the test wallet</button></form>
      <p class="or muted">or by card</p>
      <form method="post">
        <fieldset><legend>Choose a test card</legend>${cards.join('')}</fieldset>
        ${wasDeclined ? '<p class="declined" role="alert">That card was declined. Try another.</p>' : ''}
        <button class="button">Pay ${amount}</button>
      </form>
    </div>
    <p class="small-print muted">This page stands in for a payment gateway. No money moves.</p>`;
  return { title: 'Test checkout', content, styles: STYLES };
}

function closedPage(session: LocalSession | undefined): PlainPage {
  const title = session?.status === 'complete' ? 'This has been paid' : 'This checkout has closed';
  const content = `<div class="card">
    <h1>${title}</h1>
    <p class="muted">Nothing more can be paid on this page.</p>
    <a class="button" href="${escapeHtml(session?.request.successUrl ?? '/')}">Back to the portal</a>
  </div>`;
  return { title, content };
}

/** Needs a scope of its own, since it takes forms. */
export function registerLocalCheckout(app: FastifyInstance, ledger: Ledger): void {
  type Request = { Params: { sessionId: string }; Body: string | undefined };
  const path = `${LOCAL_CHECKOUT_PATH}/:sessionId`;
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, text, done) => done(null, text),
  );

  app.get<Request>(path, ({ params }, reply) => {
    const session = ledger.find(params.sessionId);
    return sendPlainPage(reply, session?.status === 'open' ? formPage(session, false) : closedPage(session));
  });

  app.post<Request>(path, ({ params, body }, reply) => {
    const session = ledger.find(params.sessionId);
    if (session?.status !== 'open') return sendPlainPage(reply, closedPage(session));
    const card = new URLSearchParams(body).get('card');
    if (card === 'declined') {
      ledger.decline(session);
      return sendPlainPage(reply, formPage(session, true));
    }
    const money = ledger.pay(session);
    if (money && card === 'disputed') {
      ledger.record({ kind: 'disputed', disputeId: localId('du'), outcome: 'open', ...money });
    }
    return reply.redirect(session.request.successUrl, 303);
  });
}

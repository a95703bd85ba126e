import type { invoiceRoutes } from '@portal/contract';
import type { CalendarDate } from '@portal/domain';
import { requireEngaged, requireEntity, requireNotErased } from '../../core/access';
import { todayAt } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { fieldError } from '../../core/errors';
import { transact } from '../../core/transaction';
import type { Feature } from '../../http/feature';
import type { Handlers } from '../../http/handler';
import { agedDebt } from './aged-debt';
import { announceOverdue } from './announce-overdue';
import { type CloseCheckout, corrector } from './checkout-guard';
import { issueCreditNote, voidInvoice } from './corrections';
import { exportAgedDebt, exportInvoices } from './exports';
import { invoiceDefaults, issueInvoice } from './issue-invoice';
import { issueDueRepeats } from './issue-repeats';
import { listInvoices } from './list-invoices';
import { nextNumbers, setNextNumbers } from './numbering';
import { creditNotePdf, invoicePdf } from './papers';
import { receiptJob } from './receipt';
import { createRepeatingInvoice, stopRepeatingInvoice, updateRepeatingInvoice } from './repeating';
import { listRepeats, readRepeat, requireRepeat } from './repeating-rows';
import { readInvoice } from './replies';
import { requireInvoice } from './rows';
import { recordBankTransfer, recordRefund, reversePayment } from './transfers';

export function invoiceFeature(
  deps: Dependencies,
  { closeCheckout }: { closeCheckout?: CloseCheckout } = {},
): Feature<typeof invoiceRoutes> {
  const { db } = deps;
  const today = (): CalendarDate => todayAt(deps.clock.now());
  const correct = corrector(deps, closeCheckout);

  const handlers: Handlers<typeof invoiceRoutes> = {
    async listInvoices({ caller, params: { entityId }, query }) {
      await requireEntity(db, caller, entityId);
      return listInvoices(deps, caller, { ...query, entityId });
    },

    listAllInvoices: ({ caller, query }) => listInvoices(deps, caller, query),

    getInvoice: ({ caller, params }) => readInvoice(deps, caller, params.invoiceId, today()),

    getInvoicePdf: async ({ caller, params }) =>
      invoicePdf(deps, await requireInvoice(db, caller, params.invoiceId)),

    getCreditNotePdf: async ({ caller, params }) =>
      creditNotePdf(deps, await requireInvoice(db, caller, params.invoiceId), params.creditNoteId),

    getInvoiceDefaults: async ({ caller, params }) =>
      invoiceDefaults(deps, await requireEntity(db, caller, params.entityId), today()),

    async issueInvoice({ tx, caller, params: { invoiceId }, body: { entityId, ...draft } }) {
      await issueInvoice(
        tx,
        requireNotErased(await requireEntity(tx.db, caller, entityId)),
        invoiceId,
        draft,
      );
      return readInvoice(tx, caller, invoiceId, tx.today);
    },

    voidInvoice: ({ caller, params, body }) =>
      correct(caller, params.invoiceId, (tx, invoice) => voidInvoice(tx, invoice, body.reason)),

    issueCreditNote: ({ caller, params, body }) =>
      correct(caller, params.invoiceId, (tx, invoice) =>
        issueCreditNote(tx, invoice, params.creditNoteId, body),
      ),

    recordBankTransfer: ({ caller, params, body }) =>
      correct(caller, params.invoiceId, (tx, invoice) =>
        recordBankTransfer(tx, invoice, params.paymentId, body),
      ),

    recordRefund: ({ caller, params, body }) =>
      correct(caller, params.invoiceId, (tx, invoice) => recordRefund(tx, invoice, params.paymentId, body)),

    reversePayment: ({ caller, params }) =>
      correct(caller, params.invoiceId, (tx, invoice) => reversePayment(tx, invoice, params.paymentId)),

    async listRepeatingInvoices({ caller, query }) {
      if (query.entityId) await requireEntity(db, caller, query.entityId);
      return listRepeats(deps, caller.firmId, query);
    },

    getRepeatingInvoice: ({ caller, params }) => readRepeat(deps, caller.firmId, params.repeatingInvoiceId),

    async createRepeatingInvoice({
      tx,
      caller,
      params: { repeatingInvoiceId: id },
      body: { entityId, ...draft },
    }) {
      await createRepeatingInvoice(
        tx,
        requireEngaged(await requireEntity(tx.db, caller, entityId)),
        id,
        draft,
      );
      return readRepeat(tx, caller.firmId, id);
    },

    async updateRepeatingInvoice({ tx, caller, params: { repeatingInvoiceId: id }, body }) {
      await updateRepeatingInvoice(tx, await requireRepeat(tx.db, caller.firmId, id), body);
      return readRepeat(tx, caller.firmId, id);
    },

    stopRepeatingInvoice: async ({ tx, caller, params }) =>
      stopRepeatingInvoice(tx, await requireRepeat(tx.db, caller.firmId, params.repeatingInvoiceId)),

    getNextNumbers: ({ caller }) => nextNumbers(db, caller.firmId),

    setNextNumbers: ({ caller, body }) =>
      transact(deps, caller.userId, (tx) => setNextNumbers(tx, caller.firmId, body)),

    getAgedDebt: ({ caller, query }) => agedDebt(db, caller.firmId, today(), query),

    exportAgedDebt: async ({ caller }) => exportAgedDebt(db, caller.firmId, today()),

    async exportInvoices({ caller, query }) {
      if (query.from && query.to && query.to < query.from)
        throw fieldError('to', 'The end cannot be before the start.');
      if (query.entityId) await requireEntity(db, caller, query.entityId);
      return exportInvoices(db, caller.firmId, query, today());
    },
  };
  return { handlers, jobs: [receiptJob], nightly: [issueDueRepeats, announceOverdue] };
}

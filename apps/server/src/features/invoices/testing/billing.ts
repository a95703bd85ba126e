import { randomUUID } from 'node:crypto';
import type { InputOf } from '@portal/contract';
import type { TestPortalOptions } from '../../../testing';
import { openPortal } from '../../../testing/vitest';
import { setFirmDetails } from '../../firm/testing/firm-details';
import { addInvoice, BILLING_ADDRESS, type InvoiceOptions, USUAL_LINES } from './add-invoice';

type Body<Name extends 'issueInvoice' | 'issueCreditNote' | 'recordBankTransfer'> = Partial<
  InputOf<Name>['body']
>;
type Issued = { id: string };

/** A firm that is ready to invoice one client's company, and the requests that tests make most. */
export async function openBilling(options?: TestPortalOptions) {
  const portal = await openPortal(options);
  await setFirmDetails(portal);
  const person = await portal.addClient({ name: 'Jo Sample' });
  const { id: entityId } = await portal.addEntity({ name: 'Łódź Café Ltd', clientIds: [person.id] });
  const draft = { entityId, billingAddress: BILLING_ADDRESS, lines: USUAL_LINES };
  return {
    portal,
    person,
    entityId,
    draft,
    admin: portal.admin,
    client: portal.as(person.email),
    add: (more: Partial<InvoiceOptions> = {}) => addInvoice(portal, { entityId, ...more }),
    issuing: (body: Body<'issueInvoice'> = {}) => ({
      params: { invoiceId: randomUUID() },
      body: { ...draft, ...body },
    }),
  };
}

export function about({ id }: Issued) {
  return { params: { invoiceId: id } };
}

export function voiding(invoice: Issued) {
  return { ...about(invoice), body: { reason: 'Sent in error' } };
}

export function crediting({ id }: Issued, lines?: Body<'issueCreditNote'>['lines']) {
  return {
    params: { invoiceId: id, creditNoteId: randomUUID() },
    body: { reason: 'Agreed discount', lines },
  };
}

export function paying({ id }: Issued, amountPence: number, body: Body<'recordBankTransfer'> = {}) {
  return { params: { invoiceId: id, paymentId: randomUUID() }, body: { amountPence, ...body } };
}

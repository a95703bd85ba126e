import type { InvoiceDetail } from '@portal/contract';
import { formatPence, priceLines } from '@portal/domain';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { randomUuid } from '@/platform/random';
import { useChange } from '@/state/outbox/use-change';
import { type Draft, type InvoiceDefaults, startingDraft } from './draft';
import { InvoiceEditor } from './invoice-editor';
import { WithDefaults } from './with-defaults';

interface NewInvoiceProps {
  entityId: string;
  copyOf?: InvoiceDetail;
  /** The list under which the invoice opens once it is issued. */
  listHref: string;
  onClose(): void;
}

export function NewInvoice({ entityId, copyOf, listHref, onClose }: NewInvoiceProps): ReactNode {
  // One id for every try, so that a lost reply cannot issue it twice.
  const [id] = useState(randomUuid);
  const issue = useChange('issueInvoice');
  const repeat = useChange('createRepeatingInvoice');

  async function send(draft: Draft, changed: Partial<Draft>, defaults: InvoiceDefaults): Promise<void> {
    const total = formatPence(priceLines(draft.lines, defaults.isVatRegistered).totalPence);
    const named = `${defaults.customerName}, ${total}`;
    if (draft.interval !== 'once') {
      const wording = { entityId, label: `Repeating invoice to ${named}`, done: 'Repeating invoice started' };
      await repeat({ params: { repeatingInvoiceId: id }, body: { ...draft, entityId } }, wording);
      return;
    }
    const { billingAddress, lines, note } = draft;
    // Dates left as they were run from the day of issue, which is later for an invoice that waits offline.
    const dueDate = 'dueDate' in changed ? draft.dueDate : undefined;
    const taxPoint = 'taxPoint' in changed ? draft.taxPoint : undefined;
    const issued = await issue(
      { params: { invoiceId: id }, body: { entityId, billingAddress, lines, note, dueDate, taxPoint } },
      { entityId, label: `Invoice to ${named}`, done: 'Invoice issued' },
    );
    if (issued) router.push(`${listHref}/${issued.id}`);
  }

  return (
    <WithDefaults entityId={entityId} title="New invoice" onClose={onClose}>
      {(defaults) => (
        <InvoiceEditor
          title={`New invoice to ${defaults.customerName}`}
          defaults={defaults}
          start={startingDraft(defaults, copyOf)}
          onSend={(draft, changed) => send(draft, changed, defaults)}
          onClose={onClose}
        />
      )}
    </WithDefaults>
  );
}

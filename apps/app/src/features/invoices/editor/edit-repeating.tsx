import type { RepeatingInvoice } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useChange } from '@/state/outbox/use-change';
import { useEditVersion } from '@/ui/form/use-edit-version';
import { Notice } from '@/ui/notice';
import { type Draft, startingDraft } from './draft';
import { InvoiceEditor } from './invoice-editor';
import { WithDefaults } from './with-defaults';

export function EditRepeating({ latest, onClose }: { latest: RepeatingInvoice; onClose(): void }): ReactNode {
  const [opened] = useState(latest);
  const { id, entityId, entityName, interval, billingAddress, nextOn, endsOn, paymentTermsDays } = opened;
  const update = useChange('updateRepeatingInvoice');
  const withVersion = useEditVersion(latest.version);
  const title = `Repeating invoice to ${entityName}`;

  async function send(draft: Draft, changed: Partial<Draft>): Promise<void> {
    if (draft.interval === 'once' || Object.keys(changed).length === 0) return;
    const body = { ...changed, interval: changed.interval && draft.interval };
    await withVersion((version) =>
      update(
        { params: { repeatingInvoiceId: id }, body: { ...body, version } },
        {
          entityId,
          label: `Change the repeating invoice to ${entityName}`,
          done: 'Repeating invoice changed',
        },
      ),
    );
  }

  return (
    <WithDefaults entityId={entityId} title={title} onClose={onClose}>
      {(defaults) => (
        <InvoiceEditor
          title={title}
          defaults={defaults}
          start={{
            ...startingDraft(defaults, opened),
            interval,
            billingAddress,
            nextOn: nextOn ?? defaults.today,
            endsOn,
            paymentTermsDays: String(paymentTermsDays),
          }}
          onSend={send}
          onClose={onClose}
        >
          {latest.problem && (
            <Notice tone="bad" title="The next invoice cannot be issued">
              {latest.problem}
            </Notice>
          )}
        </InvoiceEditor>
      )}
    </WithDefaults>
  );
}

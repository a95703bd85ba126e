import { type Obligation, type TaxPayment, taxAmount } from '@portal/contract';
import { plainPounds } from '@portal/domain';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useChange } from '@/state/outbox/use-change';
import { FormSheet } from '@/ui/form/form-sheet';
import { TextField } from '@/ui/form/text-field';
import { typedPence } from '@/ui/form/typed-numbers';
import { useEditVersion } from '@/ui/form/use-edit-version';
import { useForm } from '@/ui/form/use-form';
import { about } from '../obligations/about';

const typedOrNull = z.string().transform((text) => text.trim() || null);

const schema = z.object({
  amountPence: typedOrNull.pipe(typedPence.transform(Number).nullable()).pipe(taxAmount.shape.amountPence),
  reference: typedOrNull.pipe(taxAmount.shape.reference),
});

function referenceHint({ type }: Obligation, { reference, isUsualReference }: TaxPayment): string {
  if (reference && isUsualReference) return `Leave this empty to use ${reference}.`;
  if (type === 'corporation_tax') return 'The 17 characters on HMRC’s notice. They change with each period.';
  return 'What the client should quote with the payment.';
}

export function AmountForm(props: {
  obligation: Obligation;
  payment: TaxPayment;
  onClose(): void;
}): ReactNode {
  const { obligation, payment, onClose } = props;
  const save = useChange('setTaxAmount');
  const withVersion = useEditVersion(payment.version);
  const form = useForm({
    schema,
    defaults: {
      amountPence: payment.amountPence === null ? '' : plainPounds(payment.amountPence),
      reference: (!payment.isUsualReference && payment.reference) || '',
    },
    async onSubmit(entered) {
      await withVersion((version) =>
        save(
          { params: { obligationId: obligation.id }, body: { ...entered, version } },
          about(obligation, 'Give the amount', 'Saved. The client will be told'),
        ),
      );
      onClose();
    },
  });
  return (
    <FormSheet title="Amount to pay" form={form} submitLabel="Save and tell the client" onClose={onClose}>
      <TextField
        form={form}
        name="amountPence"
        label="Amount (£)"
        kind="decimal"
        hint="Enter 0 if there is nothing to pay."
        autoFocus
      />
      <TextField
        form={form}
        name="reference"
        label="Payment reference"
        kind="reference"
        hint={referenceHint(obligation, payment)}
        isOptional
      />
    </FormSheet>
  );
}

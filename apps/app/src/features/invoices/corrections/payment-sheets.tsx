import { calendarDate, type InvoiceDetail, newBankTransfer, positivePence } from '@portal/contract';
import { formatPence, type Pence, parsePence, pence, plainPounds } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { randomUuid } from '@/platform/random';
import { useWrite } from '@/state/requests';
import { useToast } from '@/state/use-action';
import { CheckField } from '@/ui/form/choice-fields';
import { DateField } from '@/ui/form/date-field';
import { FormSheet } from '@/ui/form/form-sheet';
import { TextField } from '@/ui/form/text-field';
import { typedPence } from '@/ui/form/typed-numbers';
import { useForm } from '@/ui/form/use-form';
import { useWidth } from '@/ui/theme';

const schema = newBankTransfer.extend({
  amountPence: typedPence.transform(Number).pipe(positivePence),
  paidOn: calendarDate,
});

const KINDS = {
  recordBankTransfer: { noun: 'transfer', dateLabel: 'Date received', done: 'Transfer recorded' },
  recordRefund: { noun: 'refund', dateLabel: 'Date sent', done: 'Refund recorded' },
} as const;

interface SheetProps {
  invoice: InvoiceDetail;
  onClose(): void;
}

function MoneySheet(props: SheetProps & { route: keyof typeof KINDS; outstanding: Pence }): ReactNode {
  const { invoice, route, outstanding, onClose } = props;
  const { noun, dateLabel, done } = KINDS[route];
  // One id for every try, so that a lost reply cannot record it twice.
  const [paymentId] = useState(randomUuid);
  const record = useWrite(route);
  const toast = useToast();
  const form = useForm({
    schema,
    defaults: {
      amountPence: plainPounds(outstanding),
      paidOn: invoice.today,
      reference: '',
      isOverpayment: false,
    },
    async onSubmit(body) {
      await record({ params: { invoiceId: invoice.id, paymentId }, body });
      toast(done);
      onClose();
    },
  });
  const amount = parsePence(useWatch({ control: form.control, name: 'amountPence' })).value ?? outstanding;
  const excess = pence(amount - outstanding);
  const hint =
    excess < 0
      ? `${formatPence(pence(-excess))} will still be owed.`
      : `${formatPence(outstanding)} is owed on ${invoice.number}.`;

  return (
    <FormSheet title={`Record a ${noun}`} form={form} submitLabel={`Record ${noun}`} onClose={onClose}>
      <TextField
        form={form}
        name="amountPence"
        label="Amount"
        kind="decimal"
        hint={hint}
        autoFocus={useWidth().isWide}
      />
      {route === 'recordBankTransfer' && excess > 0 && (
        <CheckField
          form={form}
          name="isOverpayment"
          label={`The client overpaid, and is owed ${formatPence(excess)} back`}
        />
      )}
      <DateField form={form} name="paidOn" label={dateLabel} />
      <TextField form={form} name="reference" label="Reference on the statement" isOptional />
    </FormSheet>
  );
}

export function TransferSheet(props: SheetProps): ReactNode {
  return <MoneySheet {...props} route="recordBankTransfer" outstanding={props.invoice.balancePence} />;
}

export function RefundSheet(props: SheetProps): ReactNode {
  return <MoneySheet {...props} route="recordRefund" outstanding={props.invoice.refundDuePence} />;
}

import { type InvoiceDetail, voidingForm } from '@portal/contract';
import { formatPence, voidingProblem } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useWrite } from '@/state/requests';
import { useToast } from '@/state/use-action';
import { Button } from '@/ui/button';
import { FormSheet } from '@/ui/form/form-sheet';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useWidth } from '@/ui/theme';

export function VoidSheet({ invoice, onClose }: { invoice: InvoiceDetail; onClose(): void }): ReactNode {
  const { id: invoiceId, number, totalPence, entityName } = invoice;
  // As it was on opening. If that changes while the reason is being typed, the server says so.
  const [problem] = useState(() => voidingProblem(invoice));
  const voidInvoice = useWrite('voidInvoice');
  const toast = useToast();
  const { isWide } = useWidth();
  const form = useForm({
    schema: voidingForm,
    defaults: { reason: '' },
    async onSubmit(body) {
      await voidInvoice({ params: { invoiceId }, body });
      toast(`${number} is void`);
      onClose();
    },
  });

  if (problem) {
    return (
      <Sheet
        title={`${number} can’t be voided`}
        onClose={onClose}
        footer={<Button label="OK" onPress={onClose} />}
      >
        <Text>{problem}</Text>
      </Sheet>
    );
  }
  return (
    <FormSheet title={`Void ${number}?`} form={form} submitLabel="Void invoice" onClose={onClose}>
      <Text>{`${entityName} will no longer owe this ${formatPence(totalPence)}. The invoice keeps its number, and cannot be brought back.`}</Text>
      <TextField
        form={form}
        name="reason"
        label="Reason"
        hint="The client will see this."
        autoFocus={isWide}
      />
    </FormSheet>
  );
}

import { calendarDate } from '@portal/contract';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { DateField } from '@/ui/form/date-field';
import { FormSheet } from '@/ui/form/form-sheet';
import { useForm } from '@/ui/form/use-form';
import { Text } from '@/ui/text';
import { useDownload } from '../../documents/download';

const schema = z
  .object({ from: calendarDate.nullable(), to: calendarDate.nullable() })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'Choose a date on or after the first.',
  });

export function ExportSheet({
  entityId,
  onClose,
}: {
  entityId: string | undefined;
  onClose(): void;
}): ReactNode {
  const download = useDownload();
  const form = useForm({
    schema,
    defaults: { from: null, to: null },
    async onSubmit({ from, to }) {
      const query = { entityId, from: from ?? undefined, to: to ?? undefined };
      const name = ['Invoices', from && `from ${from}`, to && `to ${to}`].filter(Boolean).join(' ');
      await download({ route: 'exportInvoices', input: { query }, fileName: `${name}.csv` });
      onClose();
    },
  });
  return (
    <FormSheet title="Export invoices" form={form} submitLabel="Download CSV" onClose={onClose}>
      <Text>{`${entityId ? 'This client’s' : 'The firm’s'} invoices and credit notes, for a spreadsheet. Leave the dates blank for all of them.`}</Text>
      <DateField form={form} name="from" label="Issued from" isOptional />
      <DateField form={form} name="to" label="Issued up to" isOptional />
    </FormSheet>
  );
}

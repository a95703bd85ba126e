import { type InvoiceDetail, voidingForm } from '@portal/contract';
import { formatPence, linesLeftToCredit, priceCredit, priceLines } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { randomUuid } from '@/platform/random';
import { useWrite } from '@/state/requests';
import type { ApiError } from '@/state/transport';
import { useToast } from '@/state/use-action';
import { ChoiceField } from '@/ui/form/choice-fields';
import { FormSheet } from '@/ui/form/form-sheet';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Card } from '@/ui/layout';
import { Text } from '@/ui/text';
import { EDITOR_WIDTH, LinesEditor } from '../editor/lines-editor';
import { blankLine, readableLines, typedLines } from '../editor/typed-lines';
import { Totals } from '../priced-lines';

const schema = z.discriminatedUnion('extent', [
  voidingForm.extend({ extent: z.literal('all') }),
  voidingForm.extend({ extent: z.literal('part'), lines: typedLines }),
]);

const EXTENTS = [
  { value: 'all', label: 'All that is left' },
  { value: 'part', label: 'Part of it' },
] as const;

export function CreditNoteSheet(props: { invoice: InvoiceDetail; onClose(): void }): ReactNode {
  const { invoice, onClose } = props;
  // One id for every try, so that a lost reply cannot issue it twice.
  const [creditNoteId] = useState(randomUuid);
  const issue = useWrite('issueCreditNote');
  const toast = useToast();
  const vatRate = invoice.vatBands[0]?.vatRate ?? null;
  const hasVat = vatRate !== null;
  const defaults = { extent: 'all' as const, reason: '', lines: [blankLine(vatRate)] };
  const form = useForm({
    schema,
    defaults,
    async onSubmit(values) {
      const body = { reason: values.reason, lines: values.extent === 'part' ? values.lines : undefined };
      await issue({ params: { invoiceId: invoice.id, creditNoteId }, body }).catch((error: ApiError) => {
        // The lines are not always on show, so what is wrong with them is said by the button.
        throw error.fields?.lines ? new Error(error.fields.lines) : error;
      });
      toast('Credit note issued');
      onClose();
    },
  });
  const [extent, lines] = useWatch({ control: form.control, name: ['extent', 'lines'] });
  const drafts = extent === 'part' ? readableLines(lines) : linesLeftToCredit(invoice);
  const { value: credit, problem } = priceCredit(invoice, drafts);

  return (
    <FormSheet
      title={`Credit ${invoice.number}`}
      form={form}
      submitLabel={credit ? `Credit ${formatPence(credit.totalPence)}` : 'Credit'}
      dialogWidth={EDITOR_WIDTH}
      onClose={onClose}
    >
      <Text size="small" colour="muted">
        A credit note lowers what the client owes. Like an invoice, it cannot be changed once issued.
      </Text>
      <ChoiceField form={form} name="extent" label="How much" options={EXTENTS} />
      {extent === 'part' && (
        <LinesEditor form={form} hasVat={hasVat} onDone={() => form.setFocus('reason')} />
      )}
      <Card padding={16} gap={8}>
        <Totals priced={credit ?? priceLines(drafts, hasVat)} />
        {problem && drafts.length > 0 && (
          <Text size="small" colour="bad">
            {problem}
          </Text>
        )}
      </Card>
      <TextField form={form} name="reason" label="Reason" hint="The client will see this." />
    </FormSheet>
  );
}

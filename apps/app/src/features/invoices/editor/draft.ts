import { calendarDate, invoiceContent, type OutputOf, paymentTermsDays } from '@portal/contract';
import { addDays, type DraftLine, REPEAT_INTERVALS } from '@portal/domain';
import { z } from 'zod';
import { typedWholeNumber } from '@/ui/form/typed-numbers';
import { asTyped, blankLine, typedLines } from './typed-lines';

export type InvoiceDefaults = OutputOf<'getInvoiceDefaults'>;

const content = invoiceContent.extend({ lines: typedLines });
const single = content.extend({ interval: z.literal('once'), dueDate: calendarDate, taxPoint: calendarDate });
const series = content.extend({
  interval: z.enum(REPEAT_INTERVALS),
  nextOn: calendarDate,
  endsOn: calendarDate.nullable(),
  paymentTermsDays: typedWholeNumber.pipe(paymentTermsDays),
});

export const draftSchema = z.discriminatedUnion('interval', [single, series]);

/** An invoice, or a series of them, that has passed the form's checks. */
export type Draft = z.output<typeof draftSchema>;
export type TypedDraft = z.input<typeof draftSchema>;

/** The fields of both kinds, so that changing how it repeats loses nothing. */
export type StartingDraft = TypedDraft &
  Omit<z.input<typeof single>, 'interval'> &
  Omit<z.input<typeof series>, 'interval'>;

export function startingDraft(
  defaults: InvoiceDefaults,
  from?: { lines: readonly DraftLine[]; note: string },
): StartingDraft {
  const { billingAddress, today, paymentTermsDays: days } = defaults;
  return {
    billingAddress,
    lines: from?.lines.map(asTyped) ?? [blankLine(null)],
    note: from?.note ?? '',
    interval: 'once',
    dueDate: addDays(today, days),
    taxPoint: today,
    nextOn: today,
    endsOn: null,
    paymentTermsDays: String(days),
  };
}

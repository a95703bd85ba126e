import {
  formatPence,
  MAX_INVOICE_LINES,
  MAX_PENCE,
  type Pence,
  quantityProblem,
  VAT_RATES,
} from '@portal/domain';
import { z } from 'zod';
import { line } from '../fields';

/** An amount in a reply. */
export const storedPence = z.number().int() as unknown as z.ZodType<Pence, number>;

export function penceFrom(least: number, tooSmall: string): z.ZodType<Pence, number> {
  return z
    .number('Send the amount as a whole number of pence.')
    .int('Send the amount as a whole number of pence.')
    .min(least, tooSmall)
    .max(MAX_PENCE, `Enter ${formatPence(MAX_PENCE)} or less.`) as unknown as z.ZodType<Pence, number>;
}

export const positivePence = penceFrom(1, 'Enter an amount above £0.00.');

const vatRate = z.enum(VAT_RATES, 'Choose a VAT rate.').nullable();

export const draftLine = z.object({
  desc: line('Say what each line is for.', 500),
  quantity: z
    .number('Enter a quantity, such as 1 or 2.5.')
    .superRefine((quantity, context) => {
      const message = quantityProblem(quantity);
      if (message) context.addIssue({ code: 'custom', message });
    })
    .default(1),
  unitPricePence: penceFrom(-MAX_PENCE, 'This discount is too large.').describe(
    'Before VAT. Below zero for a discount',
  ),
  vatRate: vatRate.default(null).describe('20% unless given. Ignored if the firm is not VAT registered'),
});

export const draftLines = z
  .array(draftLine, 'Add at least one line.')
  .min(1, 'Add at least one line.')
  .max(MAX_INVOICE_LINES, `Use ${MAX_INVOICE_LINES} lines or fewer.`);

/** The figures of an invoice or a credit note. Every `vatRate` is null if the firm was not VAT registered. */
export const pricedLines = z.object({
  lines: z.array(
    z.object({
      desc: z.string(),
      quantity: z.number(),
      unitPricePence: storedPence,
      vatRate,
      amountPence: storedPence.describe('Before VAT'),
    }),
  ),
  vatBands: z.array(z.object({ vatRate, netPence: storedPence, vatPence: storedPence })),
  netPence: storedPence,
  vatPence: storedPence,
  totalPence: storedPence,
});

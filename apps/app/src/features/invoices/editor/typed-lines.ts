import { draftLine } from '@portal/contract';
import { type DraftLine, plainPounds, type VatRate } from '@portal/domain';
import { z } from 'zod';
import { typedPence, typedQuantity } from '@/ui/form/typed-numbers';

/** A quantity left blank is 1, so the usual line needs none and another is never typed beside a 1. */
const quantityOrOne = z
  .string()
  .transform((text) => text.trim() || '1')
  .pipe(typedQuantity);
const filledLine = draftLine.extend({ quantity: quantityOrOne, unitPricePence: typedPence });
const figures = filledLine.omit({ desc: true });

/** A line as it stands in the editor, with its numbers still text. */
export type TypedLine = Required<z.input<typeof filledLine>>;

export function blankLine(vatRate: VatRate | null): TypedLine {
  return { desc: '', quantity: '', unitPricePence: '', vatRate: vatRate ?? '20' };
}

export function isBlank({ desc, unitPricePence }: TypedLine): boolean {
  return desc.trim() === '' && unitPricePence.trim() === '';
}

export function asTyped({ desc, quantity, unitPricePence, vatRate }: DraftLine): TypedLine {
  return {
    ...blankLine(vatRate),
    desc,
    quantity: quantity === 1 ? '' : String(quantity),
    unitPricePence: plainPounds(unitPricePence),
  };
}

/** The lines whose figures can be read so far, for running totals. */
export function readableLines(lines: readonly TypedLine[]): DraftLine[] {
  return lines.flatMap((line) => {
    const { data } = figures.safeParse(line);
    return data ? [{ ...data, desc: line.desc }] : [];
  });
}

/** Blank lines are passed over, but keep their places so that each error shows on its own line. */
export const typedLines = z
  .custom<TypedLine[]>()
  .transform((lines) => {
    const hasAny = !lines.every(isBlank);
    return lines.map((line): z.input<typeof filledLine> | null => (hasAny && isBlank(line) ? null : line));
  })
  .pipe(z.array(filledLine.nullable()))
  .transform((lines) => lines.filter((line) => line !== null));

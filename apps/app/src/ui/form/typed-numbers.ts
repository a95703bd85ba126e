import { type Parsed, parsePence, parseQuantity } from '@portal/domain';
import { z } from 'zod';

function typed<Value>(parse: (text: string) => Parsed<Value>): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    const { value, problem } = parse(text);
    if (value !== undefined) return value;
    context.addIssue({ code: 'custom', message: problem });
    return z.NEVER;
  });
}

// A form keeps a number as the text that was typed. Pipe these into the contract's own rules.
export const typedPence = typed(parsePence);
export const typedQuantity = typed(parseQuantity);

/** Anything but digits becomes NaN, for the contract's rule to refuse in its own words. */
export const typedWholeNumber = z
  .string()
  .transform((text) => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN));

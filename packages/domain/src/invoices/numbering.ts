import type { Tidied } from '../identifiers';

/** Where a firm's numbers start, unless it carries on a sequence of its own. */
export const FIRST_NUMBERS = { invoices: 'INV-0001', creditNotes: 'CN-0001' } as const;
export type PaperKind = keyof typeof FIRST_NUMBERS;

/** It is quoted as a bank transfer's reference, which holds no more. */
const MAX_NUMBER_LENGTH = 18;
const MAX_COUNTER_DIGITS = 8;

/** The digits at the end count up. Whatever comes before them stays. */
export function splitPaperNumber(number: string): { prefix: string; digits: string; sequence: number } {
  const prefix = number.replace(/\d+$/, '');
  const digits = number.slice(prefix.length);
  return { prefix, digits, sequence: Number(digits) };
}

/** The number for a place in the sequence, written as `pattern` is. */
export function paperNumber(pattern: string, sequence: number): string {
  const { prefix, digits } = splitPaperNumber(pattern);
  return prefix + String(sequence).padStart(digits.length, '0');
}

export function tidyPaperNumber(text: string): Tidied {
  const value = text
    .normalize('NFKC')
    .trim()
    .replace(/\p{Pd}/gu, '-')
    .toUpperCase();
  if (value.length > MAX_NUMBER_LENGTH) {
    return { problem: `Use ${MAX_NUMBER_LENGTH} characters or fewer, so that it fits a bank reference.` };
  }
  if (!/^[A-Z\d][A-Z\d/-]*$/.test(value)) {
    return { problem: 'Use letters and digits, with hyphens or slashes between them.' };
  }
  const { digits, sequence } = splitPaperNumber(value);
  if (sequence === 0) return { problem: 'End with the number that counts up, as in INV-1042.' };
  if (digits.length > MAX_COUNTER_DIGITS)
    return { problem: `End with ${MAX_COUNTER_DIGITS} digits or fewer.` };
  return { value };
}

export function paperFileName(number: string): `${string}.pdf` {
  return `${number.replaceAll('/', '-')}.pdf`;
}

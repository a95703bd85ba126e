import type { Tidied } from '../identifiers';

function digitsOnly(text: string): string {
  return text.normalize('NFKC').replace(/[\s.\p{Pd}]/gu, '');
}

/** Stored as it is shown: "12-34-56". */
export function tidySortCode(text: string): Tidied {
  const pairs = /^(\d\d)(\d\d)(\d\d)$/.exec(digitsOnly(text));
  return pairs ? { value: pairs.slice(1).join('-') } : { problem: 'A sort code has 6 digits.' };
}

/** A short one is refused, not padded: a dropped digit would send clients' money to someone else. */
export function tidyAccountNumber(text: string): Tidied {
  const value = digitsOnly(text);
  return /^\d{8}$/.test(value)
    ? { value }
    : { problem: 'An account number has 8 digits. Include any zeros at the start.' };
}

declare const unit: unique symbol;

/** A whole number of pence. Make one with `pence` or `parsePence`. */
export type Pence = number & { readonly [unit]: 'pence' };

/** £9,999,999.99: the most that one price, invoice or payment may be. */
export const MAX_PENCE = 999_999_999 as Pence;

export function pence(amount: number): Pence {
  if (!Number.isSafeInteger(amount)) throw new RangeError(`${amount} is not a whole number of pence.`);
  // Adding zero turns -0 into 0.
  return (amount + 0) as Pence;
}

export function sumPence(amounts: readonly Pence[]): Pence {
  return pence(amounts.reduce<number>((sum, amount) => sum + amount, 0));
}

/** So many hundredths of an amount, to the nearest penny. A half goes away from zero. */
export function hundredthsOf(amount: Pence, hundredths: number): Pence {
  const scaled = Math.abs(amount) * hundredths + 50;
  return pence((Math.sign(amount) * (scaled - (scaled % 100))) / 100);
}

/** What was typed as a value, or the reason it cannot be one, in words fit to show. */
export type Parsed<Value> = { value: Value; problem?: undefined } | { value?: undefined; problem: string };

const DECIMAL = /^(\d*|[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d{0,2}(?: \d{3})+)(?:\.(\d*))?$/;

/** Reads "1,234.5" as 123450, digit by digit. `hint` says what to enter instead of something unreadable. */
export function parseHundredths(text: string, hint: string): Parsed<number> {
  if (/^[\d. ]*\d,\d{1,2}$/.test(text)) {
    return {
      problem: 'Use a full stop for decimals, as in 1.50. A comma only marks thousands, as in 1,500.',
    };
  }
  const [, whole = '', fraction = ''] = DECIMAL.exec(text) ?? [];
  if (!whole && !fraction) return { problem: hint };
  if (fraction.length > 2) return { problem: 'Use no more than two decimal places.' };
  return { value: Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0')) };
}

/** Reads pounds as people type or paste them: "£1,234.50", "150", "-£20". */
export function parsePence(text: string): Parsed<Pence> {
  const typed = text.normalize('NFKC').trim();
  const [marks = ''] = /^(?:[-−–] ?(?:£|GBP)?|(?:£|GBP) ?[-−–]?) ?/i.exec(typed) ?? [];
  const digits = typed.slice(marks.length);
  const { value, problem } = parseHundredths(digits, 'Enter an amount in pounds, such as 150 or 1,234.50.');
  if (value === undefined) return { problem };
  if (value > MAX_PENCE) return { problem: `Enter ${formatPence(MAX_PENCE)} or less.` };
  return { value: pence(/[-−–]/.test(marks) ? -value : value) };
}

/** "1234.50", for a form field or a spreadsheet. */
export function plainPounds(amount: Pence): string {
  const digits = String(Math.abs(amount)).padStart(3, '0');
  return `${amount < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** "£1,234.50", or "-£20.00". */
export function formatPence(amount: Pence): string {
  return plainPounds(amount)
    .replace(/\B(?=(?:\d{3})+\.)/g, ',')
    .replace(/\d/, '£$&');
}

/** A reference in its stored form, or the reason it cannot be one, in words fit to show. */
export type Tidied = { value: string; problem?: undefined } | { value?: undefined; problem: string };

/** A spreadsheet may write a reference as the number 5171480.0, whose last zero is not one of its digits. */
function compact(text: string): string {
  return text
    .replace(/\.0+\s*$/, '')
    .replace(/[\s-]/g, '')
    .toUpperCase();
}

function weightedSum(digits: string, weights: readonly number[]): number {
  return weights.reduce((sum, weight, index) => sum + weight * Number(digits[index]), 0);
}

/** Company numbers have no check digit, and some (societies, old Northern Irish) end in letters. */
export function tidyCompanyNumber(text: string): Tidied {
  const typed = compact(text);
  const [, prefix = '', digits] = /^([A-Z]{2})?(\d{1,8})$/.exec(typed) ?? [];
  const value = digits ? prefix + digits.padStart(8 - prefix.length, '0') : typed;
  if (!/^(\d{8}|[A-Z][A-Z0-9]\d[A-Z0-9]{5})$/.test(value) || value === '00000000') {
    return { problem: 'A company number has 8 characters, such as 01234567 or SC123456.' };
  }
  return { value };
}

/** The first digit checks the other nine (hmrc/reference-checker). */
export function tidyUtr(text: string): Tidied {
  // Letters from HMRC may put a three-digit tax office in front, or a K at either end.
  const value = /^(?:\d{3}|K)?(\d{10})K?$/.exec(compact(text).replaceAll('.', ''))?.[1];
  if (!value) return { problem: 'A UTR has 10 digits.' };
  const remainder = weightedSum(value.slice(1), [6, 7, 8, 9, 10, 5, 4, 3, 2]) % 11;
  if ('21987654321'[remainder] !== value[0]) {
    return { problem: 'This is not a valid UTR. Check it for a mistyped digit.' };
  }
  return { value };
}

/** The last two digits check the first seven, by either of HMRC's two schemes (hmrc/reference-checker). */
export function tidyVatNumber(text: string): Tidied {
  const digits = /^(?:GB|XI)?(\d{7,9}|\d{12})$/.exec(compact(text).replaceAll('.', ''))?.[1];
  if (!digits) return { problem: 'A VAT number has 9 digits, with or without GB in front.' };
  const value = digits.padStart(9, '0');
  const sum = weightedSum(value, [8, 7, 6, 5, 4, 3, 2]);
  const check = Number(value.slice(7, 9));
  const isCheckInRange = sum === 0 ? check > 0 : check < 97;
  if (!isCheckInRange || ((sum + check) % 97 !== 0 && (sum + check + 55) % 97 !== 0)) {
    return { problem: 'This is not a valid VAT number. Check it for a mistyped digit.' };
  }
  return { value };
}

/** The fifth character checks the other twelve (hmrc/reference-checker). */
export function tidyAccountsOfficeReference(text: string): Tidied {
  const value = compact(text).replaceAll('/', '');
  // Office 961 never issued a reference that ends in X.
  if (!/^(?!961.*X$)\d{3}P[A-Z]\d{7}[\dX]$/.test(value)) {
    return { problem: 'An Accounts Office reference has 13 characters, such as 123PW12345678.' };
  }
  const worth = (character = ''): number => ({ P: 48, X: 41 })[character] ?? Number(character);
  const weights = [9, 10, 11, 12, 0, 8, 7, 6, 5, 4, 3, 2, 1];
  const sum = weights.reduce((total, weight, index) => total + (weight && weight * worth(value[index])), 0);
  if ('ABCDEFGHXJKLMNYPQRSTZVW'[sum % 23] !== value[4]) {
    return { problem: 'This is not a valid Accounts Office reference. Check it for a mistyped character.' };
  }
  return { value };
}

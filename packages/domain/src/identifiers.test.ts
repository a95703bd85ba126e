import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { tidyCompanyNumber, tidyUtr, tidyVatNumber } from './identifiers';
import { SEEDED } from './testing/arbitraries';

describe('company numbers', () => {
  test.each([
    ['1234567', '01234567'],
    [' 0123 4567 ', '01234567'],
    ['1234567.0', '01234567'],
    ['sc 12345', 'SC012345'],
    ['IP12345R', 'IP12345R'],
    ['R0000123', 'R0000123'],
  ])('"%s" is %s', (typed, value) => expect(tidyCompanyNumber(typed)).toEqual({ value }));

  test.each(['', '0', '123456789', 'SC1234567', '1.23E+07', '12345.67', 'ACME LTD'])(
    '"%s" is refused',
    (typed) => expect(tidyCompanyNumber(typed).problem).toMatch(/8 characters/),
  );

  test('losing the leading zeros loses nothing', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 99_999_999 }), (number) => {
        expect(tidyCompanyNumber(String(number)).value).toBe(String(number).padStart(8, '0'));
      }),
      SEEDED,
    );
  });
});

// The valid references are those of hmrc/reference-checker's ModulusCheckerSpec.
describe('UTRs', () => {
  test.each(['2234567890', '22345 67890', '2234567890k', 'K2234567890', '623 22345 67890'])(
    '"%s" is read',
    (typed) => expect(tidyUtr(typed)).toEqual({ value: '2234567890' }),
  );

  test('a wrong length and a wrong digit get different messages', () => {
    expect(tidyUtr('223456789').problem).toMatch(/10 digits/);
    expect(tidyUtr('2234567891').problem).toMatch(/mistyped/);
  });

  test('any nine digits have exactly one check digit', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^\d{9}$/), (stem) => {
        expect([...'0123456789'].filter((digit) => tidyUtr(digit + stem).value)).toHaveLength(1);
      }),
      SEEDED,
    );
  });
});

describe('VAT numbers', () => {
  test.each([
    ['GB 101 7476 96', '101747696'],
    ['xi101747641', '101747641'],
    ['101747696001', '101747696001'],
  ])('"%s" is %s', (typed, value) => expect(tidyVatNumber(typed)).toEqual({ value }));

  test('a wrong shape and a wrong digit get different messages', () => {
    expect(tidyVatNumber('FR101747696').problem).toMatch(/9 digits/);
    expect(tidyVatNumber('123456789').problem).toMatch(/mistyped/);
    expect(tidyVatNumber('000000000').problem).toMatch(/mistyped/);
  });

  test('any stem has one pair of check digits in each of the two schemes, with or without its leading zero', () => {
    fc.assert(
      fc.property(fc.integer({ min: 100_000, max: 9_999_999 }), (stem) => {
        const typed = Array.from({ length: 100 }, (_, check) => String(stem * 100 + check));
        const valid = typed.map((text) => tidyVatNumber(text).value).filter(Boolean);
        expect(valid.map((value) => value.length)).toEqual([9, 9]);
      }),
      SEEDED,
    );
  });
});

import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { readExtract } from './extract';
import { MAX_FILE_BYTES, MAX_ROWS } from './table';
import { extractText, HEADINGS } from './testing/extracts';

const TODAY = '2020-05-01';
const read = (content) => readExtract(Buffer.from(content), TODAY);
const companies = (content) => read(content).rows.map((row) => row.company);
const only = (cells) => read(extractText([cells])).rows[0];

const CLEAN = extractText([
  { CompanyName: 'CAFÉ O’NEILL, SONS & DAUGHTERS LTD' },
  { CompanyNumber: 'SC999001', IncorporationDate: '03/02/2020', 'Accounts.LastMadeUpDate': '' },
]);
const redate = (write) =>
  CLEAN.replace(/(\d\d)\/(\d\d)\/(\d{4})/g, (_, day, month, year) => write(day, month, year));
const monthName = (month) => 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ')[month - 1];

test('a row becomes a company with its filings and the register’s due dates', () => {
  expect(companies(CLEAN)[0]).toEqual({
    name: 'CAFÉ O’NEILL, SONS & DAUGHTERS LTD',
    companyNumber: '09990001',
    kind: 'limited_company',
    isPublic: false,
    registerStatus: 'Active',
    yearEnd: '2000-03-31',
    incorporatedOn: '2010-03-04',
    lastAccountsTo: '2019-03-31',
    lastConfirmationOn: '2020-03-04',
    dueDates: { annual_accounts: '2020-12-31', confirmation_statement: '2021-03-18' },
  });
});

test.each([
  ['Private Limited Company', 'limited_company', false],
  ['PRI/LTD BY GUAR/NSC (Private, limited by guarantee, no share capital)', 'limited_company', false],
  ['Community Interest Company', 'limited_company', false],
  ['PUBLIC LIMITED COMPANY', 'limited_company', true],
  ['Limited Liability Partnership', 'llp', false],
  ['Limited Partnership', 'partnership', false],
  ['Private Unlimited Company', 'other', false],
])('a %s is a %s', (CompanyCategory, kind, isPublic) => {
  expect(only({ CompanyCategory }).company).toMatchObject({ kind, isPublic });
});

test.each([
  ['Liquidation', 'Liquidation'],
  ['', 'Unknown'],
])('a company whose status is "%s" is kept and flagged', (CompanyStatus, registerStatus) => {
  expect(only({ CompanyStatus })).toMatchObject({
    company: { registerStatus },
    problems: [expect.stringContaining(registerStatus)],
  });
});

describe('a file as people save it reads like a clean one', () => {
  test.each(
    Object.entries({
      semicolons: CLEAN.replace(/,(?! )/g, ';'),
      tabs: CLEAN.replace(/,(?! )/g, '\t'),
      'Windows line ends and a byte-order mark': `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`,
      'Windows-1252': iconv.encode(CLEAN, 'windows-1252'),
      'UTF-16': iconv.encode(CLEAN, 'utf-16'),
      'a title and empty rows': `Our clients, May\n\n${CLEAN.replaceAll('\n', '\n,,,\n')}`,
      'other headings': CLEAN.replace(/.*/, (line) => line.toUpperCase().replace(/\.|(?=NUMBER)/g, ' ')),
      'repeated headings': `${CLEAN}${HEADINGS.join(',')}\n`,
      'lost zeros': CLEAN.replace('09990001', '9990001'),
      'guarded zeros': CLEAN.replace('09990001', "'09990001"),
      NA: CLEAN.replace(',,', ',NA,'),
      'ISO dates': redate((day, month, year) => `${year}-${month}-${day}`),
      'dates with a time': redate((day, month, year) => `${day}/${month}/${year} 00:00:00`),
      'short dates': redate((day, month, year) => `${+day}.${+month}.${year.slice(2)}`),
      'month names': redate((day, month, year) => `${day}-${monthName(month)}-${year.slice(2)}`),
      'month names first': redate((day, month, year) => `"${monthName(month)} ${+day}, ${year}"`),
    }),
  )('%s', (_, content) => {
    expect(content).not.toBe(CLEAN);
    expect(companies(content)).toEqual(companies(CLEAN));
  });

  test('a two-digit year is in the right century', () => {
    const row = only({ CompanyNumber: '00099001', IncorporationDate: '14/03/12' });
    expect(row.company.incorporatedOn).toBe('1912-03-14');
  });
});

describe('month-first dates', () => {
  const american = redate((day, month, year) => `${month}/${day}/${year}`);

  test('are read that way, with a notice, when the file proves it', () => {
    expect(companies(american)).toEqual(companies(CLEAN));
    expect(read(american).notices).toEqual([expect.stringContaining('month first')]);
  });

  test('stop the import when they are mixed with day-first ones', () => {
    expect(() => read(CLEAN + american)).toThrow(/mixes day-first dates \(“31\/03\/2019”, line 2\).*line 5/);
  });

  test('fail only their own row when there is just one', () => {
    const { rows } = read(extractText([{}, { 'Accounts.LastMadeUpDate': '03/31/2019' }]));
    expect(rows.map((row) => row.company !== null)).toEqual([true, false]);
  });

  test('get a notice when nothing rules them out', () => {
    const noProof = CLEAN.replace(/\b(31|18)\//g, '05/');
    expect(read(noProof).notices).toEqual([expect.stringContaining('read day first')]);
  });
});

describe('a bad row is named, and does not block the others', () => {
  test.each([
    ['Accounts.LastMadeUpDate', '31/02/2019'],
    ['Accounts.LastMadeUpDate', '#N/A'],
    ['Accounts.LastMadeUpDate', '43555'],
    ['ConfStmtLastMadeUpDate', '04/03/2029'],
    ['Accounts.NextDueDate', 'soon'],
    ['Accounts.AccountRefDay', '32'],
    ['CompanyNumber', '9.99E+06'],
    ['CompanyName', ''],
  ])('%s of "%s"', (heading, text) => {
    const { rows } = read(
      `Title\n${extractText([{ CompanyName: 'ON TWO\nLINES LTD' }, { [heading]: text }, {}])}`,
    );
    expect(rows.map(({ line, company }) => [line, company !== null])).toEqual([
      [3, true],
      [5, false],
      [6, true],
    ]);
    expect(rows[1].problems).toEqual([
      expect.stringContaining(`${heading} is ${text ? `“${text}”` : 'empty'}`),
    ]);
  });

  test('a row that was cut short', () => {
    const { rows } = read(CLEAN.replace(/,[^,]*$/, ''));
    expect(rows[1]).toMatchObject({ company: null, problems: [expect.stringContaining('10 cells')] });
  });

  test('a repeated company number', () => {
    const same = { CompanyNumber: '09990001', CompanyName: 'ONE LTD' };
    const { rows } = read(extractText([same, same, { CompanyNumber: '9990001', CompanyName: 'TWO LTD' }]));
    expect(rows).toMatchObject([
      { company: { name: 'ONE LTD' } },
      { company: null, isCopy: true, problems: ['This row repeats line 2.'] },
      { company: null, isCopy: false, problems: [expect.stringContaining('also on line 2')] },
    ]);
  });
});

test.each([
  ['is empty', '', /empty/],
  ['is a workbook', 'PK\u0003\u0004\u0014\u0000', /save the sheet as CSV/],
  ['is some other list', 'Name,Email\nJo,jo@example.com\n', /not a Companies House extract/],
  ['has no rows', extractText([]), /no companies/],
  [
    'lacks a filing column',
    CLEAN.replace('ConfStmtLastMadeUpDate', 'Other'),
    /lacks.*ConfStmtLastMadeUpDate/,
  ],
  [
    'has a column twice',
    CLEAN.replace('ConfStmtNextDueDate', 'CompanyStatus'),
    /two columns named CompanyStatus/,
  ],
  ['leaves a quotation open', CLEAN.replace('LTD"', 'LTD'), /Line 2 has a quotation mark/],
  ['has too many rows', CLEAN + 'x\n'.repeat(MAX_ROWS - 1), /over 30,000 rows/],
  ['is too large', Buffer.alloc(MAX_FILE_BYTES + 1), /over 25 MB/],
])('a file that %s is refused with the cause', (_, content, message) => {
  expect(() => read(content)).toThrow(message);
});

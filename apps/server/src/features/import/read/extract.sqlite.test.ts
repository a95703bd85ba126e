import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@portal/domain';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { extractText, HEADINGS } from '../testing/extracts';
import { readList } from '../testing/read-list';

const TODAY = '2020-05-01';
async function read(content) {
  const { rows, notices } = await readList(content, TODAY);
  return { notices, rows: rows.map((row) => ({ ...row, company: row.client?.company ?? null })) };
}
const companies = async (content) => (await read(content)).rows.map((row) => row.company);
const only = async (cells) => (await read(extractText([cells]))).rows[0];

const CLEAN = extractText([
  { CompanyName: 'CAFÉ O’NEILL, SONS & DAUGHTERS LTD' },
  { CompanyNumber: 'SC999001', IncorporationDate: '03/02/2020', 'Accounts.LastMadeUpDate': '' },
]);
const redate = (write) =>
  CLEAN.replace(/(\d\d)\/(\d\d)\/(\d{4})/g, (_, day, month, year) => write(day, month, year));
const monthName = (month) => 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ')[month - 1];

test('a row becomes a company with its filings and the register’s due dates', async () => {
  expect((await companies(CLEAN))[0]).toEqual({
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
])('a %s is a %s', async (CompanyCategory, kind, isPublic) => {
  expect((await only({ CompanyCategory })).company).toMatchObject({ kind, isPublic });
});

test.each([
  ['Liquidation', 'Liquidation'],
  ['', 'Unknown'],
])('a company whose status is "%s" is kept and flagged', async (CompanyStatus, registerStatus) => {
  expect(await only({ CompanyStatus })).toMatchObject({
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
  )('%s', async (_, content) => {
    expect(content).not.toBe(CLEAN);
    expect(await companies(content)).toEqual(await companies(CLEAN));
  });

  test('a two-digit year is in the right century', async () => {
    const row = await only({ CompanyNumber: '00099001', IncorporationDate: '14/03/12' });
    expect(row.company.incorporatedOn).toBe('1912-03-14');
  });
});

describe('month-first dates', () => {
  const american = redate((day, month, year) => `${month}/${day}/${year}`);

  test('are read that way, with a notice, when the file proves it', async () => {
    expect(await companies(american)).toEqual(await companies(CLEAN));
    expect((await read(american)).notices).toEqual([expect.stringContaining('month first')]);
  });

  test('stop the import when they are mixed with day-first ones', async () => {
    await expect(read(CLEAN + american)).rejects.toThrow(
      /mixes day-first dates \(“31\/03\/2019”, line 2\).*line 5/,
    );
  });

  test('fail only their own row when there is just one', async () => {
    const { rows } = await read(extractText([{}, { 'Accounts.LastMadeUpDate': '03/31/2019' }]));
    expect(rows.map((row) => row.company !== null)).toEqual([true, false]);
  });

  test('get a notice when nothing rules them out', async () => {
    const noProof = CLEAN.replace(/\b(31|18)\//g, '05/');
    expect((await read(noProof)).notices).toEqual([expect.stringContaining('read day first')]);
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
  ])('%s of "%s"', async (heading, text) => {
    const { rows } = await read(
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

  test('a row that was cut short', async () => {
    const { rows } = await read(CLEAN.replace(/,[^,]*$/, ''));
    expect(rows[1]).toMatchObject({ company: null, problems: [expect.stringContaining('10 cells')] });
  });

  test('a repeated company number', async () => {
    const same = { CompanyNumber: '09990001', CompanyName: 'ONE LTD' };
    const { rows } = await read(
      extractText([same, same, { CompanyNumber: '9990001', CompanyName: 'TWO LTD' }]),
    );
    expect(rows).toMatchObject([
      { company: { name: 'ONE LTD' } },
      { company: null, isCopy: true, problems: ['This row repeats line 2.'] },
      { company: null, isCopy: false, problems: [expect.stringContaining('also on line 2')] },
    ]);
  });
});

test.each([
  ['is empty', '', /empty/],
  ['is a damaged workbook', 'PK\u0003\u0004\u0014\u0000', /damaged/],
  ['is some other list', 'Item,Price\nTea,2\n', /No column is known to hold the client’s name/],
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
  ['has too many rows', CLEAN + 'x\n'.repeat(MAX_IMPORT_ROWS - 1), /over 30,000 rows/],
  ['is too large', Buffer.alloc(MAX_IMPORT_BYTES + 1), /over 25 MB/],
])('a file that %s is refused with the cause', async (_, content, message) => {
  await expect(read(content)).rejects.toThrow(message);
});

import { MAX_IMPORT_ROWS } from '@portal/domain';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { readList, workbookOf } from '../testing/read-list';

const [UTR, OTHER_UTR, VAT] = ['2234567890', '1097172564', '012345620'];
const JO = { name: 'Jo Example', email: 'jo@example.test' };
const SAM = { name: 'Sam Sample', email: 'sam@example.test' };

const clients = async (content) => (await readList(content)).rows.flatMap((row) => row.client ?? []);
const company = (facts = {}) => ({ name: 'Acme Ltd', kind: 'limited_company', ...facts });

describe('a file maps itself, from', () => {
  test.each(
    Object.entries({
      BrightManager: [
        `Client,Client Type,Internal Reference,Manager,Company Number,Company UTR,Partnership/Trust UTR,Personal UTR Number,VAT Number,PAYE Employers Reference,PAYE Accounts Office Reference,First Name,Last Name,Email,Secondary First Name,Secondary Last Name,Secondary Email,NI Number
Acme Ltd,Private Limited Company,A1,Pat Staff,9990001,${UTR},,${OTHER_UTR},GB${VAT},123/AB456,123PW12345678,Jo,Example,jo@example.test,Sam,Sample,sam@example.test,QQ123456C
Acme Trust,Trust,A1,,,,${OTHER_UTR},,,,,,,,,,,
"Other, Al",Self Assessment,A2,,,,,${OTHER_UTR},,,,Al,Other,al@example.test,,,,`,
        {
          facts: company({
            companyNumber: '09990001',
            utr: UTR,
            vatNumber: VAT,
            accountsOfficeReference: '123PW12345678',
          }),
          usualServices: ['corporation_tax', 'vat', 'payroll'],
          contacts: [{ ...JO, utr: OTHER_UTR }, SAM],
          accountant: { name: 'Pat Staff' },
        },
        { facts: { name: 'Acme Trust', kind: 'other', utr: OTHER_UTR }, contacts: [] },
        { facts: { name: 'Al Other', kind: 'personal', utr: OTHER_UTR }, usualServices: ['self_assessment'] },
      ],
      'Xero contacts': [
        `*ContactName,EmailAddress,FirstName,LastName,POAddressLine1,POCity,POPostalCode,TaxNumber,LegalName,CompanyNumber,Person1FirstName,Person1LastName,Person1Email,Person5FirstName,Person5LastName,Person5Email
Acme Ltd,jo@example.test,Jo,Example,1 Road,Town,AA1 1AA,${VAT},Acme Limited,09990001,,,,Sam,Sample,sam@example.test`,
        { facts: company({ companyNumber: '09990001', vatNumber: VAT, utr: null }), contacts: [JO, SAM] },
      ],
      'Xero Practice Manager': [
        `[Client] Client,[Client] Business Structure,[Client] First Name,[Client] Last Name,[Client] Company Number,[Client] Tax Number,[Client] Email,[Client] Account Manager
Acme Ltd,Company,Jo,Example,09990001,${UTR},jo@example.test,Pat Staff
Acme Ltd,Company,Sam,Sample,09990001,${UTR},sam@example.test,Pat Staff`,
        {
          facts: company({ utr: UTR, vatNumber: null }),
          contacts: [JO, SAM],
          accountant: { name: 'Pat Staff' },
        },
      ],
      Karbon: [
        `Organization Name,Client Identifier,Fiscal Year End Day,Fiscal Year End Month,First Name,Last Name,Entity Type,Client Manager
Acme Ltd,A1,30,June,,,Limited Company,pat@example.test`,
        { facts: company({ yearEnd: '2000-06-30' }), accountant: { email: 'pat@example.test' } },
      ],
      'TaxDome’s accounts': ['Account name,Account type\nAcme,Company', { facts: company({ name: 'Acme' }) }],
      'TaxDome’s contacts': [
        'Contact name,Email,Company name\nJo Example,jo@example.test,Acme Ltd\nSam Sample,sam@example.test,',
        { facts: company(), contacts: [JO] },
        { facts: { name: SAM.name, kind: 'personal' }, contacts: [SAM] },
      ],
      FreeAgent: [
        'First Name,Last Name,Company,E-mail Address,Business Street,Business City,Business Postal Code\nJo,Example,Acme Ltd,jo@example.test,1 Road,Town,AA1 1AA',
        { facts: company(), contacts: [JO] },
      ],
      Senta: [
        'Client Name,First name,Last name,Email,First name,Last name,Email\nAcme Ltd,Jo,Example,jo@example.test,Sam,Sample,sam@example.test',
        { facts: company(), contacts: [JO, SAM] },
      ],
      IRIS: [
        `Client ID,Client Name,Registered Number,UTR,VAT registration number,Accounts office reference\nA1,Acme Ltd,SC999001,123${UTR},${VAT},123PW12345678`,
        {
          facts: company({
            companyNumber: 'SC999001',
            utr: UTR,
            vatNumber: VAT,
            accountsOfficeReference: '123PW12345678',
          }),
        },
      ],
    }),
  )('%s', async (_, [content, ...expected]) => {
    const { rows } = await readList(content);
    expect(rows.flatMap((row) => row.problems)).toEqual([]);
    expect(rows.flatMap((row) => row.client ?? [])).toMatchObject(expected);
  });
});

const TABLE = [
  [
    'Client name',
    'Client type',
    'Company number',
    'VAT number',
    'Year end',
    'Last accounts made up to',
    'Services',
    'VAT quarters',
    'Contact name',
    'Email',
  ],
  [
    'Café O’Neill, Sons Ltd',
    'Limited company',
    '09990001',
    VAT,
    '31/03/2026',
    '31/03/2025',
    'VAT; Corporation tax',
    'Feb/May/Aug/Nov',
    'Zoë Example',
    'zoe@example.test',
  ],
  [
    'Sam Sample',
    'Sole trader',
    '',
    '',
    '05/04/2026',
    '',
    'Self assessment',
    '',
    'Sam Sample',
    'sam@example.test',
  ],
];
const CLEAN = Papa.unparse(TABLE, { newline: '\n' });
const mapCells = (change) => TABLE.map((row, at) => (at === 0 ? row : row.map(change)));

/** As Excel stores them: dates as dates, and references as numbers that have lost their zeros. */
const TYPED = mapCells((cell) => {
  if (/^\d\d\/\d\d\/\d{4}$/.test(cell)) return new Date(`${cell.split('/').reverse().join('-')}T00:00Z`);
  return /^\d+$/.test(cell) ? Number(cell) : cell || null;
});

async function editedWorkbook(edit, sheets = { Clients: TYPED }) {
  const parts = unzipSync(await workbookOf(sheets));
  const sheet = 'xl/worksheets/sheet1.xml';
  return zipSync({ ...parts, [sheet]: strToU8(edit(strFromU8(parts[sheet]))) }, { level: 1 });
}

describe('a list as people save it reads like a clean one', () => {
  test('the clean one', async () => {
    expect(await clients(CLEAN)).toMatchObject([
      {
        facts: {
          vatNumber: VAT,
          yearEnd: '2000-03-31',
          lastAccountsTo: '2025-03-31',
          services: ['corporation_tax', 'vat'],
          vatPeriod: 'stagger_3',
        },
        contacts: [{ name: 'Zoë Example' }],
      },
      {
        facts: { kind: 'sole_trader', yearEnd: '2000-04-05', services: ['self_assessment'] },
        contacts: [SAM],
      },
    ]);
  });

  test.each(
    Object.entries({
      semicolons: () => `sep=;\n${Papa.unparse(TABLE, { delimiter: ';' })}`,
      'Windows-1252': () => iconv.encode(CLEAN, 'windows-1252'),
      'UTF-16 with tabs': () => iconv.encode(Papa.unparse(TABLE, { delimiter: '\t' }), 'utf-16'),
      'a title, empty rows and a total': () =>
        `Client list, May\n\n${CLEAN.replaceAll('\n', '\n,,,\n')}\nTotal,2`,
      'other letter case': () =>
        CLEAN.replace(/^.*|Limited company|Sole trader|Corporation tax|\w+@\S+/g, (text) =>
          text.toUpperCase(),
        ),
      'year ends in words': () => CLEAN.replace('31/03/2026', 'March').replace('05/04/2026', '5th April'),
      'lost zeros': () => CLEAN.replace(/,0(\d{7})/g, ',$1'),
      'references formatted as numbers': () =>
        CLEAN.replace('09990001', '9.990001E+06').replace(VAT, '"12,345,620"'),
      'dates as Excel’s day numbers': () =>
        CLEAN.replace('31/03/2025', '45747').replace('05/04/2026', '46117'),
      'a workbook': () => workbookOf({ Clients: TYPED }),
      'a workbook with a title and another sheet': () =>
        workbookOf({ Notes: [['Ask Pat']], Clients: [['Our clients'], [null], ...TYPED] }),
    }),
  )('%s', async (_, content) => {
    expect(await clients(await content())).toEqual(await clients(CLEAN));
  });
});

describe('what is ambiguous or wrong names its row and cause, and blocks no other', () => {
  test.each([
    ['31/03/2026', 'Mar-26', 'Year end is “Mar-26”'],
    ['31/03/2026', '01/03/2026', 'Year end is “01/03/2026”. That may stand for the whole month.'],
    ['31/03/2026', '31.1', 'Year end is “31.1”'],
    ['31/03/2026', '31/04', 'Year end is “31/04”'],
    ['Feb/May/Aug/Nov', 'Jan/Feb', 'VAT quarters is “Jan/Feb”'],
    ['09990001', '9.99E+06', 'Company number is “9.99E+06”'],
    [',zoe@example.test', ',zoe@example.test,extra', '11 cells'],
  ])('%s typed as %s', async (right, wrong, message) => {
    expect((await readList(CLEAN.replace(right, wrong))).rows).toMatchObject([
      { line: 2, client: null, problems: [expect.stringContaining(message)] },
      { line: 3, client: {}, problems: [] },
    ]);
  });

  test.each(['1st March', '1 March', '01-Mar'])('a year that does end on %s loads', async (text) => {
    const [row] = (await readList(CLEAN.replace('31/03/2026', text))).rows;
    expect(row.client.facts.yearEnd).toBe('2000-03-01');
  });

  test('a mistyped reference or address is left out, and the client still loads', async () => {
    const [row] = (await readList(CLEAN.replace(VAT, '012345625').replace('zoe@', 'zoe at '))).rows;
    expect(row.client).toMatchObject({ facts: { vatNumber: null }, contacts: [] });
    expect(row.problems.join()).toMatch(/Email is “zoe at example.test”.*VAT number is “012345625”/);
  });

  test('a failed formula in a workbook is not read as an empty cell', async () => {
    const file = await editedWorkbook((xml) =>
      xml.replace(/<c [^>]*r="F2".*?<\/c>/, '<c r="F2" t="e"><v>#N/A</v></c>'),
    );
    expect((await readList(file)).rows[0]).toMatchObject({
      client: null,
      problems: [expect.stringContaining('#N/A')],
    });
  });

  test('an individual’s tax is not given to a relative who is their contact', async () => {
    const { rows } = await readList(`Client,Type,UTR,Contact name,Email
John A Smith,Individual,${UTR},Ann Smith,ann@example.test
Mrs A B Smith,Individual,${OTHER_UTR},Ann Smith,ann@example.test`);
    expect(rows).toMatchObject([
      {
        client: { facts: { name: 'John A Smith', kind: 'sole_trader', utr: UTR }, contacts: [] },
        problems: [expect.stringContaining('Ann Smith was not added'), expect.anything()],
      },
      { client: { facts: { name: 'Ann Smith', kind: 'personal', utr: OTHER_UTR } }, problems: [] },
    ]);
  });

  test.each([
    ['Al Pair', 'Al Pair', [], []],
    ['Bo Pair', 'Bo Pair', ['self_assessment'], [expect.stringContaining('Each has a tax return')]],
    ['Bo Pair', '', ['self_assessment'], [expect.stringContaining('Each has a tax return')]],
    ['Pair Plumbing', 'Al Pair', [], [expect.stringContaining('no tax return of its own')]],
  ])(
    'the sole trader %s, with the contact “%s” at an individual’s address',
    async (name, contact, usualServices, problems) => {
      const { rows } = await readList(`Client,Type,Contact name,Email
${name},Sole trader,${contact},pair@example.test
Al Pair,Individual,,pair@example.test`);
      expect(rows[0]).toMatchObject({ client: { usualServices }, problems });
    },
  );

  test('a VAT frequency and a period end are read together', async () => {
    const { rows } = await readList(`Client,VAT Frequency,VAT Period End
A Ltd,Monthly,31/12/2026
B Ltd,Annual,31/12/2026
C Ltd,Quarterly,30/11/2026
D Ltd,Monthly,
E Ltd,Monthly,Mar/Jun/Sep/Dec`);
    expect(rows.map(({ client }) => client?.facts.vatPeriod)).toEqual([
      'monthly',
      'annual',
      'stagger_3',
      'monthly',
      undefined,
    ]);
    expect(rows[4].problems).toEqual([expect.stringMatching(/“Monthly”.*“Mar\/Jun\/Sep\/Dec”/)]);
  });

  test('two people of one name stay apart, and a couple with one address keep their own tax', async () => {
    const list = `Name,Type,Email,UTR
Jo Example,Sole trader,jo@example.test,
Jo Example,Sole trader,other.jo@example.test,
Al Pair,Individual,pair@example.test,${UTR}
Bo Pair,Individual,pair@example.test,${OTHER_UTR}`;
    expect(await clients(list)).toMatchObject([
      { contacts: [{ email: 'jo@example.test' }] },
      { contacts: [{ email: 'other.jo@example.test' }] },
      { facts: { kind: 'personal', utr: UTR } },
      { facts: { kind: 'sole_trader', utr: OTHER_UTR }, contacts: [] },
    ]);
  });
});

describe('a workbook past the limits is refused', () => {
  const huge = () => editedWorkbook((xml) => xml + ' '.repeat(101 * 1024 * 1024));

  test('when it is small and unpacks huge, even if it says that it does not', {
    timeout: 60_000,
  }, async () => {
    const file = Buffer.from(await huge());
    expect(file.length).toBeLessThan(200_000);
    await expect(readList(file)).rejects.toThrow('unpacks to over 100 MB');
    // The unpacked size comes eight bytes before the name in a file's own header.
    file.writeUInt32LE(1000, file.indexOf('xl/worksheets/sheet1.xml') - 8);
    await expect(readList(file)).rejects.toThrow('unpacks to over 100 MB');
  });

  test('with a cell in the far corner, or too many rows', async () => {
    const withRows = (rows) => editedWorkbook((xml) => xml.replace('</sheetData>', `${rows}</sheetData>`));
    const row = (column, at) => `<row r="${at}"><c r="${column}${at}"><v>1</v></c></row>`;
    await expect(readList(await withRows(row('XFD', 1_048_576)))).rejects.toThrow('Cell XFD1048576');
    const many = Array.from({ length: MAX_IMPORT_ROWS + 100 }, (_, at) => row('A', at + 4)).join('');
    await expect(readList(await withRows(many))).rejects.toThrow('over 30,000 rows');
  });
});

test('an address or UTR that follows two people’s names is given to neither', async () => {
  const { rows } = await readList(`Company name,Director,Contact name,Email,Personal UTR
Acme Ltd,Jo Example,Sam Sample,accounts@example.test,2234567890
Beta Ltd,Max Mock,Max Mock,max@example.test,1097172564`);
  expect(rows.map(({ client }) => client.contacts)).toEqual([
    [],
    [{ name: 'Max Mock', email: 'max@example.test', utr: '1097172564' }],
  ]);
  expect(rows[0].problems.filter((text) => text.includes('Jo Example’s or Sam Sample’s'))).toHaveLength(2);
});

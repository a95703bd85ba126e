import Papa from 'papaparse';

const USUAL = {
  CompanyName: 'EXAMPLE LTD',
  CompanyNumber: '',
  CompanyCategory: 'Private Limited Company',
  CompanyStatus: 'Active',
  IncorporationDate: '04/03/2010',
  'Accounts.AccountRefDay': '31',
  'Accounts.AccountRefMonth': '3',
  'Accounts.NextDueDate': '31/12/2020',
  'Accounts.LastMadeUpDate': '31/03/2019',
  ConfStmtNextDueDate: '18/03/2021',
  ConfStmtLastMadeUpDate: '04/03/2020',
};

export const HEADINGS = Object.keys(USUAL);

/** An extract of May 2020, with a row for each set of cells that differ from an up-to-date company's. */
export function extractText(rows: Partial<typeof USUAL>[]): string {
  const data = rows.map((cells, index) =>
    Object.values({ ...USUAL, CompanyNumber: `0${9_990_001 + index}`, ...cells }),
  );
  return `${Papa.unparse([HEADINGS, ...data], { newline: '\n' })}\n`;
}

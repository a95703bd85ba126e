/** The columns of Companies House's company data product that are read. `Returns.*` is stale, so it is not. */
export const COLUMNS = {
  name: 'CompanyName',
  companyNumber: 'CompanyNumber',
  category: 'CompanyCategory',
  status: 'CompanyStatus',
  incorporatedOn: 'IncorporationDate',
  yearEndDay: 'Accounts.AccountRefDay',
  yearEndMonth: 'Accounts.AccountRefMonth',
  lastAccountsTo: 'Accounts.LastMadeUpDate',
  accountsDue: 'Accounts.NextDueDate',
  lastConfirmationOn: 'ConfStmtLastMadeUpDate',
  confirmationDue: 'ConfStmtNextDueDate',
} as const;
export type Column = keyof typeof COLUMNS;

/** The rules can stand in for these. Any other missing column would read as "never filed". */
export const OPTIONAL_COLUMNS: readonly Column[] = ['accountsDue', 'confirmationDue'];

export const DATE_COLUMNS: readonly Column[] = [
  'incorporatedOn',
  'lastAccountsTo',
  'accountsDue',
  'lastConfirmationOn',
  'confirmationDue',
];

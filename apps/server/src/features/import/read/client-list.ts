import { type CalendarDate, formatDate, type ImportField } from '@portal/domain';
import { inSlices } from '../../../core/slices';
import type { Sheet, SheetRow } from '../sheet/sheet-reader';
import { Cells, Layout } from './cells';
import { type ClientRow, readClient } from './client';
import type { Mapping } from './columns';
import { namesAgree } from './names';
import { Repeats } from './repeats';
import { DateOrderFinder, fromDayCount } from './written-dates';

export interface ClientList {
  /** In the order to load them: individuals first, so that each person is named by their own row. */
  rows: ClientRow[];
  /** What the reader should know about the file as a whole. */
  notices: string[];
}

const DATE_FIELDS: readonly ImportField[] = [
  'incorporatedOn',
  'lastAccountsTo',
  'accountsDue',
  'lastConfirmationOn',
  'confirmationDue',
  'yearEnd',
  'vatPeriod',
  'vatYearEnd',
  'tradingSince',
  'pensionDutiesOn',
  'lastReenrolmentOn',
];

const ORDER_NOTICES = {
  'day first': [],
  'month first': ['The dates in this file are written month first, and were read that way.'],
  unproved: [
    'No date in this file shows whether the day or the month comes first. They were read day first.',
  ],
};

const USUAL_SERVICES =
  'The file has no Services column, so new clients get the usual ones: corporation tax or self assessment by their type, and VAT and payroll where a row shows them.';

/** What a report prints under its last row. */
const FOOTER =
  /^((grand |sub)?totals?( (clients|rows|records))?[:\s\d,]*$|[\d,]+ (rows|records|clients|contacts)\b|(report )?(generated|exported|printed|downloaded)( (on|by|at|from)\b|:| \d)|(source|notes?):|end of (report|list|file)|page \d+ of )/i;

async function eachInTurn<Item>(items: readonly Item[], visit: (item: Item) => void): Promise<void> {
  for await (const some of inSlices(items)) for (const item of some) visit(item);
}

function isFooter({ cells }: SheetRow): boolean {
  const [first = '', ...others] = cells.filter(Boolean);
  return FOOTER.test(first) && others.every((cell) => /^[\d,. ]+$/.test(cell));
}

/** A lost or extra cell moves every later one into the wrong column. */
function widthProblem({ cells }: SheetRow, headings: readonly string[], isRagged: boolean): string | null {
  const width = headings.findLastIndex(Boolean) + 1;
  if ((isRagged || cells.length >= width) && !cells.slice(headings.length).some(Boolean)) return null;
  return `The row has ${cells.length} ${cells.length === 1 ? 'cell' : 'cells'}, but there are ${width} headings.`;
}

/** Someone listed both as a sole trader and as an individual files one tax return. A couple with one address file two. */
function giveOneReturnEach(rows: readonly ClientRow[]): void {
  const owners = new Map(
    rows.flatMap(({ client }) =>
      client?.facts.kind === 'personal' ? [[client.contacts[0]?.email, client.facts.name] as const] : [],
    ),
  );
  for (const { client, problems } of rows) {
    if (client?.facts.kind !== 'sole_trader' || !client.usualServices.includes('self_assessment')) continue;
    const [main] = client.contacts;
    const owner = main && owners.get(main.email);
    if (!main || !owner || client.facts.services.includes('self_assessment')) continue;
    if (!namesAgree(owner, main.name)) {
      problems.push(
        `${owner} has the same e-mail address. Each has a tax return, so switch one off if they are the same person.`,
      );
      continue;
    }
    client.usualServices = client.usualServices.filter((service) => service !== 'self_assessment');
    if (!namesAgree(owner, client.facts.name))
      problems.push(`It is taken for the business of ${owner}, so has no tax return of its own.`);
  }
}

/** The mapping must have passed `mappingProblem`. */
export async function readClientList(
  sheet: Sheet,
  mapping: Mapping,
  today: CalendarDate,
): Promise<ClientList> {
  const layout = new Layout(sheet.headings, mapping);
  const body = sheet.rows.slice(0, sheet.rows.findLastIndex((row) => !isFooter(row)) + 1);
  const dateColumns = DATE_FIELDS.flatMap((field) => layout.columns.get(field) ?? []);
  const finder = new DateOrderFinder();
  let dayCountNotice: string | undefined;
  await eachInTurn(body, ({ line, cells }) => {
    for (const at of dateColumns) {
      const text = cells[at]?.normalize('NFKC');
      if (!text) continue;
      finder.add({ line, text });
      const date = !layout.isExtract && fromDayCount(text);
      if (!date) continue;
      cells[at] = date;
      dayCountNotice ??= `Some dates are Excel’s day numbers. On line ${line}, ${text} was read as ${formatDate(date)}.`;
    }
  });
  const order = finder.result();

  // Some programs, and people typing, leave off the empty cells at the end of every row.
  const isRagged = !layout.isExtract && body.every(({ cells }) => cells.at(-1) !== '');
  const repeats = new Repeats();
  const rows: ClientRow[] = [];
  await eachInTurn(body, (source) => {
    const row = readClient(
      source.line,
      new Cells(layout, source.cells, order === 'unproved' ? 'day first' : order, today),
    );
    const problem = widthProblem(source, sheet.headings, isRagged);
    rows.push(repeats.add(problem ? { ...row, client: null, problems: [problem] } : row));
  });
  repeats.markNamesakesOfIndividuals(rows);
  giveOneReturnEach(rows);

  const footer = sheet.rows[body.length];
  const isPersonal = (row: ClientRow): boolean => row.label.kind === 'personal';
  return {
    rows: [...rows.filter(isPersonal), ...rows.filter((row) => !isPersonal(row))],
    notices: [
      ...sheet.notices,
      ...ORDER_NOTICES[order],
      ...(dayCountNotice ? [dayCountNotice] : []),
      ...(footer ? [`From line ${footer.line} on is a footer, which was not read.`] : []),
      ...(rows.some(({ client }) => client?.usualServices.length) ? [USUAL_SERVICES] : []),
    ],
  };
}

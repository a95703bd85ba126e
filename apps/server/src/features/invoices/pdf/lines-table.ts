import { formatPence, type InvoiceLine, VAT_RATE_LABELS, type VatBand } from '@portal/domain';
import { drawText, lineHeight, PDF_COLOURS, wrapText } from '../../../core/pdf';
import type { Labelled, Paper } from './paper';
import { BODY, LABEL, MUTED, PAGE, type Sheet } from './sheet';

interface Column {
  heading: string;
  width: number;
  textOf(line: InvoiceLine): string;
}

const ROW_PADDING = 5;
const TOTALS_LEFT = 300;
const TOTAL_ROW_HEIGHT = 18;
const GRAND_ROW_HEIGHT = 28;
const VALUE_WIDTH = 100;

function figureColumns(hasVat: boolean): Column[] {
  const vat: Column = {
    heading: 'VAT',
    width: 66,
    textOf: (line) => (line.vatRate ? VAT_RATE_LABELS[line.vatRate] : ''),
  };
  return [
    { heading: 'Quantity', width: 52, textOf: (line) => String(line.quantity) },
    { heading: 'Unit price', width: 78, textOf: (line) => formatPence(line.unitPricePence) },
    ...(hasVat ? [vat] : []),
    { heading: hasVat ? 'Net amount' : 'Amount', width: 78, textOf: (line) => formatPence(line.amountPence) },
  ];
}

function bandRow({ vatRate, netPence, vatPence }: VatBand): Labelled[] {
  if (!vatRate) return [];
  const net = formatPence(netPence);
  if (vatRate === 'exempt') return [[`Exempt from VAT: ${net}`, formatPence(vatPence)]];
  if (vatRate === 'outside') return [[`Outside VAT: ${net}`, formatPence(vatPence)]];
  return [[`VAT at ${VAT_RATE_LABELS[vatRate]} on ${net}`, formatPence(vatPence)]];
}

function totalRows(paper: Paper): { row: Labelled; isGrand: boolean }[] {
  const before: Labelled[] = [];
  if (paper.supplier.vatNumber)
    before.push(['Total before VAT', formatPence(paper.netPence)], ...paper.vatBands.flatMap(bandRow));
  if (paper.vatBands.length > 1) before.push(['Total VAT', formatPence(paper.vatPence)]);
  return [
    ...before.map((row) => ({ row, isGrand: false })),
    { row: [paper.totalLabel, formatPence(paper.totalPence)], isGrand: true },
    ...paper.afterTotal.map((row) => ({ row, isGrand: row === paper.afterTotal.at(-1) })),
  ];
}

function drawTotals(sheet: Sheet, rows: ReturnType<typeof totalRows>): void {
  for (const [index, { row, isGrand }] of rows.entries()) {
    const grand = { size: 11.5, weight: 'strong' } as const;
    if (isGrand && index > 0) sheet.rule(TOTALS_LEFT);
    const y = sheet.y + (isGrand ? 6 : 0);
    const labelWidth = PAGE.right - TOTALS_LEFT - VALUE_WIDTH + 25;
    drawText(sheet.pdf, row[0], { x: TOTALS_LEFT, y, width: labelWidth, ...(isGrand ? grand : MUTED) });
    const box = { x: PAGE.right - VALUE_WIDTH, y, width: VALUE_WIDTH, align: 'right' } as const;
    drawText(sheet.pdf, row[1], { ...box, ...(isGrand ? grand : BODY) });
    sheet.y += isGrand ? GRAND_ROW_HEIGHT : TOTAL_ROW_HEIGHT;
  }
}

/** The headings repeat on each page, and the totals never start a page without the last line above them. */
export function drawLines(sheet: Sheet, paper: Paper): void {
  const { pdf } = sheet;
  const columns = figureColumns(paper.supplier.vatNumber !== null);
  const figuresLeft = PAGE.right - columns.reduce((sum, column) => sum + column.width, 0);
  const descBox = { x: PAGE.left, width: figuresLeft - PAGE.left - 4 };
  const totals = totalRows(paper);
  const totalsHeight = totals.reduce(
    (sum, { isGrand }) => sum + (isGrand ? GRAND_ROW_HEIGHT : TOTAL_ROW_HEIGHT),
    10,
  );

  function drawRow(
    desc: string,
    textOf: (column: Column) => string,
    style: typeof BODY | typeof LABEL,
  ): void {
    const y = sheet.y + ROW_PADDING;
    sheet.y = drawText(pdf, desc, { ...descBox, y, ...style }) + ROW_PADDING;
    let x = figuresLeft;
    for (const column of columns) {
      drawText(pdf, textOf(column), { x, y, width: column.width, align: 'right', ...style });
      x += column.width;
    }
    sheet.rule(PAGE.left, style === LABEL ? PDF_COLOURS.text : PDF_COLOURS.hairline);
  }
  const drawHeadings = (): void => drawRow('Description', (column) => column.heading, LABEL);

  for (const [index, line] of paper.lines.entries()) {
    const desc = wrapText(pdf, line.desc, { ...descBox, ...BODY });
    const height = desc.length * lineHeight(BODY) + 2 * ROW_PADDING;
    const above = index === 0 ? lineHeight(LABEL) + 2 * ROW_PADDING : 0;
    const below = index === paper.lines.length - 1 ? totalsHeight : 0;
    if (sheet.makeRoom(above + height + below) || index === 0) drawHeadings();
    drawRow(desc.join('\n'), (column) => column.textOf(line), BODY);
  }
  sheet.y += 10;
  drawTotals(sheet, totals);
}

import { formatVatNumber } from '@portal/domain';
import {
  drawText,
  finishPdf,
  heightOfText,
  lineHeight,
  PDF_COLOURS,
  type Pdf,
  startPdf,
  wrapText,
} from '../../../core/pdf';
import { drawLines } from './lines-table';
import type { Labelled, Paper } from './paper';
import { BODY, LABEL, MUTED, PAGE, Sheet } from './sheet';

const LOGO_FRAME: [number, number] = [170, 48];
const PARTY_WIDTH = 165;
const FACTS_LEFT = 410;
const FOOTER_BOX = { x: PAGE.left, width: 395, size: 7.5, colour: PDF_COLOURS.muted };
const FOOT = PAGE.height - 36;
/** Account name, sort code, account number and a reference of 18 characters. */
const HOW_TO_PAY_WIDTHS = [168, 68, 80, 155];
const TONES = { plain: PDF_COLOURS.text, done: '#1B6B47', void: '#B3261E' };

function drawMasthead(sheet: Sheet, { logo, supplier, title, number }: Paper): void {
  const { pdf, y } = sheet;
  const right = { x: PAGE.right - 200, width: 200, align: 'right' } as const;
  const belowTitle = drawText(pdf, title, {
    ...right,
    y: y - 4,
    size: 22,
    weight: 'strong',
    colour: PDF_COLOURS.accent,
  });
  sheet.y = drawText(pdf, number, { ...right, y: belowTitle, size: 11, colour: PDF_COLOURS.muted });
  if (logo) pdf.image(logo, PAGE.left, y, { fit: LOGO_FRAME });
  else
    sheet.y = Math.max(
      sheet.y,
      drawText(pdf, supplier.name, { x: PAGE.left, y, width: 280, size: 15, weight: 'strong' }),
    );
  sheet.y += 32;
}

function drawParty(pdf: Pdf, x: number, y: number, label: string, name: string, rest: string): number {
  const box = { x, width: PARTY_WIDTH };
  const belowLabel = drawText(pdf, label, { ...box, y, ...LABEL }) + 3;
  const belowName = drawText(pdf, name, { ...box, y: belowLabel, size: 10.5, weight: 'strong' });
  return drawText(pdf, rest, { ...box, y: belowName + 1, ...BODY });
}

function drawParties(sheet: Sheet, { supplier, customer, facts }: Paper): void {
  const { pdf, y } = sheet;
  const vatLine = supplier.vatNumber ? `\nVAT number ${formatVatNumber(supplier.vatNumber)}` : '';
  const belowCustomer = drawParty(pdf, PAGE.left, y, 'To', customer.name, customer.address);
  const belowSupplier = drawParty(pdf, PAGE.left + 180, y, 'From', supplier.name, supplier.address + vatLine);
  let factY = y + lineHeight(LABEL) + 4;
  for (const [label, value] of facts) {
    const box = { x: FACTS_LEFT, y: factY, width: PAGE.right - FACTS_LEFT };
    drawText(pdf, label, { ...box, ...MUTED });
    factY = drawText(pdf, value, { ...box, align: 'right', ...BODY }) + 2;
  }
  sheet.y = Math.max(belowCustomer, belowSupplier, factY) + 26;
}

function drawNote(sheet: Sheet, [label, text]: Labelled): void {
  const box = { x: PAGE.left, width: PAGE.width };
  sheet.y += 14;
  sheet.makeRoom(3 * lineHeight(BODY));
  sheet.y = drawText(sheet.pdf, label, { ...box, y: sheet.y, ...LABEL }) + 2;
  for (const line of wrapText(sheet.pdf, text, { ...box, ...BODY })) {
    sheet.makeRoom(lineHeight(BODY));
    sheet.y = drawText(sheet.pdf, line, { ...box, y: sheet.y, ...BODY });
  }
}

function drawHowToPay(sheet: Sheet, details: readonly Labelled[]): void {
  const { pdf } = sheet;
  const padding = 16;
  const value = { size: 10.5, weight: 'strong' } as const;
  const boxes = details.map((detail, index) => ({
    detail,
    x: PAGE.left + padding + HOW_TO_PAY_WIDTHS.slice(0, index).reduce((sum, width) => sum + width, 0),
    width: (HOW_TO_PAY_WIDTHS[index] ?? 0) - 8,
  }));
  const valueHeight = Math.max(
    ...boxes.map(({ detail, width }) => heightOfText(pdf, detail[1], { width, ...value })),
  );
  const height = 2 * padding + 22 + lineHeight(LABEL) + valueHeight;
  sheet.y += 18;
  sheet.makeRoom(height);
  pdf.roundedRect(PAGE.left, sheet.y, PAGE.width, height, 8).fill(PDF_COLOURS.wash);
  const y = sheet.y + padding;
  drawText(pdf, 'Pay by bank transfer', {
    x: PAGE.left + padding,
    y,
    width: 300,
    ...value,
    colour: PDF_COLOURS.accent,
  });
  for (const { detail, ...box } of boxes) {
    const belowLabel = drawText(pdf, detail[0], { ...box, y: y + 22, ...LABEL });
    drawText(pdf, detail[1], { ...box, y: belowLabel, ...value });
  }
  sheet.y += height;
}

function drawFooters(pdf: Pdf, footer: string, number: string, top: number): void {
  const { count } = pdf.bufferedPageRange();
  for (let page = 0; page < count; page += 1) {
    pdf.switchToPage(page);
    drawText(pdf, footer, { ...FOOTER_BOX, y: top });
    const place = `${number} · Page ${page + 1} of ${count}`;
    drawText(pdf, place, {
      ...FOOTER_BOX,
      width: PAGE.width,
      y: FOOT - lineHeight(FOOTER_BOX),
      align: 'right',
    });
  }
}

export function drawPaper(paper: Paper): Promise<Buffer> {
  const { title, number, supplier, createdAt, headline } = paper;
  const pdf = startPdf({ title: `${title} ${number}`, author: supplier.name, createdAt });
  const footer = paper.footer.replace(/\s*[\r\n]\s*/g, ' · ');
  const footerTop = FOOT - heightOfText(pdf, footer, FOOTER_BOX);
  const sheet = new Sheet(pdf, footerTop - 18);

  drawMasthead(sheet, paper);
  drawParties(sheet, paper);
  const style = { size: 15, weight: 'strong', colour: TONES[headline.tone] } as const;
  sheet.y = drawText(pdf, headline.text, { x: PAGE.left, y: sheet.y, width: PAGE.width, ...style }) + 14;
  drawLines(sheet, paper);
  if (paper.howToPay.length > 0) drawHowToPay(sheet, paper.howToPay);
  for (const note of paper.notes) drawNote(sheet, note);
  drawFooters(pdf, footer, number, footerTop);
  return finishPdf(pdf);
}

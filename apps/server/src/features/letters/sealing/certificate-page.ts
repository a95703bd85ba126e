import { createHash } from 'node:crypto';
import {
  formatDate,
  LONDON,
  SIGNATURE_BOX,
  SIGNER_STATE_NAMES,
  signaturePath,
  wallClock,
} from '@portal/domain';
import {
  drawText,
  finishPdf,
  heightOfText,
  PDF_COLOURS,
  type Pdf,
  startPdf,
  type TextBox,
  widthOfLine,
  wrapText,
} from '../../../core/pdf';
import type { CertificateFacts, Signing } from './certificate-facts';
import type { FirmCertificate } from './firm-certificate';

export const PAGE = { left: 56, width: 483, top: 56, bottom: 776, footer: 796 };
const PAD = { width: 168, height: 64 };
const LABEL_WIDTH = 72;
const GAP = 16;
const ROW_GAP = 3;

const LABEL = { size: 8.5, colour: PDF_COLOURS.muted };
const VALUE = { size: 8.5 };
const NAME = { size: 12, weight: 'strong' } as const;

const HOW_TO_CHECK =
  'compare this file with the copy in the firm’s portal. The document is attached exactly as it was sent, and has the SHA-256 given at the top.';

const METHODS = {
  drawn: 'Drawn signature, while signed in to the portal',
  typed: 'Typed signature, while signed in to the portal',
  paper: 'On paper',
};

export type Fact = [label: string, value: string];
type Column = { x: number; width: number };

const londonSeconds = new Intl.DateTimeFormat('en-GB', { timeZone: LONDON, timeStyle: 'long' });

/** "15 Jan 2027, 10:00:00 GMT". The zone's name tells apart the hour that autumn repeats. */
export function formatInstant(instant: Date | string): string {
  const time = new Date(instant);
  return `${formatDate(wallClock(time, LONDON).date)}, ${londonSeconds.format(time)}`;
}

function valueBox({ x, width }: Column, y: number): TextBox {
  return { ...VALUE, x: x + LABEL_WIDTH, y, width: width - LABEL_WIDTH };
}

function heightOfFacts(pdf: Pdf, facts: Fact[], column: Column): number {
  return facts.reduce(
    (total, [, value]) => total + heightOfText(pdf, value, valueBox(column, 0)) + ROW_GAP,
    0,
  );
}

export function drawFacts(pdf: Pdf, facts: Fact[], column: Column, top: number): number {
  return facts.reduce((y, [label, value]) => {
    drawText(pdf, label, { ...LABEL, x: column.x, y, width: LABEL_WIDTH });
    return drawText(pdf, value, valueBox(column, y)) + ROW_GAP;
  }, top);
}

export function drawRule(pdf: Pdf, y: number): void {
  pdf.rect(PAGE.left, y, PAGE.width, 0.5).fill(PDF_COLOURS.hairline);
}

/** Where a block of this height starts: here, or at the top of a new page. */
export function roomFor(pdf: Pdf, height: number, y: number): number {
  if (y + height <= PAGE.bottom) return y;
  pdf.addPage();
  return PAGE.top;
}

export function drawTitle(pdf: Pdf, firmName: string, heading: string, subject: string): number {
  const full = { x: PAGE.left, width: PAGE.width };
  pdf.rect(0, 0, pdf.page.width, 8).fill(PDF_COLOURS.accent);
  let y = drawText(pdf, firmName, {
    ...full,
    y: PAGE.top,
    size: 11,
    weight: 'strong',
    colour: PDF_COLOURS.accent,
  });
  y = drawText(pdf, heading, { ...full, y, size: 24, weight: 'strong' });
  return drawText(pdf, subject, { ...full, y: y + GAP, ...NAME });
}

function drawHeading(pdf: Pdf, facts: CertificateFacts, firmName: string): number {
  const { letter, entityName, sentByName } = facts;
  const full = { x: PAGE.left, width: PAGE.width };
  const heading = letter.kind === 'approval' ? 'Certificate of approval' : 'Certificate of signing';
  const y = drawTitle(pdf, firmName, heading, letter.title);
  const pages =
    letter.pageCount === 1 ? 'The page before this one' : `The ${letter.pageCount} pages before this one`;
  const about: Fact[] = [
    ['For', entityName],
    ['Document', `${pages}, version ${letter.version}`],
    ['Sent', `${formatInstant(letter.sentAt)}, by ${sentByName}`],
    ['SHA-256', letter.docHash ?? ''],
  ];
  return drawFacts(pdf, about, full, y + 6) + GAP;
}

/** A typed name shrinks to fit the pad. */
function drawTyped(pdf: Pdf, text: string, top: number, largest: number, colour: string): void {
  const box = { x: PAGE.left + 8, width: PAD.width - 16, align: 'center', colour } as const;
  const fits = (size: number): boolean =>
    heightOfText(pdf, text, { ...box, size }) <= PAD.height - 12 &&
    wrapText(pdf, text, { ...box, size }).every((line) => widthOfLine(pdf, line, { size }) <= box.width);
  let size = largest;
  while (size > 3 && !fits(size)) size -= 1;
  drawText(pdf, text, {
    ...box,
    size,
    y: top + (PAD.height - heightOfText(pdf, text, { ...box, size })) / 2,
  });
}

function drawPad(pdf: Pdf, signing: Signing, top: number): void {
  pdf.roundedRect(PAGE.left, top, PAD.width, PAD.height, 6).fill(PDF_COLOURS.wash);
  if (signing.method === 'paper') {
    drawTyped(pdf, 'Signed on paper', top, 10, PDF_COLOURS.muted);
  } else if (signing.method === 'typed') {
    drawTyped(pdf, signing.signedName ?? '', top, 18, PDF_COLOURS.accent);
  } else {
    const scale = (PAD.width - 12) / SIGNATURE_BOX.width;
    pdf
      .save()
      .translate(PAGE.left + 6, top + (PAD.height - SIGNATURE_BOX.height * scale) / 2)
      .scale(scale);
    pdf
      .path(signaturePath(signing.strokes))
      .lineWidth(SIGNATURE_BOX.penWidth)
      .lineCap('round')
      .lineJoin('round');
    pdf.stroke(PDF_COLOURS.accent).restore();
  }
}

function factsOf(signing: Signing, signedLabel: string): Fact[] {
  const at = formatInstant(signing.signedAt ?? '');
  const account: Fact = ['Account', `${signing.accountName}, ${signing.email}`];
  if (signing.method === 'paper') {
    return [
      [signedLabel, signing.signedOn ? formatDate(signing.signedOn) : ''],
      ['Method', METHODS.paper],
      account,
      ['Recorded', `${at}, by ${signing.recordedByName}`],
      signing.scanHash ? ['Scan SHA-256', signing.scanHash] : ['Scan', 'None was filed'],
    ];
  }
  return [
    [signedLabel, at],
    ['Method', METHODS[signing.method]],
    account,
    ['Agreed', `“${signing.statement}”`],
    ['IP address', signing.device.ipAddress],
    ['Device', signing.device.userAgent || 'Not given'],
  ];
}

function drawSigning(pdf: Pdf, signing: Signing, signedLabel: string, after: number): number {
  const column = { x: PAGE.left + PAD.width + GAP, width: PAGE.width - PAD.width - GAP };
  const name = signing.signedName ?? '';
  const facts = factsOf(signing, signedLabel);
  const height = heightOfText(pdf, name, { ...column, ...NAME }) + 4 + heightOfFacts(pdf, facts, column);
  const top = roomFor(pdf, height + 2 * GAP, after);
  drawRule(pdf, top);
  // Stacked accents in one name must not reach another signer's record.
  pdf
    .save()
    .rect(PAGE.left, top, PAGE.width, height + 2 * GAP)
    .clip();
  drawPad(pdf, signing, top + GAP);
  const y = drawText(pdf, name, { ...column, ...NAME, y: top + GAP - 2 });
  pdf.restore();
  return drawFacts(pdf, facts, column, y + 4) + GAP - ROW_GAP;
}

export function drawSeal(
  pdf: Pdf,
  { firmName, certificate }: FirmCertificate,
  now: Date,
  after: number,
  howToCheck: string,
): void {
  const full = { x: PAGE.left, width: PAGE.width };
  const facts: Fact[] = [
    ['Sealed', `${formatInstant(now)}, by ${firmName}`],
    ['Fingerprint', createHash('sha256').update(certificate).digest('hex')],
  ];
  const note = `This file carries the firm’s digital seal, which shows any change made since. The firm made the seal itself, so a PDF reader will not know who it belongs to: if in doubt, ${howToCheck} Times are London’s, by the firm’s server.`;
  const height = heightOfFacts(pdf, facts, full) + heightOfText(pdf, note, { ...full, ...LABEL });
  const top = roomFor(pdf, height + 2 * GAP, after);
  drawRule(pdf, top);
  drawText(pdf, note, { ...full, ...LABEL, y: drawFacts(pdf, facts, full, top + GAP) + 6 });
}

export function drawFooters(pdf: Pdf, reference: string, pageWord: string): void {
  const { count } = pdf.bufferedPageRange();
  const box = { ...LABEL, size: 7.5, x: PAGE.left, y: PAGE.footer, width: PAGE.width };
  for (let page = 0; page < count; page += 1) {
    pdf.switchToPage(page);
    drawText(pdf, `Reference ${reference}`, box);
    drawText(pdf, `${pageWord} ${page + 1} of ${count}`, { ...box, align: 'right' });
  }
}

export function drawCertificate(facts: CertificateFacts, firm: FirmCertificate, now: Date): Promise<Buffer> {
  const { letter, signings } = facts;
  const pdf = startPdf({ title: letter.title, author: firm.firmName, createdAt: now });
  let y = drawHeading(pdf, facts, firm.firmName);
  for (const signing of signings) y = drawSigning(pdf, signing, SIGNER_STATE_NAMES[letter.kind].signed, y);
  drawSeal(pdf, firm, now, y, HOW_TO_CHECK);
  drawFooters(pdf, letter.id, 'Certificate page');
  return finishPdf(pdf);
}

/** Stands in for the certificate when a PDF is tried before it is sent. */
export function drawTrialCertificate(title: string, firmName: string, now: Date): Promise<Buffer> {
  const pdf = startPdf({ title, author: firmName, createdAt: now });
  drawText(pdf, `${firmName}\n${title}`, { ...NAME, x: PAGE.left, y: PAGE.top, width: PAGE.width });
  return finishPdf(pdf);
}

import { formatDate, formatDayOf, formatPence, paperFileName, pence } from '@portal/domain';
import { notFound } from '../../core/errors';
import type { Download } from '../../http/download';
import { readLogo } from '../firm';
import type { Labelled, Paper } from './pdf/paper';
import { creditNotesOf, linesOf } from './replies';
import { type Heading, headingOf, type InvoiceRow, type Reader, unsealJson } from './rows';

type PdfFile = Download & { bytes: Buffer };
type Wording = Omit<Paper, 'logo' | 'supplier' | 'customer' | 'footer'>;

async function toPdf(reader: Reader, heading: Heading, wording: Wording): Promise<PdfFile> {
  const { supplier, customer, footer, logoId } = heading;
  const logo = logoId ? await readLogo(reader, logoId) : null;
  const { drawPaper } = await import('./pdf/draw-paper');
  const bytes = await drawPaper({ ...wording, supplier, customer, footer, logo });
  return { mime: 'application/pdf', fileName: paperFileName(wording.number), bytes };
}

function headlineOf(invoice: InvoiceRow): Paper['headline'] {
  if (invoice.voidedAt)
    return { text: `Void since ${formatDayOf(invoice.voidedAt)}. Do not pay.`, tone: 'void' };
  if (invoice.creditedPence === invoice.totalPence) return { text: 'Credited in full', tone: 'done' };
  if (invoice.paidAt) return { text: 'Paid in full. Thank you.', tone: 'done' };
  return {
    text: `${formatPence(invoice.balancePence)} due by ${formatDate(invoice.dueDate)}`,
    tone: 'plain',
  };
}

function sinceIssue({
  status,
  paidPence,
  creditedPence,
  balancePence,
  refundDuePence,
}: InvoiceRow): Labelled[] {
  const rows: Labelled[] = [];
  if (creditedPence > 0) rows.push(['Credited', formatPence(pence(-creditedPence))]);
  if (paidPence > 0) rows.push(['Paid', formatPence(pence(-paidPence))]);
  if (refundDuePence > 0) rows.push(['Due back to you', formatPence(refundDuePence)]);
  else if (rows.length > 0 || status === 'void') rows.push(['Left to pay', formatPence(balancePence)]);
  return rows;
}

function howToPay(invoice: InvoiceRow, { bankAccount }: Heading): Labelled[] {
  if (!bankAccount || invoice.balancePence === 0) return [];
  return [
    ['Account name', bankAccount.accountName],
    ['Sort code', bankAccount.sortCode],
    ['Account number', bankAccount.accountNumber],
    ['Reference', invoice.number],
  ];
}

/** The invoice as it was issued, with what has been paid or credited since, so that nobody pays it twice. */
export function invoicePdf(reader: Reader, invoice: InvoiceRow): Promise<PdfFile> {
  const { id, number, netPence, vatPence, totalPence, repeatOn, sealedVoidReason } = invoice;
  const heading = headingOf(reader.keys, invoice);
  const hasVat = heading.supplier.vatNumber !== null;
  const facts: Labelled[] = [['Issue date', formatDate(invoice.issueDate)]];
  if (hasVat || invoice.taxPoint !== invoice.issueDate) {
    facts.push([hasVat ? 'Tax point' : 'Supply date', formatDate(invoice.taxPoint)]);
  }
  facts.push(['Due date', formatDate(invoice.dueDate)]);
  if (repeatOn && repeatOn !== invoice.issueDate) facts.push(['Regular fee for', formatDate(repeatOn)]);
  const notes: Labelled[] = heading.note ? [['Note', heading.note]] : [];
  if (sealedVoidReason) notes.push(['Why it is void', unsealJson<string>(reader.keys, id, sealedVoidReason)]);

  return toPdf(reader, heading, {
    ...linesOf(reader.keys, invoice),
    ...{ number, netPence, vatPence, totalPence, facts, notes },
    title: hasVat ? 'VAT invoice' : 'Invoice',
    createdAt: new Date(invoice.createdAt),
    headline: headlineOf(invoice),
    totalLabel: 'Total',
    afterTotal: sinceIssue(invoice),
    howToPay: howToPay(invoice, heading),
  });
}

/** It names the same supplier and customer as the invoice that it corrects. */
export async function creditNotePdf(reader: Reader, invoice: InvoiceRow, id: string): Promise<PdfFile> {
  const note = (await creditNotesOf(reader, invoice)).find((candidate) => candidate.id === id);
  if (!note) throw notFound();
  return toPdf(reader, headingOf(reader.keys, invoice), {
    ...note,
    title: 'Credit note',
    createdAt: new Date(note.issueDate),
    facts: [
      ['Issue date', formatDate(note.issueDate)],
      ['Invoice', invoice.number],
      ['Invoice date', formatDate(invoice.issueDate)],
    ],
    headline: { text: `${formatPence(note.totalPence)} credited against ${invoice.number}`, tone: 'plain' },
    totalLabel: 'Total credit',
    afterTotal: [],
    notes: [['Reason', note.reason]],
    howToPay: [],
  });
}

import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import { usualFont } from './fonts';
import type { Pdf } from './text';

export * from './text';

/** An A4 document with its first page open. Pages stay in reach of `switchToPage` until it is finished. */
export function startPdf(about: { title: string; author: string; createdAt: Date }): Pdf {
  return new PdfDocument({
    size: 'A4',
    margin: 0,
    bufferPages: true,
    lang: 'en-GB',
    font: usualFont('regular') as never,
    info: { Title: about.title, Author: about.author, CreationDate: about.createdAt },
  });
}

export function finishPdf(pdf: Pdf): Promise<Buffer> {
  pdf.end();
  return buffer(pdf);
}

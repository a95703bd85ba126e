import { loadPdfWriter } from '@/platform/pdf-writer';
import type { Picture } from '@/platform/picture.types';
import type { ReadyFile } from './prepare-file';

export interface TurnedPicture extends Pick<Picture, 'bytes'> {
  mime: string;
  /** Clockwise: 0, 90, 180 or 270. */
  turnDegrees: number;
}

const A4_LONG_EDGE_PT = 842;

/** One PDF with a page for each JPEG or PNG, of the same shape and about the size of A4. */
export async function joinPages(pictures: readonly TurnedPicture[]): Promise<ReadyFile> {
  const { PDFDocument, degrees } = await loadPdfWriter();
  const pdf = await PDFDocument.create({ updateMetadata: false });
  for (const picture of pictures) {
    const image = await (picture.mime === 'image/png'
      ? pdf.embedPng(picture.bytes)
      : pdf.embedJpg(picture.bytes));
    const { width, height } = image.scaleToFit(A4_LONG_EDGE_PT, A4_LONG_EDGE_PT);
    const page = pdf.addPage([width, height]);
    page.drawImage(image, { width, height });
    page.setRotation(degrees(picture.turnDegrees));
  }
  return { name: 'Scan.pdf', mime: 'application/pdf', bytes: await pdf.save() };
}

import type { Weight } from './fonts';
import { graphemesOf, type Run, runsOf } from './runs';

export type Pdf = PDFKit.PDFDocument;

export interface TextStyle {
  /** In points, as are all lengths. 10 unless given. */
  size?: number;
  weight?: Weight;
  colour?: string;
}

export interface TextBox extends TextStyle {
  x: number;
  y: number;
  width: number;
  align?: 'left' | 'center' | 'right';
}

export const PDF_COLOURS = {
  text: '#17212B',
  muted: '#55616D',
  accent: '#1F4E79',
  wash: '#F6F7F5',
  hairline: '#D5DADF',
} as const;

const USUAL_SIZE = 10;
const LINE_HEIGHT = 1.4;
const BASELINE = 1.05;
const SHARE_OF_SLACK = { left: 0, center: 0.5, right: 1 };

export function lineHeight({ size = USUAL_SIZE }: TextStyle): number {
  return size * LINE_HEIGHT;
}

/** Selects the run's font, and measures the run in it. */
function selectFont(pdf: Pdf, { font, text }: Run, { size = USUAL_SIZE }: TextStyle): number {
  // pdfkit takes an opened font, which its published types leave out.
  return pdf.font(font as never, size).widthOfString(text);
}

export function widthOfLine(pdf: Pdf, line: string, style: TextStyle): number {
  return runsOf(line, style.weight ?? 'regular').reduce((sum, run) => sum + selectFont(pdf, run, style), 0);
}

/** Breaks text at its newlines, at spaces, and inside a word only when that alone is too wide. */
export function wrapText(pdf: Pdf, text: string, box: TextStyle & { width: number }): string[] {
  const fits = (line: string): boolean => widthOfLine(pdf, line.trimEnd(), box) <= box.width;
  return text.split(/\r\n|[\r\n]/).flatMap((written) => {
    const paragraph = written.normalize().replace(/[\p{Cc}\p{Zl}\p{Zp}]/gu, ' ');
    if (fits(paragraph)) return [paragraph.trimEnd()];
    const pieces = paragraph.split(/(?<= )/).flatMap((word) => (fits(word) ? [word] : graphemesOf(word)));
    const lines: string[] = [];
    let line = '';
    for (const piece of pieces) {
      if (line && !fits(line + piece)) {
        lines.push(line.trimEnd());
        line = '';
      }
      line += piece;
    }
    return [...lines, line.trimEnd()];
  });
}

export function heightOfText(pdf: Pdf, text: string, box: TextStyle & { width: number }): number {
  return wrapText(pdf, text, box).length * lineHeight(box);
}

/** Draws text in any script, wrapped to its box, and returns the y below it. It never starts a new page. */
export function drawText(pdf: Pdf, text: string, box: TextBox): number {
  const { size = USUAL_SIZE, weight = 'regular', colour = PDF_COLOURS.text, align = 'left' } = box;
  let { y } = box;
  pdf.fillColor(colour);
  for (const line of wrapText(pdf, text, box)) {
    let x = box.x + (box.width - widthOfLine(pdf, line, box)) * SHARE_OF_SLACK[align];
    for (const run of runsOf(line, weight)) {
      const width = selectFont(pdf, run, box);
      pdf.text(run.text, x, y + size * BASELINE, { lineBreak: false, baseline: 'alphabetic' });
      x += width;
    }
    y += lineHeight(box);
  }
  return y;
}

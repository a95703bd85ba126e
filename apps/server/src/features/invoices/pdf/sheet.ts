import { PDF_COLOURS, type Pdf } from '../../../core/pdf';

/** A4, in points. */
export const PAGE = { left: 50, right: 545, width: 495, top: 50, height: 842 };

export const BODY = { size: 9.5 } as const;
export const MUTED = { size: 9.5, colour: PDF_COLOURS.muted } as const;
export const LABEL = { size: 8, colour: PDF_COLOURS.muted } as const;

/** A place that moves down the pages. */
export class Sheet {
  y = PAGE.top;

  constructor(
    readonly pdf: Pdf,
    private readonly bottom: number,
  ) {}

  /** Starts a new page unless `height` fits on this one, and says whether it did. */
  makeRoom(height: number): boolean {
    if (this.y + height <= this.bottom) return false;
    this.pdf.addPage();
    this.y = PAGE.top;
    return true;
  }

  rule(left = PAGE.left, colour: string = PDF_COLOURS.hairline): void {
    this.pdf.moveTo(left, this.y).lineTo(PAGE.right, this.y).lineWidth(0.5).stroke(colour);
  }
}

/** A chunk of its own, fetched at the first scan. */
export function loadPdfWriter(): Promise<typeof import('@cantoo/pdf-lib')> {
  return import('@cantoo/pdf-lib');
}

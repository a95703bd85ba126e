/** It is in the phone's bundle either way, but is not run until the first scan. */
export async function loadPdfWriter(): Promise<typeof import('@cantoo/pdf-lib')> {
  return require('@cantoo/pdf-lib');
}

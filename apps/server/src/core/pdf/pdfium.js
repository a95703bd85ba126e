// Plain JavaScript, for worker threads only.
import { PDFiumLibrary } from '@hyzyla/pdfium';

const MAX_MEMORY_BYTES = 384 * 1024 * 1024;
const WASM_PAGE_BYTES = 64 * 1024;

// PDFium would grow to 2 GB for a small file that unpacks huge, and has no setting to stop it. A thread's
// heap limit leaves WebAssembly out, so the thread ends itself here, which also gives the memory back.
/** @type {{ buffer: ArrayBuffer, grow(pages: number): number }} */
const memory = Reflect.get(globalThis, 'WebAssembly').Memory.prototype;
const { grow } = memory;
memory.grow = function (pages) {
  const sizeBytes = this.buffer.byteLength + pages * WASM_PAGE_BYTES;
  if (sizeBytes > MAX_MEMORY_BYTES) process.exit(1);
  return grow.call(this, pages);
};

/** @returns {Promise<PDFiumLibrary>} */
export function startPdfium() {
  return PDFiumLibrary.init();
}

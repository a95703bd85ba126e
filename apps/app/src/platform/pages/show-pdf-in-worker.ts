import { GlobalWorkerOptions } from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs';
import { pdfResource } from './pdf-resources';
import { showPdf } from './show-pdf';
import type { Resize, Stage } from './types';

GlobalWorkerOptions.workerSrc = workerUrl;

async function fetchResource(name: string): Promise<Uint8Array> {
  const reply = await fetch(pdfResource(name));
  if (!reply.ok) throw new Error(`${name} did not load`);
  return new Uint8Array(await reply.arrayBuffer());
}

/** A browser parses in a worker, so that a heavy PDF does not stall the app. */
export function showPdfInWorker(bytes: Uint8Array, stage: Stage): Promise<Resize> {
  return showPdf(bytes, stage, fetchResource);
}

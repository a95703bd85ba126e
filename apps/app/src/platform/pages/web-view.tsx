'use dom';

// A page loaded from a file cannot start a worker. Imported, the parser runs in the web view's own thread.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { toByteArray } from 'base64-js';
import type { DOMProps } from 'expo/dom';
import type { ReactNode } from 'react';
import { Pages } from './pages';
import { showPdf } from './show-pdf';
import { showPicture } from './show-picture';
import type { Resize, Stage, ViewProps } from './types';

/** Bytes are asked for, as base64, because every prop is sent again whenever one of them changes. */
interface WebViewProps extends ViewProps {
  sizeBytes: number;
  /** The next part of the file from this offset. */
  readPart(start: number): Promise<string>;
  readResource(name: string): Promise<string>;
  dom?: DOMProps;
}

export default function WebView({ sizeBytes, readPart, readResource, ...view }: WebViewProps): ReactNode {
  async function show(stage: Stage): Promise<Resize> {
    const bytes = new Uint8Array(sizeBytes);
    let filled = 0;
    while (filled < sizeBytes) {
      const part = toByteArray(await readPart(filled));
      bytes.set(part, filled);
      filled += part.length;
    }
    if (stage.mime !== 'application/pdf') return showPicture(bytes, stage);
    return showPdf(bytes, stage, async (name) => toByteArray(await readResource(name)));
  }
  return <Pages {...view} show={show} />;
}

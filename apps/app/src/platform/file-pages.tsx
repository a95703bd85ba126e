import { fromByteArray } from 'base64-js';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import type { ReactNode } from 'react';
import { pdfResource } from './pages/pdf-resources';
import type { FilePagesProps } from './pages/types';
import WebView from './pages/web-view';

/** Small enough that encoding one does not hold up a tap. */
const PART_BYTES = 512 * 1024;

/** On iOS a web view may not fetch the app's files, so the app reads them for it. */
async function readResource(name: string): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(pdfResource(name)).downloadAsync();
  return new File(localUri ?? uri).base64();
}

/** Shows a file from memory, so that no plain copy is written. Give it a new key for another file or password. */
export function FilePages({ bytes, ...view }: FilePagesProps): ReactNode {
  return (
    <WebView
      {...view}
      sizeBytes={bytes.length}
      readPart={async (start) => fromByteArray(bytes.subarray(start, start + PART_BYTES))}
      readResource={readResource}
      dom={{ style: { flex: 1 }, bounces: false, contentInsetAdjustmentBehavior: 'never' }}
    />
  );
}

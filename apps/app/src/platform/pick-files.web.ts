import { browserFile } from './browser-file';
import { DOCUMENT_TYPES, type LocalFile } from './local-file.types';

export type { LocalFile };

/** A browser opens its picker only during a tap, so nothing is awaited before the click. */
export function pickFiles(types = DOCUMENT_TYPES): Promise<LocalFile[]> {
  const input = document.createElement('input');
  const accept = [...types.mimes, ...types.endings].join();
  Object.assign(input, { type: 'file', multiple: true, hidden: true, accept });
  // Safari drops the events of an input that is not in the page.
  document.body.append(input);
  return new Promise((resolve) => {
    function finish(): void {
      resolve(Array.from(input.files ?? [], browserFile));
      input.remove();
    }
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}

export const pickPhotos: (() => Promise<LocalFile[]>) | undefined = undefined;

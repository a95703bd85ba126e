import type { ReactNode } from 'react';
import { Pages } from './pages/pages';
import { showPicture } from './pages/show-picture';
import { CannotShow, type FilePagesProps, type Resize, type Stage } from './pages/types';

/** Give it a new key for another file or password. */
export function FilePages({ bytes, ...view }: FilePagesProps): ReactNode {
  async function show(stage: Stage): Promise<Resize> {
    if (stage.mime !== 'application/pdf') return showPicture(bytes, stage);
    const { showPdfInWorker } = await import('./pages/show-pdf-in-worker').catch(() => {
      throw new CannotShow('unavailable');
    });
    return showPdfInWorker(bytes, stage);
  }
  return <Pages {...view} show={show} />;
}

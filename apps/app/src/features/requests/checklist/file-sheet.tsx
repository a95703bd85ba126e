import type { Document } from '@portal/contract';
import type { ReactNode } from 'react';
import { Loaded } from '@/ui/states';
import { FullSheet } from '../../capture/full-sheet';
import { useContent } from '../../documents/use-content';
import { FileViewer } from '../../viewer/file-viewer';

/** Shows a file over the checklist, so that nobody loses their place in it. */
export function FileSheet(props: { file: Document; footer?: ReactNode; onClose(): void }): ReactNode {
  const { id, title, mime } = props.file;
  return (
    <FullSheet name={title} title={title} footer={props.footer} onClose={props.onClose}>
      <Loaded from={useContent(id)}>
        {(bytes) => <FileViewer title={title} mime={mime ?? 'application/pdf'} bytes={bytes} />}
      </Loaded>
    </FullSheet>
  );
}

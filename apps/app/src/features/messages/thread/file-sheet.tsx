import type { Thread, ThreadPost } from '@portal/contract';
import { isStaff } from '@portal/domain';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { saveFile } from '@/platform/save-file';
import { useRead } from '@/state/requests';
import { useIdentity } from '@/state/store';
import { useAction } from '@/state/use-action';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Loaded } from '@/ui/states';
import { FullSheet } from '../../capture/full-sheet';
import { targetForEntity, targetForObligation } from '../../documents/target';
import { UploadForm } from '../../documents/upload-form';
import { useBytes } from '../../documents/use-content';
import { FileViewer } from '../../viewer/file-viewer';

interface FileSheetProps {
  thread: Thread;
  postId: string;
  file: NonNullable<ThreadPost['file']>;
  onClose(): void;
}

/** A post's file in the viewer. Staff can file a copy among the entity's documents. */
export function FileSheet({ thread, postId, file: { name, mime }, onClose }: FileSheetProps): ReactNode {
  const content = useBytes('getPostFile', { params: { threadId: thread.id, postId } });
  const mayFile = isStaff(useIdentity().role);
  const [isFiling, setIsFiling] = useState(false);
  const { run, isBusy } = useAction();
  const bytes = content.data;
  const { entityId, obligationId } = thread;
  const deadline = useRead('getObligation', mayFile && obligationId ? { params: { obligationId } } : null);
  const isPlaceKnown = !obligationId || Boolean(deadline.data ?? deadline.error);

  if (isFiling && bytes && isPlaceKnown) {
    const target = deadline.data ? targetForObligation(deadline.data) : targetForEntity(entityId, 'other');
    return (
      <UploadForm target={target} files={[{ name, mime, bytes }]} onClose={onClose}>
        <Notice tone="warning" title="The copy will not be private to this thread">
          {`Every client of ${thread.entityName} can open its documents, unless you make this one firm-only.`}
        </Notice>
      </UploadForm>
    );
  }
  const footer = bytes && (
    <Row wrap justify="flex-end">
      {mayFile && <Button icon="file" label="Copy to documents" onPress={() => setIsFiling(true)} />}
      <Button
        icon="download"
        label="Download"
        isBusy={isBusy}
        onPress={() => run(() => saveFile(name, mime, bytes))}
      />
    </Row>
  );
  return (
    <FullSheet name={name} title={name} footer={footer} onClose={onClose}>
      <Column flex={1}>
        <Loaded from={content}>{(data) => <FileViewer title={name} mime={mime} bytes={data} />}</Loaded>
      </Column>
    </FullSheet>
  );
}

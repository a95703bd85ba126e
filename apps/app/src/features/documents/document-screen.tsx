import type { Document } from '@portal/contract';
import { fileNameFor, formatSize, isStaff, mayChangeDocument, mayRemoveDocument } from '@portal/domain';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { saveFile } from '@/platform/save-file';
import { useChange } from '@/state/outbox/use-change';
import type { Read } from '@/state/requests';
import { useIdentity } from '@/state/store';
import { useAction } from '@/state/use-action';
import { Button } from '@/ui/button';
import { Card, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Confirm, Sheet } from '@/ui/sheet';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { DocumentSigning } from '../letters/approvals';
import { FileViewer } from '../viewer/file-viewer';
import { addedOn, filedAs } from './document-row';
import { EditDocument } from './edit-document';
import type { Shelf } from './paths';
import { useContent } from './use-content';

function RemoveSheet({
  document,
  listHref,
  onClose,
}: {
  document: Document;
  listHref: string;
  onClose(): void;
}): ReactNode {
  const { id, entityId, title } = document;
  const me = useIdentity();
  const remove = useChange('removeDocument');
  const { run } = useAction();

  async function removeAndLeave(): Promise<void> {
    await remove(
      { params: { documentId: id } },
      { entityId, label: `Remove ${title}`, done: 'Document removed' },
    );
    router.dismissTo(listHref);
  }

  if (!mayRemoveDocument(me, document)) {
    return (
      <Sheet
        title="Ask your accountant to remove this"
        onClose={onClose}
        footer={<Button label="OK" onPress={onClose} />}
      >
        <Text>Your firm has already opened it, and may be relying on it.</Text>
      </Sheet>
    );
  }
  const who = isStaff(me.role) ? 'the firm and the client' : 'you and your firm';
  return (
    <Confirm
      title={`Remove “${title}”?`}
      message={`The file is deleted for ${who}, and cannot be brought back.`}
      confirmLabel="Remove document"
      onConfirm={() => run(removeAndLeave)}
      onClose={onClose}
    />
  );
}

function Opened({ document, listHref }: { document: Document; listHref: string }): ReactNode {
  const { id, title } = document;
  const mime = document.mime ?? 'application/pdf';
  const content = useContent(id);
  const { data: bytes } = content;
  const { run } = useAction();
  const [sheet, setSheet] = useState<'edit' | 'remove'>();
  const close = (): void => setSheet(undefined);
  const isSignable = document.category === 'letter' || document.category === 'report';
  const mayChange = mayChangeDocument(useIdentity(), document);
  return (
    <>
      <Row wrap gap={8}>
        {isSignable && <DocumentSigning document={document} />}
        <Button
          icon="download"
          label="Download"
          isBusy={!bytes && !content.error}
          onPress={() =>
            bytes ? run(() => saveFile(fileNameFor(title, mime), mime, bytes)) : content.retry()
          }
        />
        {mayChange && (
          <Button
            icon="edit"
            label="Edit"
            fullLabel="Edit: rename or refile"
            onPress={() => setSheet('edit')}
          />
        )}
        {mayChange && <Button icon="remove" label="Remove" onPress={() => setSheet('remove')} />}
      </Row>
      <Card flex={1} style={{ marginBottom: 8 }}>
        <Loaded from={content}>{(data) => <FileViewer title={title} mime={mime} bytes={data} />}</Loaded>
      </Card>
      {sheet === 'edit' && <EditDocument document={document} onClose={close} />}
      {sheet === 'remove' && <RemoveSheet document={document} listHref={listHref} onClose={close} />}
    </>
  );
}

export function DocumentScreen({
  document,
  shelf,
  listHref,
}: {
  document: Read<Document>;
  shelf: Shelf;
  listHref: string;
}): ReactNode {
  const { data } = document;
  return (
    <Screen
      title={data?.title ?? 'Document'}
      subtitle={
        data &&
        [filedAs(data), addedOn(data), formatSize(data.sizeBytes), data.isFirmOnly && 'Firm only']
          .filter(Boolean)
          .join(' · ')
      }
      back={{ label: shelf === 'reports' ? 'Reports' : 'Documents', href: listHref }}
      hasOwnScroll
    >
      <Loaded from={document}>
        {(loaded) => <Opened key={loaded.id} document={loaded} listHref={listHref} />}
      </Loaded>
    </Screen>
  );
}

import type { RequestItem } from '@portal/contract';
import { mayRemoveDocument } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useChange } from '@/state/outbox/use-change';
import { useIdentity } from '@/state/store';
import { useAction } from '@/state/use-action';
import { Badge } from '@/ui/badge';
import { IconButton } from '@/ui/button';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Confirm } from '@/ui/sheet';
import { addedOn } from '../../documents/document-row';
import { Thumbnail } from '../../documents/thumbnail';

export type ItemFile = RequestItem['documents'][number];

export function FileRow(props: { file: ItemFile; isAccepted: boolean; onOpen(): void }): ReactNode {
  const { file, isAccepted, onOpen } = props;
  const { id: documentId, entityId, title, ownerId, ownerName } = file;
  const me = useIdentity();
  const remove = useChange('removeDocument');
  const { run } = useAction();
  const [isAsking, setIsAsking] = useState(false);
  const label = `Remove ${title}`;
  const mayRemove = !isAccepted && ownerId === me.userId && mayRemoveDocument(me, file);
  const sender = file.isByStaff ? `Uploaded by ${ownerName} for the client` : `From ${ownerName}`;
  return (
    <>
      <ListRow
        title={title}
        subtitle={`${sender}, ${addedOn(file)}`}
        leading={<Thumbnail document={file} />}
        onPress={onOpen}
        action={mayRemove && <IconButton label={label} icon="remove" onPress={() => setIsAsking(true)} />}
      >
        {file.isReturned && (
          <Row style={{ marginTop: 4 }}>
            <Badge tone="muted" icon="undo" label="Not accepted" />
          </Row>
        )}
      </ListRow>
      {isAsking && (
        <Confirm
          title={`Remove “${title}”?`}
          message="The file is deleted, and cannot be brought back."
          confirmLabel="Remove document"
          onConfirm={() =>
            run(() => remove({ params: { documentId } }, { entityId, label, done: 'Document removed' }))
          }
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

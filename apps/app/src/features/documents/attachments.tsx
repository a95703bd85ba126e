import type { Document, Obligation } from '@portal/contract';
import { mayChangeDocument, taskName } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useChange } from '@/state/outbox/use-change';
import { useIdentity } from '@/state/store';
import { useAction } from '@/state/use-action';
import { Button, IconButton } from '@/ui/button';
import { Divided } from '@/ui/layout';
import { PickerSheet } from '@/ui/picker-sheet';
import { Section, SectionNote } from '@/ui/section';
import { Loaded } from '@/ui/states';
import { UnsentRow } from '../offline/unsent-row';
import { useAddDocuments } from './add-documents';
import { DocumentRow, filedAs } from './document-row';
import { shelfPath } from './paths';
import { targetForObligation } from './target';
import { Thumbnail } from './thumbnail';
import { useDocuments } from './use-documents';
import { type DocumentOrUpload, isUnsent, useWithUploads } from './use-rows';

const NONE: Document[] = [];

function FiledDocumentPicker({
  obligation,
  onClose,
}: {
  obligation: Obligation;
  onClose(): void;
}): ReactNode {
  const { id: obligationId, entityId } = obligation;
  const [search, setSearch] = useState('');
  const documents = useDocuments(entityId, { search, limit: 20 });
  const attach = useChange('attachDocument');
  const { run } = useAction();

  function pick({ id: documentId, title }: Document): void {
    const wording = { entityId, label: `Attach ${title} to ${taskName(obligation)}`, done: 'Attached' };
    run(() => attach({ params: { obligationId, documentId } }, wording));
  }

  return (
    <PickerSheet
      title="Attach a document"
      list={documents}
      exceptIds={obligation.documentIds}
      rowFor={(document) => ({
        title: document.title,
        subtitle: filedAs(document),
        leading: <Thumbnail document={document} />,
      })}
      onSearch={setSearch}
      onPick={pick}
      onClose={onClose}
    />
  );
}

/** The documents linked to an obligation, and the means to add more. */
export function Attachments({ obligation }: { obligation: Obligation }): ReactNode {
  const { id: obligationId, entityId, documentIds } = obligation;
  const me = useIdentity();
  const [isPicking, setIsPicking] = useState(false);
  const add = useAddDocuments([
    {
      title: 'Already sent',
      subtitle: 'Choose from the documents on file',
      icon: 'attach',
      onPress: () => setIsPicking(true),
    },
  ]);
  const detach = useChange('detachDocument');
  const { run } = useAction();
  const list = useDocuments(entityId, { obligationId });
  // The obligation itself says when there are none, so that needs no reply and no connection.
  const rows = useWithUploads(documentIds.length === 0 && !list.data ? { ...list, data: NONE } : list, {
    entityId,
    obligationId,
  });

  function row(item: DocumentOrUpload): ReactNode {
    if (isUnsent(item)) return <UnsentRow entry={item} />;
    const label = `Detach ${item.title}`;
    const detachIt = () =>
      detach(
        { params: { obligationId, documentId: item.id } },
        { entityId, label, done: 'Detached. It is still under Documents.' },
      );
    return (
      <DocumentRow
        document={item}
        shelfHref={shelfPath(me.role, entityId, 'documents')}
        action={
          mayChangeDocument(me, item) && (
            <IconButton label={label} icon="close" onPress={() => run(detachIt)} />
          )
        }
      />
    );
  }

  return (
    <Section
      title="Documents"
      action={
        <Button
          kind="plain"
          icon="attach"
          label="Attach"
          onPress={() => add.begin(targetForObligation(obligation))}
        />
      }
    >
      <Loaded from={rows}>
        {(items) =>
          items.length > 0 ? (
            <Divided items={items}>{row}</Divided>
          ) : (
            <SectionNote>Nothing is attached yet.</SectionNote>
          )
        }
      </Loaded>
      {list.hasMore && <Button kind="plain" label="Show more" onPress={list.loadMore} />}
      {add.sheet}
      {isPicking && <FiledDocumentPicker obligation={obligation} onClose={() => setIsPicking(false)} />}
    </Section>
  );
}

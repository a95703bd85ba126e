import type { RecordsRequest } from '@portal/contract';
import { isItemMissing } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { SheetButtons } from '@/ui/sheet';
import { useWidth } from '@/ui/theme';
import { useAddDocuments } from '../../documents/add-documents';
import { AnswerSheet } from '../checklist/answer-sheet';
import type { ItemFile } from '../checklist/file-row';
import { FileSheet } from '../checklist/file-sheet';
import { ItemCard } from '../checklist/item-card';
import { targetForItem } from '../checklist/use-answering';
import { isVerdict, type ShownItem } from '../unsent-work';
import { isClosedRequest } from '../use-requests';
import { ReturnSheet } from './return-sheet';
import { useAccept } from './use-accept';

/** An item as staff see it: to accept or return, or to fill in for a client who phoned or posted it. */
export function ReviewItem({ request, item }: { request: RecordsRequest; item: ShownItem }): ReactNode {
  const { accept, isBusy } = useAccept(request);
  const { isWide } = useWidth();
  const add = useAddDocuments();
  const [sheet, setSheet] = useState<'answer' | 'return' | ItemFile>();
  const close = (): void => setSheet(undefined);
  const isOpen = !isClosedRequest(request) && !item.unsent.some(isVerdict);
  const isToReview = isOpen && item.state === 'sent' && !item.isQueued;

  const named = (label: string, brief = label): { label: string; fullLabel: string } => ({
    label: isWide ? label : brief,
    fullLabel: `${label}: ${item.label}`,
  });
  const accepting = { icon: 'check', isBusy, onPress: () => accept([item]).then(close) } as const;
  const returning = { icon: 'undo', ...named('Return'), onPress: () => setSheet('return') } as const;

  const buttons = (
    <Row wrap gap={isToReview ? 8 : 0} style={!isToReview && { marginLeft: -12, marginVertical: -8 }}>
      {isToReview && <Button {...named('Accept')} {...accepting} />}
      {isToReview && <Button {...returning} />}
      {item.state === 'accepted' && <Button kind="plain" {...returning} />}
      {item.state !== 'accepted' && item.kind === 'document' && (
        <Button
          kind="plain"
          icon="upload"
          {...named('Upload for client', 'Upload')}
          onPress={() => add.begin(targetForItem(request, item))}
        />
      )}
      {isItemMissing(item.state) && (
        <>
          <Button
            kind="plain"
            icon="edit"
            {...named('Answer for client', 'Answer')}
            onPress={() => setSheet('answer')}
          />
          <Button kind="plain" {...named('Mark as received', 'Received')} {...accepting} />
        </>
      )}
    </Row>
  );
  // With several files, accepting from the first would pass the others unseen.
  const isOnlyFile = item.documents.filter(({ isReturned }) => !isReturned).length === 1;
  const verdict = (
    <SheetButtons
      secondary={<Button {...returning} />}
      primary={<Button kind="primary" {...named('Accept')} {...accepting} />}
    />
  );

  return (
    <>
      <ItemCard item={item} onOpenFile={setSheet}>
        {isOpen && buttons}
      </ItemCard>
      {add.sheet}
      {sheet === 'answer' && <AnswerSheet request={request} item={item} onClose={close} />}
      {sheet === 'return' && <ReturnSheet entityId={request.entityId} item={item} onClose={close} />}
      {typeof sheet === 'object' && (
        <FileSheet
          file={sheet}
          footer={isToReview && isOnlyFile && !sheet.isReturned && verdict}
          onClose={close}
        />
      )}
    </>
  );
}

import { fileNameFor, formatSize } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { saveFile } from '@/platform/save-file';
import { readBehind } from '@/state/outbox/deliver';
import type { Entry } from '@/state/outbox/entry';
import { useAppSelector, useOutbox } from '@/state/store';
import { useAction } from '@/state/use-action';
import { Badge } from '@/ui/badge';
import { Button, IconButton } from '@/ui/button';
import { IconTile } from '@/ui/icon-tile';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { ProgressBar } from '@/ui/progress-bar';
import { Confirm } from '@/ui/sheet';
import { Text } from '@/ui/text';

function Refusal({ entry, message }: { entry: Entry; message: string }): ReactNode {
  const outbox = useOutbox();
  const { run, isBusy } = useAction();
  const isStale = entry.refusal?.code === 'stale';
  const canGoOnTop = isStale && readBehind(entry) !== undefined;
  const { text, reason } = (entry.input.body ?? {}) as { text?: string; reason?: string };
  const words = text || reason;

  async function saveCopy(): Promise<void> {
    const bytes = await outbox.fileOf(entry.id);
    if (bytes && entry.file)
      await saveFile(fileNameFor(entry.label, entry.file.mime), entry.file.mime, bytes);
  }

  return (
    <>
      <Text size="small" colour="bad" role="alert">
        {canGoOnTop ? 'Someone else changed this before your change arrived.' : message}
        {isStale && !canGoOnTop && ' Discard this to go on.'}
      </Text>
      {Boolean(words) && (
        <Text size="small" selectable>
          You wrote: {words}
        </Text>
      )}
      <Row wrap gap={8}>
        {(canGoOnTop || !isStale) && (
          <Button
            icon="retry"
            label={isStale ? 'Apply mine anyway' : 'Retry'}
            isBusy={isBusy}
            onPress={() => run(() => outbox.retry(entry))}
          />
        )}
        {entry.file && <Button kind="plain" label="Save a copy" onPress={() => run(saveCopy)} />}
      </Row>
    </>
  );
}

/** An upload or a change that the server does not have yet: queued, on its way, or refused with the reason. */
export function UnsentRow({ entry }: { entry: Entry }): ReactNode {
  const outbox = useOutbox();
  const { run } = useAction();
  const percent = useAppSelector(({ outbox: { progress } }) =>
    progress?.id === entry.id ? progress.percent : null,
  );
  const [isAsking, setIsAsking] = useState(false);
  const { label, file, refusal } = entry;
  return (
    <ListRow
      title={label}
      subtitle={file && formatSize(file.sizeBytes)}
      leading={<IconTile icon={file ? 'upload' : 'edit'} tone={refusal ? 'bad' : 'accent'} />}
      action={<IconButton label={`Discard ${label}`} icon="close" onPress={() => setIsAsking(true)} />}
    >
      <Column gap={8} style={{ marginTop: 4 }}>
        <Row>
          {refusal && <Badge tone="bad" icon="alert" label="Failed" />}
          {!refusal && percent === null && <Badge tone="warning" icon="clock" label="Queued" />}
          {!refusal && percent !== null && (
            <Badge tone="accent" icon="upload" label={`Uploading ${percent}%`} />
          )}
        </Row>
        {!refusal && percent !== null && <ProgressBar label={`Uploading ${label}`} percent={percent} />}
        {refusal && <Refusal entry={entry} message={refusal.message} />}
      </Column>
      {isAsking && (
        <Confirm
          title={`Discard “${label}”?`}
          message={
            file
              ? 'It will be deleted from this device, and taken back if it has already arrived.'
              : 'This change will not be sent.'
          }
          confirmLabel="Discard"
          onConfirm={() => run(() => outbox.discard(entry.id))}
          onClose={() => setIsAsking(false)}
        />
      )}
    </ListRow>
  );
}

import type { Document } from '@portal/contract';
import type { AcceptedMime } from '@portal/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactNode, useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { api } from '@/state/api';
import type { UploadEntry } from '@/state/outbox/entry';
import { useOutbox } from '@/state/store';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Loaded, Skeleton } from '@/ui/states';
import { Text } from '@/ui/text';
import { RADIUS } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { FullSheet } from '../capture/full-sheet';
import { useContent } from '../documents/use-content';
import { FileViewer } from '../viewer/file-viewer';

/** A stored document in the viewer. Its bytes are fetched each time, and never saved on the device. */
export function StoredFile({ document, title }: { document: Document; title: string }): ReactNode {
  const mime = document.mime ?? 'application/pdf';
  return (
    <Loaded from={useContent(document.id)}>
      {(bytes) => <FileViewer title={title} mime={mime} bytes={bytes} />}
    </Loaded>
  );
}

function UnsentFile({ id, title, mime }: { id: string; title: string; mime: AcceptedMime }): ReactNode {
  const outbox = useOutbox();
  const [bytes, setBytes] = useState<Uint8Array | null>(null);
  useEffect(() => void outbox.fileOf(id).then(setBytes), [outbox, id]);
  return bytes ? <FileViewer title={title} mime={mime} bytes={bytes} /> : <Skeleton />;
}

export function UnsentPreview({ entry, title }: { entry: UploadEntry; title: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button icon="show" label="View" fullLabel={`View: ${title}`} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <FullSheet name={title} title={title} onClose={() => setIsOpen(false)}>
          <UnsentFile id={entry.id} title={title} mime={entry.file.mime} />
        </FullSheet>
      )}
    </>
  );
}

/** A picture of the first page, which opens the whole document. */
export function SlotPreview({ document, title }: { document: Document; title: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  // Asking for one that is pending has it drawn at once.
  const mayHavePicture = document.thumbnail === 'ready' || document.thumbnail === 'pending';
  const { currentData: uri } = api.useThumbnailQuery(mayHavePicture ? document.id : skipToken);
  return (
    <>
      <Touchable
        aria-label={`View: ${title}`}
        onPress={() => setIsOpen(true)}
        ground="mutedWash"
        box={styles.frame}
      >
        <Column align="center" justify="center" style={styles.picture}>
          {uri ? (
            <Image
              aria-hidden
              testID="slot-preview"
              source={{ uri }}
              resizeMode="contain"
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <Icon name={document.thumbnail === 'locked' ? 'lock' : 'file'} size={32} />
          )}
        </Column>
        <Row gap={4} justify="center">
          <Icon name="zoomIn" colour="accent" size={16} />
          <Text size="small" strong colour="accent">
            View
          </Text>
        </Row>
      </Touchable>
      {isOpen && (
        <FullSheet name={title} title={title} onClose={() => setIsOpen(false)}>
          <StoredFile document={document} title={title} />
        </FullSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 4, padding: 8, borderRadius: RADIUS.control },
  picture: { height: 104 },
});

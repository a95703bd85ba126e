import type { Document } from '@portal/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactNode, useEffect, useState } from 'react';
import { Image } from 'react-native';
import { api } from '@/state/api';
import { useAppSelector } from '@/state/store';
import { IconTile, TILE } from '@/ui/icon-tile';
import { Column } from '@/ui/layout';
import { useColours } from '@/ui/theme';

/** A row that only flashes past while scrolling fetches nothing. */
const SETTLE_MS = 80;

function usePicture(documentId: string, isReady: boolean): string | undefined {
  const [settledId, setSettledId] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledId(documentId), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [documentId]);
  api.useThumbnailQuery(isReady && settledId === documentId ? documentId : skipToken);
  return useAppSelector((state) => api.endpoints.thumbnail.select(documentId)(state).data);
}

export function Thumbnail({ document }: { document: Document }): ReactNode {
  const uri = usePicture(document.id, document.thumbnail === 'ready');
  const borderColor = useColours().hairline;
  if (document.thumbnail === 'locked') {
    return (
      <Column role="img" accessible aria-label="Needs a password">
        <IconTile icon="lock" tone="muted" />
      </Column>
    );
  }
  if (!uri) return <IconTile icon={document.mime === 'application/pdf' ? 'file' : 'image'} tone="muted" />;
  return (
    <Image
      aria-hidden
      testID="thumbnail"
      source={{ uri }}
      resizeMode="cover"
      style={[TILE, { borderWidth: 1, borderColor }]}
    />
  );
}

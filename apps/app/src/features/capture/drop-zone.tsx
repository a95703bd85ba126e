import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFileDrop } from '@/platform/file-drop';
import type { LocalFile } from '@/platform/pick-files';
import { EmptyState } from '@/ui/states';
import { RADIUS, useColours } from '@/ui/theme';

interface DropZoneProps {
  /** Shown while files are dragged over it, such as "Drop to send to Acme Ltd". */
  label: string;
  hint?: string;
  onFiles(files: LocalFile[]): void;
  children: ReactNode;
}

export function DropZone({
  label,
  hint = 'PDFs and photos, up to 20 MB each',
  onFiles,
  children,
}: DropZoneProps): ReactNode {
  const { accent, surface } = useColours();
  const zone = useRef<View>(null);
  const isDragging = useFileDrop(zone, onFiles);
  return (
    <View ref={zone} style={styles.zone}>
      {children}
      {isDragging && (
        <View style={[styles.overlay, { borderColor: accent, backgroundColor: surface }]}>
          <EmptyState icon="upload" title={label} message={hint} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  zone: { flex: 1 },
  overlay: {
    position: 'absolute',
    inset: 12,
    justifyContent: 'center',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: RADIUS.card,
    pointerEvents: 'none',
  },
});

import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import type { Size } from '@/platform/picture.types';
import { Icon, type IconName } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { RADIUS, useColours } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import type { ScannedPage, ScannedPages } from './use-pages';

const THUMBNAIL: Size = { width: 48, height: 56 };
const THUMBNAIL_STEP = 68;

function PagePicture({ page, room, label }: { page: ScannedPage; room: Size; label?: string }): ReactNode {
  const isSideways = page.turnDegrees % 180 !== 0;
  const [across, down] = isSideways ? [page.height, page.width] : [page.width, page.height];
  const scale = Math.min(room.width / across, room.height / down);
  const size = { width: page.width * scale, height: page.height * scale };
  return (
    <View style={[room, styles.centred]}>
      <Image
        source={{ uri: page.uri }}
        aria-label={label}
        resizeMethod="resize"
        style={[size, { transform: [{ rotate: `${page.turnDegrees}deg` }] }]}
      />
    </View>
  );
}

function Thumbnails({ pages }: { pages: ScannedPages }): ReactNode {
  const { accent } = useColours();
  const strip = useRef<ScrollView>(null);
  useEffect(
    () => strip.current?.scrollTo({ x: Math.max(0, pages.index - 2) * THUMBNAIL_STEP, animated: false }),
    [pages.index],
  );
  return (
    <ScrollView ref={strip} horizontal style={styles.strip} contentContainerStyle={styles.stripContent}>
      {pages.all.map((page, index) => {
        const isShown = index === pages.index;
        return (
          <Touchable
            key={page.id}
            aria-label={`Show page ${index + 1}`}
            aria-current={isShown}
            onPress={() => pages.select(index)}
            ground={isShown ? 'surface' : undefined}
            box={[styles.thumbnail, { borderColor: isShown ? accent : 'transparent' }]}
          >
            <PagePicture page={page} room={THUMBNAIL} />
            <Text size="caption" figure strong={isShown} colour={isShown ? 'accent' : 'muted'}>
              {index + 1}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

interface ToolProps {
  label: string;
  fullLabel?: string;
  icon: IconName;
  isSpent?: boolean;
  onPress(): void;
}

function Tool({ label, fullLabel = label, icon, isSpent, onPress }: ToolProps): ReactNode {
  return (
    // A spent tool keeps keyboard focus, which a disabled one would lose.
    <Touchable aria-label={fullLabel} onPress={onPress} box={styles.tool}>
      <Icon name={icon} colour={isSpent ? 'border' : 'accent'} />
      <Text size="caption" centred strong={!isSpent} colour={isSpent ? 'muted' : 'accent'}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One page large, the rest in a strip, and the tools that change the large one. */
export function PageReview({ pages, onRetake }: { pages: ScannedPages; onRetake(): void }): ReactNode {
  const [room, setRoom] = useState<Size>({ width: 0, height: 0 });
  const { all, index } = pages;
  const page = all[index];
  const place = `Page ${index + 1} of ${all.length}`;
  const hasSeveral = all.length > 1;
  return (
    <Column flex={1}>
      <Column flex={1} style={{ backgroundColor: useColours().mutedWash }}>
        <View
          style={styles.stage}
          onLayout={({ nativeEvent: { layout } }) => setRoom({ width: layout.width, height: layout.height })}
        >
          <View style={StyleSheet.absoluteFill}>
            {page && <PagePicture page={page} room={room} label={place} />}
          </View>
        </View>
        <Text
          role="status"
          aria-live="polite"
          size="caption"
          colour="muted"
          centred
          figure
          style={styles.place}
        >
          {place}
        </Text>
        {hasSeveral && <Thumbnails pages={pages} />}
      </Column>
      <Row gap={0} padding={4} justify="center" align="stretch">
        <Tool label="Retake" icon="camera" onPress={onRetake} />
        <Tool label="Rotate" icon="rotate" onPress={pages.rotate} />
        {hasSeveral && (
          <>
            <Tool
              label="Earlier"
              fullLabel="Move earlier"
              icon="previous"
              isSpent={index === 0}
              onPress={() => pages.move(-1)}
            />
            <Tool
              label="Later"
              fullLabel="Move later"
              icon="forward"
              isSpent={index === all.length - 1}
              onPress={() => pages.move(1)}
            />
          </>
        )}
        <Tool label="Remove" icon="remove" onPress={pages.remove} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  stage: { flex: 1, margin: 16, marginBottom: 0 },
  place: { flexShrink: 0, paddingVertical: 8 },
  strip: { flexGrow: 0, flexShrink: 0 },
  stripContent: { flexGrow: 1, justifyContent: 'center', gap: 8, paddingHorizontal: 16, paddingBottom: 12 },
  thumbnail: { alignItems: 'center', padding: 4, borderWidth: 2, borderRadius: RADIUS.control },
  tool: {
    flex: 1,
    maxWidth: 96,
    alignItems: 'center',
    gap: 4,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
  },
});

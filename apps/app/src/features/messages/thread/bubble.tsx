import { formatSize, LONDON, wallClock } from '@portal/domain';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Entry } from '@/state/outbox/entry';
import { useAppSelector, useIdentity } from '@/state/store';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { type Colours, RADIUS, TARGET, useColours } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import type { ShownPost } from '../unsent';

type Look = Record<'ground' | 'edge' | 'ink' | 'faint', keyof Colours>;

const LOOKS = {
  own: { ground: 'accent', edge: 'accent', ink: 'onAccent', faint: 'onAccent' },
  theirs: { ground: 'surface', edge: 'hairline', ink: 'text', faint: 'muted' },
  note: { ground: 'warningWash', edge: 'warning', ink: 'text', faint: 'warning' },
  removed: { ground: 'page', edge: 'hairline', ink: 'muted', faint: 'muted' },
} satisfies Record<string, Look>;

function lookOf({ isRemoved, isNote }: ShownPost, isOwn: boolean): Look {
  if (isRemoved) return LOOKS.removed;
  if (isNote) return LOOKS.note;
  return isOwn ? LOOKS.own : LOOKS.theirs;
}

function useProgressWords(entry: Entry | undefined): string | undefined {
  return useAppSelector(({ session, outbox: { progress } }) => {
    if (!entry) return undefined;
    if (entry.refusal) return 'Not sent';
    if (!session.isReachable) return 'Waiting for a connection';
    return progress?.id === entry.id ? `Sending ${progress.percent}%` : 'Sending…';
  });
}

interface BubbleProps {
  post: ShownPost;
  /** The first of several that one person wrote together. */
  startsRun: boolean;
  onOpen(post: ShownPost): void;
  onOptions(post: ShownPost): void;
}

function Content({ post, look, onOpen }: Pick<BubbleProps, 'post' | 'onOpen'> & { look: Look }): ReactNode {
  const { file } = post;
  if (!file) {
    return (
      <Text selectable colour={look.ink}>
        {post.isRemoved ? 'Message removed' : post.text}
      </Text>
    );
  }
  return (
    <Touchable
      aria-label={`Open ${file.name}`}
      disabled={Boolean(post.unsent)}
      onPress={() => onOpen(post)}
      hoverGround={look.ground}
      box={styles.file}
    >
      <Icon name={file.mime === 'application/pdf' ? 'file' : 'image'} colour={look.ink} size={28} />
      <Column style={styles.shrinks}>
        <Text size="small" strong colour={look.ink} numberOfLines={2}>
          {file.name}
        </Text>
        <Text size="caption" colour={look.faint}>
          {formatSize(file.sizeBytes)}
        </Text>
      </Column>
    </Touchable>
  );
}

export const Bubble = memo(function Bubble({ post, startsRun, onOpen, onOptions }: BubbleProps): ReactNode {
  const colours = useColours();
  const isOwn = post.authorId === useIdentity().userId;
  const look = lookOf(post, isOwn);
  const progress = useProgressWords(post.unsent);
  const refusal = post.unsent?.refusal;
  const time = wallClock(new Date(post.createdAt), LONDON).time;
  return (
    <Column gap={2} align={isOwn ? 'flex-end' : 'flex-start'} style={{ paddingTop: startsRun ? 12 : 4 }}>
      {startsRun && !isOwn && (
        <Text size="caption" strong colour="muted" style={styles.author}>
          {post.authorName}
        </Text>
      )}
      <Row gap={0} style={isOwn ? styles.ownWidth : styles.theirWidth}>
        {isOwn && !post.isRemoved && (
          <Touchable
            aria-label={`Options for your message of ${time}`}
            onPress={() => onOptions(post)}
            box={styles.options}
          >
            <Icon name={refusal ? 'alert' : 'more'} colour={refusal ? 'bad' : 'border'} size={16} />
          </Touchable>
        )}
        <Column
          style={[
            styles.bubble,
            isOwn ? styles.ownCorner : styles.theirCorner,
            { backgroundColor: colours[look.ground], borderColor: colours[look.edge] },
          ]}
        >
          <Content post={post} look={look} onOpen={onOpen} />
          <Row gap={4} justify="flex-end">
            {post.isNote && <Icon name="lock" colour={look.faint} size={12} />}
            <Text size="caption" figure colour={look.faint}>
              {`${post.isNote ? 'Internal note · ' : ''}${progress ?? time}`}
            </Text>
          </Row>
        </Column>
      </Row>
      {refusal && (
        <Text size="caption" colour="bad" role="alert">
          {refusal.message}
        </Text>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  author: { paddingHorizontal: 4 },
  ownWidth: { maxWidth: '94%' },
  theirWidth: { maxWidth: '84%' },
  options: { width: TARGET, alignItems: 'center', justifyContent: 'center', borderRadius: TARGET / 2 },
  bubble: {
    flexShrink: 1,
    maxWidth: 560,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    paddingHorizontal: 12,
    paddingTop: 8,
    paddingBottom: 4,
  },
  ownCorner: { borderBottomRightRadius: 4 },
  theirCorner: { borderTopLeftRadius: 4 },
  file: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  shrinks: { flexShrink: 1 },
});

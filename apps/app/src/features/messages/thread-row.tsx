import type { Thread } from '@portal/contract';
import { briefMoment } from '@portal/domain';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDeviceDate } from '@/state/device-clock';
import { useAppSelector, useIdentity } from '@/state/store';
import { Avatar } from '@/ui/avatar';
import { Count } from '@/ui/count';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';
import { entityNameOf, threadsPath } from './wording';

interface ThreadRowProps {
  thread: Thread;
  /** For a list that spans entities. */
  namesEntity?: boolean;
  isCurrent?: boolean;
  replace?: boolean;
}

export const ThreadRow = memo(function ThreadRow({
  thread,
  namesEntity,
  isCurrent,
  replace,
}: ThreadRowProps): ReactNode {
  const { userId, role } = useIdentity();
  const { id, subject, last, unreadCount } = thread;
  const isWaiting = useAppSelector(({ outbox }) => outbox.entries.some(({ recordId }) => recordId === id));
  const today = useDeviceDate();
  const isUnread = unreadCount > 0;
  return (
    <Touchable
      href={`${threadsPath(role)}/${id}`}
      replace={replace}
      aria-current={isCurrent || undefined}
      ground={isCurrent ? 'accentWash' : undefined}
      hoverGround={isCurrent ? 'accentWash' : 'hover'}
      box={styles.row}
    >
      {namesEntity && <Avatar name={thread.entityName} isPerson={thread.entityKind === 'personal'} />}
      <Column flex={1}>
        <Row gap={8} justify="space-between">
          <Text strong numberOfLines={1}>
            {subject}
          </Text>
          <Text
            size="caption"
            figure
            strong={isUnread}
            colour={isUnread ? 'accent' : 'muted'}
            style={styles.whole}
          >
            {isWaiting ? 'Not sent yet' : briefMoment(last.at, today)}
          </Text>
        </Row>
        {namesEntity && (
          <Text size="caption" colour="muted" numberOfLines={1}>
            {entityNameOf(thread, role)}
          </Text>
        )}
        <Row gap={4}>
          {last.isNote && <Icon name="lock" colour="warning" size={14} />}
          <Text size="small" colour={isUnread ? 'text' : 'muted'} numberOfLines={1} style={styles.preview}>
            {`${last.authorId === userId ? 'You' : last.authorName}${last.isNote ? ' (note)' : ''}: ${last.preview}`}
          </Text>
          <Count count={unreadCount} label={`${unreadCount} unread`} />
        </Row>
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 16, paddingVertical: 12 },
  whole: { flexShrink: 0 },
  preview: { flex: 1 },
});

import type { Thread } from '@portal/contract';
import { isStaff } from '@portal/domain';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { type Read, useRead } from '@/state/requests';
import { useIdentity } from '@/state/store';
import { AboveKeyboard } from '@/ui/above-keyboard';
import { IconButton } from '@/ui/button';
import { Column, Divider, Row } from '@/ui/layout';
import { usePageTitle } from '@/ui/screen';
import { SectionNote } from '@/ui/section';
import { Loaded } from '@/ui/states';
import { Heading, Text } from '@/ui/text';
import { useColours } from '@/ui/theme';
import { useFollowEntity } from '../../switcher/follow-entity';
import { useUnsentThreads } from '../unsent';
import { entityNameOf, otherClientsIn, threadsPath } from '../wording';
import { AboutThread } from './about-thread';
import { Composer } from './composer';
import { PostList, UnsentPostList } from './post-list';

/** One that was started offline is shown from the outbox, and until the server's own takes its place. */
function useThread(threadId: string): Read<Thread> & { isUnsent: boolean } {
  const unsent = useUnsentThreads().find(({ id }) => id === threadId);
  const [standIn] = useState(unsent);
  const read = useRead('getThread', unsent ? null : { params: { threadId } });
  return {
    ...read,
    data: unsent ?? read.data ?? (read.error ? undefined : standIn),
    isUnsent: Boolean(unsent),
  };
}

function FollowEntity({ entityId }: { entityId: string | undefined }): ReactNode {
  useFollowEntity(entityId, '/messages');
  return null;
}

function Header({ thread, isUnsent }: { thread: Thread | undefined; isUnsent: boolean }): ReactNode {
  const { userId, role } = useIdentity();
  const [isOpen, setIsOpen] = useState(false);
  const title = thread?.subject ?? 'Message';
  usePageTitle('Messages');

  function readersOf(shown: Thread): string {
    const clients = otherClientsIn(shown, userId);
    if (!isStaff(role)) return `${['You', ...clients].join(', ')} and your accountant`;
    // A Personal entity has its client's own name.
    return [...new Set([entityNameOf(shown, role), clients.join(', ') || 'Staff only'])].join(' · ');
  }

  return (
    <Row gap={4} style={[styles.header, { backgroundColor: useColours().surface }]}>
      <IconButton label="Back to messages" icon="back" onPress={() => router.dismissTo(threadsPath(role))} />
      <Column flex={1}>
        <Heading level={1} size="body" numberOfLines={2}>
          {title}
        </Heading>
        {thread && (
          <Text size="caption" colour="muted" numberOfLines={1}>
            {readersOf(thread)}
          </Text>
        )}
      </Column>
      {thread && !isUnsent && (
        <IconButton label="People and links" icon="people" onPress={() => setIsOpen(true)} />
      )}
      {thread && isOpen && <AboutThread thread={thread} onClose={() => setIsOpen(false)} />}
    </Row>
  );
}

export function ThreadScreen({ threadId }: { threadId: string }): ReactNode {
  const { isUnsent, ...read } = useThread(threadId);
  const isForStaff = isStaff(useIdentity().role);
  return (
    <AboveKeyboard>
      {!isForStaff && <FollowEntity entityId={read.data?.entityId} />}
      <Header thread={read.data} isUnsent={isUnsent} />
      <Divider />
      <Loaded from={read}>
        {(thread) => {
          const posts = isUnsent ? <UnsentPostList thread={thread} /> : <PostList thread={thread} />;
          if (!thread.isClosed) return <Composer thread={thread}>{posts}</Composer>;
          return (
            <>
              {posts}
              <Divider />
              <SectionNote>
                This engagement has ended, so the thread can be read but not added to.
              </SectionNote>
            </>
          );
        }}
      </Loaded>
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: 8, paddingVertical: 4 },
});

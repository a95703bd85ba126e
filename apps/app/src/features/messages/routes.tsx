import { useLocalSearchParams, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { ListBesideDetail, UnlessBeside } from '../shell/list-beside-detail';
import { ThreadScreen } from './thread/thread-screen';
import { ThreadsScreen } from './threads-screen';

export function MessagesLayout(): ReactNode {
  return (
    <ListBesideDetail
      list={<ThreadsScreen />}
      isDetailOpen={usePathname().includes('/messages/')}
      isDetailLarge
    />
  );
}

export function ThreadList(): ReactNode {
  return (
    <UnlessBeside>
      <ThreadsScreen />
    </UnlessBeside>
  );
}

export function ThreadDetail(): ReactNode {
  const { threadId } = useLocalSearchParams<{ threadId: string }>();
  return <ThreadScreen key={threadId} threadId={threadId} />;
}

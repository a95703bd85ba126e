import type { ReactNode } from 'react';
import { useList, useRead } from '@/state/requests';
import { POSTS_AT_A_TIME } from './thread/use-posts';

const MOST_THREADS = 3;

function KeepThread({ threadId }: { threadId: string }): ReactNode {
  useRead('getThread', { params: { threadId } });
  useList('listPosts', { params: { threadId }, query: { limit: POSTS_AT_A_TIME } });
  return null;
}

/** Keeps a client's latest threads fetched, so that they open at once and with no connection. */
export function KeepThreads(): ReactNode {
  const threads = useList('listThreads', { query: {} }).data ?? [];
  return threads.slice(0, MOST_THREADS).map(({ id }) => <KeepThread key={id} threadId={id} />);
}

import type { Thread } from '@portal/contract';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { type List, useList, useWrite } from '@/state/requests';
import { useAppSelector } from '@/state/store';
import { type ShownPost, useUnsentPosts } from '../unsent';

export const POSTS_AT_A_TIME = 50;

/** Newest first, led by those that wait to be sent. */
export function usePosts(threadId: string): List<ShownPost> {
  const list = useList('listPosts', { params: { threadId }, query: { limit: POSTS_AT_A_TIME } });
  const unsent = useUnsentPosts(threadId);
  const data = useMemo(() => {
    const waiting = unsent.filter((post) => !list.data?.some(({ id }) => id === post.id));
    return waiting.length > 0 ? [...waiting, ...(list.data ?? [])] : list.data;
  }, [list.data, unsent]);
  return { ...list, data };
}

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Tells the server how far the person has read, but only while they can see the end of the thread. */
export function useMarkRead(
  { id: threadId, unreadCount }: Thread,
  posts: ShownPost[],
  isAtEnd: boolean,
): void {
  const write = useWrite('markThreadRead');
  const isInFront = useSyncExternalStore(onAppStateChange, () => AppState.currentState !== 'background');
  const isReachable = useAppSelector((state) => state.session.isReachable);
  const isReading = useIsFocused() && isInFront && isAtEnd;
  const postId =
    isReading && isReachable && unreadCount > 0 ? posts.find((post) => !post.unsent)?.id : undefined;
  // After a failure the thread simply stays unread.
  const mark = useEffectEvent((postId: string) =>
    write({ params: { threadId }, body: { postId } }).catch(() => {}),
  );
  useEffect(() => {
    if (postId) mark(postId);
  }, [postId]);
}

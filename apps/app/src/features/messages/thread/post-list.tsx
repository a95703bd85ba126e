import type { Thread } from '@portal/contract';
import { continuesRun, londonDate, postDayName } from '@portal/domain';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ActivityIndicator, FlatList, Platform, StyleSheet } from 'react-native';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { type ShownPost, useUnsentPosts } from '../unsent';
import { Bubble } from './bubble';
import { FileSheet } from './file-sheet';
import { PostOptions } from './post-options';
import { useMarkRead, usePosts } from './use-posts';

const NEAR_END_PX = 120;

interface PostsProps {
  thread: Thread;
  /** Newest first. */
  posts: ShownPost[];
  hasMore?: boolean;
  loadMore?(): void;
}

function dayAbove(post: ShownPost, earlier: ShownPost | undefined): string | null {
  const day = londonDate(new Date(post.createdAt));
  const isSameDay = earlier && londonDate(new Date(earlier.createdAt)) === day;
  return isSameDay || post.unsent ? null : postDayName(day, londonDate(new Date()));
}

/** Drawn upside down, so that it opens at the latest post and earlier ones load without moving it. */
function Posts({ thread, posts, hasMore, loadMore }: PostsProps): ReactNode {
  const list = useRef<FlatList<ShownPost>>(null);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const [opened, setOpened] = useState<ShownPost>();
  const [chosen, setChosen] = useState<ShownPost>();
  useMarkRead(thread, posts, isAtEnd);

  const justWrittenId = posts[0]?.unsent?.id;
  useEffect(() => {
    if (justWrittenId) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [justWrittenId]);

  function renderPost({ item: post, index }: { item: ShownPost; index: number }): React.JSX.Element {
    const earlier = posts[index + 1];
    const day = dayAbove(post, earlier);
    return (
      <Column style={styles.line}>
        {day && (
          <Text size="caption" strong centred colour="muted" style={styles.day}>
            {day}
          </Text>
        )}
        <Bubble
          post={post}
          startsRun={Boolean(day) || !continuesRun(earlier, post)}
          onOpen={setOpened}
          onOptions={setChosen}
        />
      </Column>
    );
  }

  return (
    <Column flex={1} role="log" aria-label="Messages in this thread" aria-live="off">
      <FlatList
        ref={list}
        inverted
        data={posts}
        keyExtractor={(post) => post.id}
        renderItem={renderPost}
        initialNumToRender={20}
        onEndReached={loadMore}
        onEndReachedThreshold={2}
        onScroll={({ nativeEvent }) => setIsAtEnd(nativeEvent.contentOffset.y < NEAR_END_PX)}
        scrollEventThrottle={100}
        maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_END_PX }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.select({ ios: 'interactive', android: 'on-drag' })}
        ListFooterComponent={
          hasMore ? <ActivityIndicator aria-label="Fetching earlier messages" style={styles.day} /> : null
        }
        contentContainerStyle={styles.content}
        tabIndex={0}
        style={styles.list}
      />
      {!isAtEnd && (
        <Column style={styles.jump}>
          <Button
            kind={thread.unreadCount > 0 ? 'primary' : 'secondary'}
            icon="down"
            label={thread.unreadCount > 0 ? `${thread.unreadCount} new` : 'Latest'}
            onPress={() => list.current?.scrollToOffset({ offset: 0, animated: false })}
          />
        </Column>
      )}
      {opened?.file && (
        <FileSheet
          thread={thread}
          postId={opened.id}
          file={opened.file}
          onClose={() => setOpened(undefined)}
        />
      )}
      {chosen && <PostOptions thread={thread} post={chosen} onClose={() => setChosen(undefined)} />}
    </Column>
  );
}

export function PostList({ thread }: { thread: Thread }): ReactNode {
  const list = usePosts(thread.id);
  return (
    <Column flex={1} style={styles.clipped}>
      <Loaded from={list}>
        {(posts) => <Posts thread={thread} posts={posts} hasMore={list.hasMore} loadMore={list.loadMore} />}
      </Loaded>
    </Column>
  );
}

export function UnsentPostList({ thread }: { thread: Thread }): ReactNode {
  return <Posts thread={thread} posts={useUnsentPosts(thread.id)} />;
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  list: { outlineOffset: -2 },
  content: { paddingVertical: 12 },
  line: { width: '100%', maxWidth: 880, alignSelf: 'center', paddingHorizontal: 16 },
  day: { paddingTop: 16, paddingBottom: 4 },
  jump: { position: 'absolute', right: 16, bottom: 12 },
});

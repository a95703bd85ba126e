import type { NewThread, Thread, ThreadPost } from '@portal/contract';
import { fileNameFor, postPreview } from '@portal/domain';
import { useMemo } from 'react';
import { randomUuid } from '@/platform/random';
import type { Entry } from '@/state/outbox/entry';
import { noRoom } from '@/state/outbox/use-change';
import { useAppSelector, useOutbox } from '@/state/store';
import type { ReadyFile } from '../capture/prepare-file';

/** A post as a thread shows it. One that the server does not have yet carries its place in the outbox. */
export type ShownPost = ThreadPost & { unsent?: Entry };

export interface Draft {
  text: string;
  files: ReadyFile[];
}

/** What stands in for the server's own records while an entry waits. It is stored with the entry. */
interface StandIn {
  post: ThreadPost;
  thread?: Thread;
}

function standInOf(entry: Entry): StandIn | undefined {
  return entry.standIn as StandIn | undefined;
}

function ownPost(
  id: string,
  authorId: string,
  content: Pick<ThreadPost, 'text' | 'file' | 'isNote'>,
): ThreadPost {
  return {
    ...content,
    id,
    authorId,
    authorName: 'You',
    isRemoved: false,
    createdAt: new Date().toISOString(),
  };
}

/** What waits in the outbox for one thread, newest first. */
export function useUnsentPosts(threadId: string): ShownPost[] {
  const entries = useAppSelector((state) => state.outbox.entries);
  return useMemo(() => {
    const own = entries.filter(({ recordId }) => recordId === threadId).reverse();
    return own.flatMap((unsent) => {
      const post = standInOf(unsent)?.post;
      return post ? { ...post, unsent } : [];
    });
  }, [entries, threadId]);
}

/** Threads that the server does not have yet, newest first. */
export function useUnsentThreads(): Thread[] {
  const entries = useAppSelector((state) => state.outbox.entries);
  return useMemo(() => entries.flatMap((entry) => standInOf(entry)?.thread ?? []).reverse(), [entries]);
}

/** Queues each file and then the words as posts of their own. It resolves to whatever the device had no room for. */
export function useSendDraft(
  { id: threadId, entityId, subject }: Thread,
  authorId: string,
): (draft: Draft, isNote: boolean) => Promise<Draft> {
  const outbox = useOutbox();
  function entryFor(content: Pick<ThreadPost, 'text' | 'file' | 'isNote'>) {
    const id = randomUuid();
    const standIn: StandIn = { post: ownPost(id, authorId, content) };
    return { params: { threadId, postId: id }, entry: { id, entityId, recordId: threadId, standIn } };
  }

  async function queueFile({ name: picked, mime, bytes }: ReadyFile, isNote: boolean): Promise<void> {
    const name = fileNameFor(picked, mime);
    const file = { mime, sizeBytes: bytes.length };
    const { params, entry } = entryFor({ text: '', file: { ...file, name }, isNote });
    const input = { params, query: { name, as: isNote ? 'note' : 'message' } };
    await outbox.queue({ ...entry, name: 'sendPostFile', input, label: name, file }, bytes);
  }

  async function queueText(text: string, isNote: boolean): Promise<void> {
    const { params, entry } = entryFor({ text, file: null, isNote });
    const label = `${isNote ? 'Note' : 'Message'} in “${subject}”`;
    await outbox.queue({ ...entry, name: 'sendPost', input: { params, body: { text, isNote } }, label });
  }

  return async ({ text, files }, isNote) => {
    const unstored: Draft = { text: '', files: [] };
    for (const file of files) await queueFile(file, isNote).catch(() => unstored.files.push(file));
    if (text.trim()) await queueText(text.trim(), isNote).catch(() => Object.assign(unstored, { text }));
    return unstored;
  };
}

/** Resolves to the thread's id once it is sent or queued, and rejects with an `ApiError` if it is refused there and then. */
export function useStartThread(
  authorId: string,
): (body: NewThread, known: Pick<Thread, 'entityName' | 'entityKind' | 'members'>) => Promise<string> {
  const outbox = useOutbox();
  return async (body, known) => {
    const id = randomUuid();
    const { entityId, obligationId = null, subject, text, isInternal } = body;
    const post = ownPost(id, authorId, { text, file: null, isNote: isInternal });
    const last = {
      authorId,
      authorName: 'You',
      isNote: isInternal,
      preview: postPreview(post),
      at: post.createdAt,
    };
    const thread = {
      ...known,
      id,
      entityId,
      obligationId,
      subject,
      isInternal,
      isClosed: false,
      unreadCount: 0,
      last,
    };
    const standIn: StandIn = { post, thread };
    const input = { params: { threadId: id }, body };
    const result = await outbox
      .change({
        id,
        name: 'startThread',
        input,
        label: `New message “${subject}”`,
        entityId,
        recordId: id,
        standIn,
      })
      .catch(noRoom);
    if (result?.error) throw result.error;
    return id;
  };
}

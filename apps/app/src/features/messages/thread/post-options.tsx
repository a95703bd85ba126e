import type { Thread } from '@portal/contract';
import type { ReactNode } from 'react';
import { copyText } from '@/platform/clipboard';
import { useChange } from '@/state/outbox/use-change';
import { useOutbox } from '@/state/store';
import { useAction, useToast } from '@/state/use-action';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import type { ShownPost } from '../unsent';

/** What its writer can do with a post. */
export function PostOptions({
  thread,
  post,
  onClose,
}: {
  thread: Thread;
  post: ShownPost;
  onClose(): void;
}): ReactNode {
  const outbox = useOutbox();
  const remove = useChange('removePost');
  const toast = useToast();
  const { run } = useAction();
  const { unsent } = post;
  const closeAnd = (work: () => Promise<unknown>) => (): void => {
    onClose();
    run(work);
  };
  const wording = {
    entityId: thread.entityId,
    label: `Remove a message from “${thread.subject}”`,
    done: 'Removed',
  };
  return (
    <Sheet title={post.file?.name ?? (post.isNote ? 'Your note' : 'Your message')} onClose={onClose} isFlush>
      {unsent?.refusal && (
        <ListRow
          title="Try again"
          leading={<Icon name="retry" colour="accent" />}
          onPress={closeAnd(() => outbox.retry(unsent))}
        />
      )}
      {!post.file && (
        <ListRow
          title="Copy the text"
          leading={<Icon name="copy" colour="accent" />}
          onPress={closeAnd(() => copyText(post.text).then(() => toast('Copied')))}
        />
      )}
      <ListRow
        title={unsent ? 'Discard' : 'Remove for everyone'}
        subtitle={
          unsent
            ? 'It will be deleted from this device.'
            : 'This cannot be undone. The thread will show that something was removed.'
        }
        leading={<Icon name="remove" colour="bad" />}
        onPress={closeAnd(() =>
          unsent
            ? outbox.discard(unsent.id)
            : remove({ params: { threadId: thread.id, postId: post.id } }, wording),
        )}
      />
    </Sheet>
  );
}

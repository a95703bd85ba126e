import { isStaff } from '@portal/domain';
import { useCallback, useId } from 'react';
import { useRead } from '@/state/requests';
import { useIdentity } from '@/state/store';
import type { Destination } from './destinations';

interface Waiting {
  /** For the `Count`. */
  count: { count: number; label: string; id: string };
  /** For the link, whose name stays the same while its description gives the count. */
  link: { 'aria-label': string; 'aria-describedby'?: string; accessibilityHint?: string };
}

/** How much waits at each destination. */
export function useWaiting(): (destination: Destination) => Waiting {
  const prefix = useId();
  const messages = useRead('countUnreadPosts', {}).data?.count ?? 0;
  const inbox = useRead('countInbox', isStaff(useIdentity().role) ? {} : null).data?.mine ?? 0;
  return useCallback(
    ({ route, label: name, counts }) => {
      const count = counts ? { messages, inbox }[counts] : 0;
      const label = `${count} ${counts === 'inbox' ? 'waiting' : 'unread'}`;
      const id = prefix + route;
      const description = count > 0 && { 'aria-describedby': id, accessibilityHint: label };
      return { count: { count, label, id }, link: { 'aria-label': name, ...description } };
    },
    [prefix, messages, inbox],
  );
}

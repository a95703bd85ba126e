import type { SentMessage } from '@portal/contract';
import { formatDate, LONDON, type MessageProblem, wallClock } from '@portal/domain';
import type { ReactNode } from 'react';
import { Badge } from '@/ui/badge';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';

const STATES = {
  waiting: { label: 'Waiting', tone: 'warning' },
  sent: { label: 'Sent', tone: 'good' },
  failed: { label: 'Failed', tone: 'bad' },
} as const;

const PROBLEMS: Record<MessageProblem, string> = {
  mail_rejected: 'The mail server rejected it. Check their address.',
  unreachable: 'The service that sends it was not available.',
  app_removed: 'The app is no longer on that phone.',
  push_refused: 'The push service refused it. The server’s log says why.',
};

/** With `onOpen` it names its reader, and leads to them. */
export function MessageRow({ message, onOpen }: { message: SentMessage; onOpen?(): void }): ReactNode {
  const { title, channel, state, problem, userId, userName } = message;
  const { date, time } = wallClock(new Date(message.at), LONDON);
  const how = channel === 'email' ? 'E-mail' : 'Push';
  return (
    <ListRow
      title={title}
      subtitle={`${how}${onOpen ? ` to ${userName}` : ''} · ${formatDate(date)}, ${time}`}
      trailing={!onOpen && <Badge {...STATES[state]} />}
      href={onOpen && `/staff/people/${userId}`}
      onPress={onOpen}
    >
      {problem && (
        <Text size="small" colour={STATES[state].tone}>
          {PROBLEMS[problem]}
          {state === 'waiting' && ' It will be tried again.'}
        </Text>
      )}
    </ListRow>
  );
}

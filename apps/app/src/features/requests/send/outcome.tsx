import type { RequestsSent } from '@portal/contract';
import { counted, MAX_REQUEST_ITEMS } from '@portal/domain';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { WHY_UNREACHABLE } from '../wording';

type Reason = RequestsSent['skipped'][number]['reason'];

export const SKIP_REASONS: Record<Reason, string> = {
  already_asked: 'All of this has already been asked for',
  done: 'The deadline is done',
  ended: 'The engagement has ended',
  removed: 'The deadline was removed',
  full: `The checklist would pass ${MAX_REQUEST_ITEMS} items`,
};

const MOST_NAMES = 50;

export function sentInWords({ sent }: RequestsSent): string {
  return sent.length === 0 ? 'Nothing was sent' : `${counted(sent.length, 'request')} sent`;
}

function names(entities: readonly { entityName: string }[]): string {
  const shown = entities.slice(0, MOST_NAMES).map(({ entityName }) => entityName);
  const extra = entities.length - MOST_NAMES;
  return extra > 0 ? `${shown.join(', ')} and ${extra} more` : shown.join(', ');
}

/** Says who was left out of a request, and who will not hear of it. */
export function Outcome({ outcome, onClose }: { outcome: RequestsSent; onClose(): void }): ReactNode {
  const { skipped, unreachable } = outcome;
  const reasons = [...new Set(skipped.map(({ reason }) => reason))];
  return (
    <Sheet title={sentInWords(outcome)} onClose={onClose} footer={<Button label="OK" onPress={onClose} />}>
      {unreachable.length > 0 && (
        <Notice tone="warning" icon="mail" title="Nobody could be told for">
          {`${names(unreachable)}. ${WHY_UNREACHABLE}`}
        </Notice>
      )}
      {reasons.map((reason) => (
        <Notice key={reason} tone="muted" title={`Left out. ${SKIP_REASONS[reason]}`}>
          {names(skipped.filter((one) => one.reason === reason))}
        </Notice>
      ))}
    </Sheet>
  );
}

import type { RecordsRequest } from '@portal/contract';
import { formatDate, isStaff, timeLeft } from '@portal/domain';
import type { ReactNode } from 'react';
import { useIdentity } from '@/state/store';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { countMissing, type ShownItem } from '../unsent-work';
import { useToday } from '../use-requests';

/** How far along a checklist is and when it is wanted, or why nothing more is needed. */
export function Summary({ request, items }: { request: RecordsRequest; items: ShownItem[] }): ReactNode {
  const isForStaff = isStaff(useIdentity().role);
  const today = useToday(request);
  const { status, wantedBy } = request;
  const missingCount = countMissing(items);
  const doneCount = items.length - missingCount;
  if (status === 'withdrawn' || status === 'closed') {
    return (
      <Notice tone="muted" icon="lock" title={`This request is ${status}`}>
        Nothing more is needed. Files that were sent are still under Documents.
      </Notice>
    );
  }
  if (status === 'complete') {
    return (
      <Notice tone="good" icon="done" title="Everything is accepted">
        No more reminders will be sent about these records.
      </Notice>
    );
  }
  const isLate = wantedBy < today;
  return (
    <Column gap={8}>
      <Row wrap justify="space-between" style={{ rowGap: 0 }}>
        <Text size="small" strong figure role="status">
          {`${doneCount} of ${items.length} ${isForStaff ? 'received' : 'done'}`}
        </Text>
        {missingCount > 0 && (
          <Text size="small" strong={isLate} colour={isLate ? 'bad' : 'muted'}>
            {`${timeLeft(wantedBy, today)} · ${formatDate(wantedBy, today)}`}
          </Text>
        )}
      </Row>
      <ProgressBar label="Items done" percent={Math.round((100 * doneCount) / items.length)} />
    </Column>
  );
}

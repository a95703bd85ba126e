import type { RecordsRequest } from '@portal/contract';
import { counted, formatDate, isStaff } from '@portal/domain';
import type { ReactNode } from 'react';
import { useIdentity } from '@/state/store';
import { Badge } from '@/ui/badge';
import { Icon } from '@/ui/icon';
import { IconTile } from '@/ui/icon-tile';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { countMissing, useShownItems } from './unsent-work';
import { isClosedRequest } from './use-requests';
import { requestHref } from './wording';

function Standing({ request }: { request: RecordsRequest }): ReactNode {
  const isForStaff = isStaff(useIdentity().role);
  const missingCount = countMissing(useShownItems(request));
  const { status, toReviewCount, chasing } = request;
  if (isClosedRequest(request)) return <Badge tone="muted" icon="lock" label="Closed" />;
  if (status === 'complete') return <Badge tone="good" icon="done" label="All accepted" />;
  if (!isForStaff) {
    return missingCount > 0 ? (
      <Badge tone="warning" icon="toDo" label={`${counted(missingCount, 'item')} to send`} />
    ) : (
      <Badge tone="accent" icon="clock" label="Nothing more to send" />
    );
  }
  return (
    <>
      {toReviewCount > 0 && <Badge tone="accent" icon="show" label={`${toReviewCount} to review`} />}
      {missingCount > 0 && <Badge tone="warning" icon="toDo" label={`${missingCount} missing`} />}
      {chasing?.isPaused && <Badge tone="muted" icon="pause" label="Chasing paused" />}
    </>
  );
}

export function RequestRow(props: { request: RecordsRequest; namesDeadline?: boolean }): ReactNode {
  const { request, namesDeadline } = props;
  const wanted = `Wanted by ${formatDate(request.wantedBy)}`;
  return (
    <ListRow
      href={requestHref(useIdentity().role, request.id)}
      title={request.title}
      subtitle={namesDeadline ? `${request.obligationName} · ${wanted}` : wanted}
      leading={<IconTile icon="checklist" tone="accent" />}
      trailing={<Icon name="forward" />}
    >
      <Row wrap gap={4} style={{ marginTop: 4 }}>
        <Standing request={request} />
      </Row>
    </ListRow>
  );
}

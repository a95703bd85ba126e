import type { RecordsRequest } from '@portal/contract';
import { isItemMissing } from '@portal/domain';
import { useLocalSearchParams } from 'expo-router';
import { memo, type ReactNode, useState } from 'react';
import { useRead } from '@/state/requests';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { useFirstThenAll } from '@/ui/use-first-then-all';
import { ownName } from '../../switcher/current-entity';
import { useFollowEntity } from '../../switcher/follow-entity';
import { countMissing, type ShownItem, useShownItems } from '../unsent-work';
import { isClosedRequest, useMyRequests } from '../use-requests';
import type { ItemFile } from './file-row';
import { FileSheet } from './file-sheet';
import { ItemCard } from './item-card';
import { Summary } from './summary';
import { useClientActions } from './use-client-actions';
import { useSteadyOrder } from './use-steady-order';

const WHAT_IS_LEFT_FIRST = ['returned', 'missing', 'sent', 'accepted'] as const;
const ITEMS_IN_VIEW = 6;

const Item = memo(function Item(props: {
  request: RecordsRequest;
  item: ShownItem;
  isNext: boolean;
}): ReactNode {
  const { request, item } = props;
  const [file, setFile] = useState<ItemFile>();
  // The sheets outlive the buttons, so that a scan under way survives a change made elsewhere.
  const { shown, buttons, sheets } = useClientActions(props);
  return (
    <>
      <ItemCard item={shown} onOpenFile={setFile}>
        {item.state !== 'accepted' && !isClosedRequest(request) && buttons}
      </ItemCard>
      {sheets}
      {file && <FileSheet file={file} onClose={() => setFile(undefined)} />}
    </>
  );
});

function NothingLeft({ items }: { items: ShownItem[] }): ReactNode {
  return items.some(({ isQueued }) => isQueued) ? (
    <Notice tone="warning" icon="clock" title="Nearly there">
      Some of this is still only on this device. Keep the portal open, or open it again when you are online.
    </Notice>
  ) : (
    <Notice tone="good" icon="done" title="That is everything. Thank you">
      Your accountant will check it, and tell you if anything else is needed.
    </Notice>
  );
}

function Checklist({ request }: { request: RecordsRequest }): ReactNode {
  const items = useSteadyOrder(useShownItems(request), WHAT_IS_LEFT_FIRST);
  const drawn = useFirstThenAll(items, ITEMS_IN_VIEW);
  const next = items.find(({ state }) => isItemMissing(state));
  const isUnderWay = request.status === 'open' || request.status === 'in_review';
  return (
    <>
      <Summary request={request} items={items} />
      {isUnderWay && Boolean(request.message) && (
        <Text size="small" colour="muted" selectable>
          {request.message}
        </Text>
      )}
      <Column gap={12}>
        {drawn.map((item) => (
          <Item key={item.id} request={request} item={item} isNext={item === next} />
        ))}
      </Column>
      {isUnderWay && countMissing(items) === 0 && <NothingLeft items={items} />}
    </>
  );
}

export function ClientRequestScreen(): ReactNode {
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  const fetched = useRead('getRequest', { params: { requestId } });
  const request = useMyRequests().find(({ id }) => id === requestId) ?? fetched.data;
  useFollowEntity(request?.entityId, '/dashboard');
  return (
    <Screen
      title={request?.title ?? 'Checklist'}
      subtitle={
        request &&
        `${ownName({ kind: request.entityKind, name: request.entityName })} · ${request.obligationName} · ${request.taxYear}`
      }
      back={{ label: 'Dashboard', href: '/dashboard' }}
      maxWidth={720}
    >
      <Loaded from={{ ...fetched, data: request }}>
        {(data) => <Checklist key={data.id} request={data} />}
      </Loaded>
    </Screen>
  );
}

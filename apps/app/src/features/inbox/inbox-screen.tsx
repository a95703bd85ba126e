import { type InboxItem, type InboxView, MAX_DISMISSED_AT_ONCE } from '@portal/contract';
import { mayDismissFromInbox } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { useChange } from '@/state/outbox/use-change';
import { useList, useRead } from '@/state/requests';
import { useAction } from '@/state/use-action';
import { Button } from '@/ui/button';
import { Chips } from '@/ui/chips';
import { LongList } from '@/ui/long-list';
import { Screen } from '@/ui/screen';
import { Confirm } from '@/ui/sheet';
import { EmptyState } from '@/ui/states';
import { Tabs } from '@/ui/tabs';
import { InboxRow } from './inbox-row';

const KINDS = [
  { value: 'all', label: 'All' },
  { value: 'message', label: 'Messages' },
  { value: 'answer', label: 'Answers' },
  { value: 'upload', label: 'Uploads' },
  { value: 'signed', label: 'Signatures' },
  { value: 'idCheck', label: 'ID' },
] as const;

/** Items go from the screen at once, and come back if the server refuses. */
function useDismissal(): { goneIds: ReadonlySet<string>; dismiss(items: InboxItem[]): void } {
  const send = useChange('dismissInboxItems');
  const { run } = useAction();
  const [goneIds, setGoneIds] = useState<ReadonlySet<string>>(new Set());

  function dismiss(items: InboxItem[]): void {
    const ids = items.map(({ id }) => id);
    const what = items.length === 1 ? `“${items[0]?.title}”` : `${items.length} items`;
    setGoneIds((before) => new Set([...before, ...ids]));
    run(() =>
      send(
        { body: { ids } },
        { entityId: null, label: `Mark ${what} as done`, done: 'Marked as done' },
      ).catch((error: unknown) => {
        setGoneIds((before) => new Set([...before].filter((id) => !ids.includes(id))));
        throw error;
      }),
    );
  }
  return { goneIds, dismiss };
}

export function InboxScreen(): ReactNode {
  const [view, setView] = useState<InboxView>('mine');
  const [kind, setKind] = useState<(typeof KINDS)[number]['value']>('all');
  const [clearing, setClearing] = useState<InboxItem[]>();
  const counts = useRead('countInbox', {}).data;
  const list = useList('listInbox', { query: { view, kind: kind === 'all' ? undefined : kind } });
  const { goneIds, dismiss } = useDismissal();
  const items = list.data?.filter(({ id }) => !goneIds.has(id));
  const clearable =
    items?.filter((item) => mayDismissFromInbox(item.kind)).slice(0, MAX_DISMISSED_AT_ONCE) ?? [];
  const views = [
    { value: 'mine', label: 'Mine', count: counts?.mine },
    { value: 'everyone', label: 'Everyone’s', count: counts?.everyone },
  ] as const;
  const empty = (
    <EmptyState
      icon="inbox"
      tone="good"
      title="Nothing is waiting"
      message="Clients’ messages, answers, uploads, signatures and ID arrive here, and leave once they are dealt with."
    />
  );
  return (
    <Screen
      title="Inbox"
      actions={
        clearable.length > 1 && (
          <Button
            icon="check"
            label={`Mark ${clearable.length} as done`}
            onPress={() => setClearing(clearable)}
          />
        )
      }
      maxWidth={960}
      hasOwnScroll
    >
      <Tabs label="Whose clients" options={views} value={view} onChange={setView} />
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={{ flexGrow: 0, flexShrink: 0 }}>
        <Chips label="Kind" options={KINDS} value={kind} onChange={setKind} />
      </ScrollView>
      <LongList list={{ ...list, data: items }} empty={empty} searchKey={`${view} ${kind}`}>
        {(item) => <InboxRow item={item} onDone={() => dismiss([item])} />}
      </LongList>
      {clearing && (
        <Confirm
          title={`Mark ${clearing.length} items as done?`}
          message="They leave the inbox for all staff. The messages and files themselves stay where they are."
          confirmLabel="Mark as done"
          onConfirm={() => dismiss(clearing)}
          onClose={() => setClearing(undefined)}
        />
      )}
    </Screen>
  );
}

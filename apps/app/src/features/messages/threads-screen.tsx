import { isStaff } from '@portal/domain';
import { usePathname } from 'expo-router';
import { memo, type ReactNode, useState } from 'react';
import { useIdentity } from '@/state/store';
import { Button } from '@/ui/button';
import { LongList } from '@/ui/long-list';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { Tabs } from '@/ui/tabs';
import { BusinessPicker } from '../people/pickers';
import { useCurrentEntity } from '../switcher/current-entity';
import { type Addressee, NewThreadSheet } from './new-thread';
import { ThreadRow } from './thread-row';
import { useThreads } from './use-threads';

const VIEWS = [
  { value: 'mine', label: 'Mine' },
  { value: 'unread', label: 'Unread' },
  { value: 'all', label: 'Everyone’s' },
] as const;

function Threads({ only, empty }: { only?: 'mine' | 'unread'; empty: ReactNode }): ReactNode {
  const path = usePathname();
  return (
    <LongList list={useThreads({ only })} empty={empty} searchKey={only ?? 'all'}>
      {(thread) => (
        <ThreadRow
          thread={thread}
          namesEntity
          isCurrent={path.endsWith(thread.id)}
          replace={path.includes('/messages/')}
        />
      )}
    </LongList>
  );
}

function NewButton({ onPress }: { onPress(): void }): ReactNode {
  return <Button kind="primary" icon="edit" label="New" fullLabel="New message" onPress={onPress} />;
}

function ClientThreads(): ReactNode {
  const entity = useCurrentEntity().data;
  const [isWriting, setIsWriting] = useState(false);
  const mayWrite = entity && !entity.endedOn;
  const write = (): void => setIsWriting(true);
  const empty = (
    <EmptyState
      icon="message"
      title="No messages yet"
      message="A quick question needs no meeting. Ask here, and we will tell you when there is an answer."
    >
      {mayWrite && <Button label="Ask a question" onPress={write} />}
    </EmptyState>
  );
  return (
    <Screen title="Messages" actions={mayWrite && <NewButton onPress={write} />} maxWidth={880} hasOwnScroll>
      <Threads empty={empty} />
      {isWriting && entity && <NewThreadSheet entity={entity} onClose={() => setIsWriting(false)} />}
    </Screen>
  );
}

function StaffThreads(): ReactNode {
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('mine');
  const [isPicking, setIsPicking] = useState(false);
  const [entity, setEntity] = useState<Addressee>();
  const empty =
    view === 'unread' ? (
      <EmptyState
        icon="done"
        tone="good"
        title="Nothing unread"
        message="You have read every thread that you are in."
      />
    ) : (
      <EmptyState
        icon="message"
        title="No messages yet"
        message="Choose New to write to a client, or to leave a note for colleagues."
      />
    );
  return (
    <Screen
      title="Messages"
      actions={<NewButton onPress={() => setIsPicking(true)} />}
      maxWidth={880}
      hasOwnScroll
    >
      <Tabs label="Whose threads" options={VIEWS} value={view} onChange={setView} />
      <Threads only={view === 'all' ? undefined : view} empty={empty} />
      {isPicking && (
        <BusinessPicker
          title="Which client?"
          withPersonal
          exceptIds={[]}
          onPick={setEntity}
          onClose={() => setIsPicking(false)}
        />
      )}
      {entity && <NewThreadSheet entity={entity} onClose={() => setEntity(undefined)} />}
    </Screen>
  );
}

export const ThreadsScreen = memo(function ThreadsScreen(): ReactNode {
  return isStaff(useIdentity().role) ? <StaffThreads /> : <ClientThreads />;
});

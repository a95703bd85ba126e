import type { ImportDetails } from '@portal/contract';
import { counted } from '@portal/domain';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useRead, useWrite } from '@/state/requests';
import { useAction } from '@/state/use-action';
import { Button } from '@/ui/button';
import { Card, Divided } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress-bar';
import { Screen } from '@/ui/screen';
import { Section, SectionNote } from '@/ui/section';
import { Confirm } from '@/ui/sheet';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { londonMoment } from '../letters/wording';
import { InviteEveryone } from '../people/invite-everyone';
import { RowList } from './row-list';
import { Tally } from './tally';

const MOST_KEPT_SHOWN = 100;

function Progress({ state, percentDone }: ImportDetails): ReactNode {
  const label = state === 'loading' ? 'Importing' : 'Undoing';
  return (
    <Card padding={16} gap={8}>
      <Text strong figure>{`${label}, ${percentDone}%`}</Text>
      <ProgressBar label={label} percent={percentDone} />
      <Text size="small" colour="muted">
        It carries on if you leave this page.
      </Text>
    </Card>
  );
}

function Undone({ kept }: ImportDetails): ReactNode {
  return (
    <>
      <Notice tone="good" icon="undo" title="This import was undone">
        {kept.length === 0
          ? 'What it added has been removed.'
          : 'What it added has been removed, apart from these clients, who have been worked on or invited since.'}
      </Notice>
      {kept.length > 0 && (
        <Section title={`${counted(kept.length, 'client')} kept`}>
          <Divided items={kept.slice(0, MOST_KEPT_SHOWN)}>
            {({ id, name }) => <ListRow title={name} href={`/staff/entities/${id}`} />}
          </Divided>
          {kept.length > MOST_KEPT_SHOWN && <SectionNote>The rest are under Clients.</SectionNote>}
        </Section>
      )}
    </>
  );
}

function Result({ details }: { details: ImportDetails }): ReactNode {
  const { state, counts, problems } = details;
  if (state === 'undoing') return <Progress {...details} />;
  if (state === 'undone') return <Undone {...details} />;
  return (
    <>
      {state === 'loading' && <Progress {...details} />}
      {state === 'stopped' && (
        <Notice tone="warning" title="This import has not finished">
          If it has stopped, import the same file again. Nothing is added twice.
        </Notice>
      )}
      {state === 'loaded' && (
        <Notice
          tone="good"
          icon="done"
          title={`${counted(counts.added + counts.updated, 'client')} imported`}
        >
          Their deadlines are on the work list.
        </Notice>
      )}
      <Tally counts={counts} />
      {state === 'loaded' && <InviteEveryone />}
      {problems.length > 0 && (
        <Section title="Rows to look at">
          <RowList rows={problems} total={counts.failed + counts.toCheck} />
        </Section>
      )}
    </>
  );
}

export function ImportResultScreen(): ReactNode {
  const params = { importId: useLocalSearchParams<{ importId: string }>().importId };
  const read = useRead('getImport', { params });
  const undo = useWrite('undoImport');
  const { run, isBusy } = useAction();
  const [isAsking, setIsAsking] = useState(false);
  const { data } = read;

  const actions = (
    <>
      {data?.canUndo && (
        <Button
          icon="undo"
          label={data.state === 'loading' ? 'Stop and undo' : 'Undo'}
          isBusy={isBusy}
          onPress={() => setIsAsking(true)}
        />
      )}
      {data?.state === 'loaded' && <Button kind="primary" label="Open the work list" href="/staff" />}
    </>
  );
  return (
    <Screen
      title={data?.fileName ?? 'Import'}
      subtitle={data && londonMoment(data.createdAt)}
      back={{ label: 'Import', href: '/staff/import' }}
      maxWidth={880}
      actions={actions}
    >
      <Loaded from={read}>{(details) => <Result details={details} />}</Loaded>
      {isAsking && (
        <Confirm
          title="Undo this import?"
          message="The clients, people and details that it added are removed. Any client who has been worked on or invited since is kept whole, and filings that it recorded stay."
          confirmLabel="Undo import"
          onConfirm={() => run(() => undo({ params }))}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Screen>
  );
}

import type { ImportRow } from '@portal/contract';
import { counted, ENTITY_KIND_NAMES } from '@portal/domain';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useAction } from '@/state/use-action';
import { Button } from '@/ui/button';
import { Chips } from '@/ui/chips';
import { Card, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { AccountantChoices } from './accountant-choices';
import { ColumnChoices } from './column-choices';
import { type ListedRow, RowList } from './row-list';
import { Tally } from './tally';
import type { Draft, useDraft } from './use-draft';

type View = 'failed' | 'toCheck' | 'ready' | 'columns' | 'accountants';
type Props = Omit<ReturnType<typeof useDraft>, 'draft' | 'open'> & { draft: Draft };

function viewOf({ outcome, problems }: ImportRow): View {
  if (outcome === 'failed') return 'failed';
  return problems.length > 0 ? 'toCheck' : 'ready';
}

function listed({ entity, contacts, deadlines, ...row }: ImportRow): ListedRow {
  const details = [
    ENTITY_KIND_NAMES[entity.kind],
    ...contacts.map(({ email }) => email),
    ...(deadlines.length > 0 ? [counted(deadlines.length, 'kind of deadline', 'kinds of deadline')] : []),
  ];
  return { ...row, name: entity.name, details: row.outcome === 'failed' ? [] : details };
}

export function PreviewScreen({ draft, isChecking, problem, change, start, close }: Props): ReactNode {
  const { run, isBusy } = useAction();
  const { preview, choices, strangers } = draft;
  const { added, updated, unchanged, failed, toCheck } = preview.counts;
  const fields = choices.columns ?? preview.columns.map(({ field }) => field);
  const rowsIn = (view: View): ImportRow[] => preview.rows.filter((row) => viewOf(row) === view);
  const readyCount = Math.max(rowsIn('ready').length, added + updated + unchanged - toCheck);
  const views = [
    { value: 'failed', label: 'Left out', count: failed },
    { value: 'toCheck', label: 'To check', count: toCheck },
    { value: 'ready', label: 'Ready', count: readyCount },
    { value: 'columns', label: 'Columns', count: undefined },
    { value: 'accountants', label: 'Accountants', count: strangers.length },
  ] as const;
  const offered = views.filter(({ count }) => count !== 0);
  const [chosen, setChosen] = useState(offered[0]?.value);
  const view = offered.find(({ value }) => value === chosen) ?? views[3];

  const unread = preview.columns.filter(
    ({ heading, examples }, at) => heading && examples.length > 0 && !fields[at],
  );
  const unassignedCount = preview.unknownAccountants.reduce((sum, { clientCount }) => sum + clientCount, 0);
  const notices = [
    ...(added + updated === 0 && unchanged > 0
      ? ['These clients are here already, so there is nothing to import.']
      : []),
    ...preview.notices,
    ...(unread.length > 0 && !preview.problem
      ? [`${counted(unread.length, 'column is', 'columns are')} left out: see Columns.`]
      : []),
    ...(unassignedCount > 0
      ? [`${counted(unassignedCount, 'client')} will have no accountant: see Accountants.`]
      : []),
  ];

  async function load(): Promise<void> {
    router.push(`/staff/import/${await start(draft)}`);
    close();
  }

  const actions = (
    <>
      <Button label="Cancel" onPress={close} />
      <Button
        kind="primary"
        label={`Import ${counted(added + updated, 'client')}`}
        isDisabled={problem !== null || (added + updated === 0 && !isChecking)}
        isBusy={isChecking || isBusy}
        onPress={() => run(load)}
      />
    </>
  );
  return (
    <Screen
      title="Check the list"
      subtitle={`${draft.fileName} · nothing is saved yet`}
      maxWidth={880}
      actions={actions}
    >
      {problem && (
        <>
          <Notice tone="bad" title="Your change could not be checked">
            {problem}
          </Notice>
          <Row>
            <Button icon="retry" label="Retry" onPress={() => change({})} />
          </Row>
        </>
      )}
      {preview.problem ? <Notice tone="bad">{preview.problem}</Notice> : <Tally counts={preview.counts} />}
      {notices.length > 0 && <Notice tone="accent">{notices.join('\n')}</Notice>}
      <Chips label="Show" options={offered} value={view.value} onChange={setChosen} />
      <Card>
        {view.value === 'columns' ? (
          <ColumnChoices
            columns={preview.columns}
            fields={fields}
            onChange={(columns) => change({ columns })}
          />
        ) : view.value === 'accountants' ? (
          <AccountantChoices draft={draft} onChange={change} />
        ) : (
          <RowList key={view.value} rows={rowsIn(view.value).map(listed)} total={view.count} />
        )}
      </Card>
    </Screen>
  );
}

import type { DeadlineChange } from '@portal/contract';
import { DEADLINE_CHANGES, formatDate, taskName } from '@portal/domain';
import type { ReactNode } from 'react';
import { Card, Column, Divided, Row } from '@/ui/layout';
import { Heading, Text } from '@/ui/text';

const GROUPS: Record<DeadlineChange['change'], { title: string; note?: string }> = {
  move: { title: 'Will move' },
  withdraw: { title: 'Will be removed' },
  settle: { title: 'Will be marked done' },
  add: { title: 'Will be added' },
  adopt: {
    title: 'Already added by hand',
    note: 'These keep their dates and notes, and the next ones follow by themselves.',
  },
  keep: {
    title: 'Will stay open',
    note: 'These are no longer called for, but are overdue, have been worked on or are for a VAT period that has ended. Delete any that are not owed.',
  },
};

function ChangeRow({ change }: { change: DeadlineChange }): ReactNode {
  const { before, periodLabel, dueDate } = change;
  const hasNewPeriod = before && before.periodLabel !== periodLabel;
  return (
    <Row align="flex-start" style={{ paddingHorizontal: 12, paddingVertical: 8 }}>
      <Column flex={1}>
        <Text size="small" strong>
          {taskName(change)}
        </Text>
        <Text size="caption" colour="muted">
          {hasNewPeriod ? `${periodLabel}\nwas ${before.periodLabel}` : periodLabel}
        </Text>
      </Column>
      <Column align="flex-end">
        <Text size="small" strong figure>
          {formatDate(dueDate)}
        </Text>
        {before && before.dueDate !== dueDate && (
          <Text size="caption" colour="muted" figure>
            {`was ${formatDate(before.dueDate)}`}
          </Text>
        )}
      </Column>
    </Row>
  );
}

/** What saving an edit will do to an entity's deadlines. */
export function DeadlineChanges({ changes }: { changes: readonly DeadlineChange[] }): ReactNode {
  return DEADLINE_CHANGES.map((kind) => {
    const rows = changes
      .filter(({ change }) => change === kind)
      .map((change, at) => ({ id: String(at), change }));
    if (rows.length === 0) return null;
    const { title, note } = GROUPS[kind];
    return (
      <Column key={kind} gap={4}>
        <Heading level={3}>{`${title} (${rows.length})`}</Heading>
        {note && (
          <Text size="small" colour="muted">
            {note}
          </Text>
        )}
        <Card>
          <Divided items={rows}>{({ change }) => <ChangeRow change={change} />}</Divided>
        </Card>
      </Column>
    );
  });
}

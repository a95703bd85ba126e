import type { ImportRow } from '@portal/contract';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Column, Divided, Divider, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { SectionNote } from '@/ui/section';
import { Text } from '@/ui/text';

export interface ListedRow extends Pick<ImportRow, 'line' | 'outcome' | 'problems'> {
  name: string;
  details?: string[];
}

const PAGE_ROWS = 25;

const OUTCOMES: Record<ImportRow['outcome'], ComponentProps<typeof Badge>> = {
  added: { label: 'New', tone: 'good', icon: 'add' },
  checked: { label: 'Checked', tone: 'good', icon: 'check' },
  updated: { label: 'Update', tone: 'accent', icon: 'edit' },
  unchanged: { label: 'Unchanged', tone: 'muted', icon: 'check' },
  repeated: { label: 'Same client', tone: 'muted', icon: 'link' },
  failed: { label: 'Left out', tone: 'bad', icon: 'cancelled' },
};

function FileRow({ row }: { row: ListedRow }): ReactNode {
  return (
    <ListRow
      title={row.name || 'No name'}
      subtitle={[`Line ${row.line}`, ...(row.details ?? [])].join(' · ')}
      trailing={<Badge {...OUTCOMES[row.outcome]} />}
    >
      {[...new Set(row.problems)].map((problem) => (
        <Row key={problem} gap={8} align="flex-start" style={{ marginTop: 4 }}>
          <Column style={{ paddingTop: 2 }}>
            <Icon name="alert" size={16} colour={row.outcome === 'failed' ? 'bad' : 'warning'} />
          </Column>
          <Text size="small">{problem}</Text>
        </Row>
      ))}
    </ListRow>
  );
}

/** `total` may be more than the server sent. */
export function RowList({ rows, total }: { rows: ListedRow[]; total: number }): ReactNode {
  const [shownCount, setShownCount] = useState(PAGE_ROWS);
  const shown = rows.slice(0, shownCount).map((row) => ({ ...row, id: String(row.line) }));
  return (
    <>
      <Divided items={shown}>{(row) => <FileRow row={row} />}</Divided>
      {total > shown.length && <Divider />}
      {rows.length > shown.length ? (
        <Button kind="plain" label="Show more rows" onPress={() => setShownCount(shownCount * 4)} />
      ) : (
        total > rows.length && (
          <SectionNote>{`And ${(total - rows.length).toLocaleString('en-GB')} more.`}</SectionNote>
        )
      )}
    </>
  );
}

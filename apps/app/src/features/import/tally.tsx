import type { ImportCounts } from '@portal/contract';
import type { ReactNode } from 'react';
import { Card, Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

export function Tally({ counts }: { counts: ImportCounts }): ReactNode {
  const figures = {
    'New clients': counts.added,
    'New people': counts.people,
    ...(counts.updated > 0 && { Updated: counts.updated }),
    ...(counts.unchanged > 0 && { Unchanged: counts.unchanged }),
    'Left out': counts.failed,
  };
  return (
    <Card padding={16}>
      <Row wrap gap={16} role="list">
        {Object.entries(figures).map(([label, count]) => (
          <Column key={label} role="listitem" accessible style={{ flexGrow: 1, minWidth: 88 }}>
            <Text
              size="title"
              strong
              figure
              colour={count === 0 ? 'muted' : label === 'Left out' ? 'bad' : 'text'}
            >
              {count.toLocaleString('en-GB')}
            </Text>
            <Text size="small" colour="muted">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

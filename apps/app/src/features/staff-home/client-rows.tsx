import type { EntitySummary } from '@portal/contract';
import {
  type CalendarDate,
  ENTITY_KIND_NAMES,
  formatDate,
  isFlaggedStatus,
  taskName,
  taskSentence,
} from '@portal/domain';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { Column, Divider, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { useWidth } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { StandingBadge } from '../obligations/standing';

interface RowProps {
  entity: EntitySummary;
  today: CalendarDate;
}

function description({ kind, companyNumber }: EntitySummary): string {
  return [ENTITY_KIND_NAMES[kind], companyNumber].filter(Boolean).join(' · ');
}

function Badges({ entity, today }: RowProps): ReactNode {
  const { overdueCount, nextTask, registerStatus } = entity;
  return (
    <Row wrap gap={4}>
      {overdueCount > 0 ? (
        <Badge tone="bad" icon="alert" label={`${overdueCount} overdue`} />
      ) : (
        nextTask && <StandingBadge obligation={nextTask} today={today} />
      )}
      {entity.endedOn && <Badge tone="muted" icon="cancelled" label="Ended" />}
      {isFlaggedStatus(registerStatus) && <Badge tone="warning" icon="flag" label="Flagged" />}
    </Row>
  );
}

function Cell({
  flex,
  first,
  second,
  isStrong,
}: {
  flex: number;
  first: string;
  second?: string;
  isStrong?: boolean;
}): ReactNode {
  return (
    <Column flex={flex}>
      <Text size="small" strong={isStrong} numberOfLines={1}>
        {first}
      </Text>
      {Boolean(second) && (
        <Text size="caption" colour="muted" numberOfLines={1}>
          {second}
        </Text>
      )}
    </Column>
  );
}

export function TableHeader(): ReactNode {
  const { isVeryWide } = useWidth();
  const columns = Object.entries({
    Name: 5,
    ...(isVeryWide && { 'Contact and accountant': 4 }),
    'Next deadline': 4,
  });
  return (
    <>
      <Row aria-hidden style={styles.row}>
        <Column style={styles.avatar} />
        {columns.map(([name, flex]) => (
          <Text key={name} size="caption" strong colour="muted" style={{ flex }}>
            {name}
          </Text>
        ))}
        <Text size="caption" strong colour="muted" style={styles.status}>
          Status
        </Text>
      </Row>
      <Divider />
    </>
  );
}

export const TableRow = memo(function TableRow({ entity, today }: RowProps): ReactNode {
  const { nextTask, clients, accountant } = entity;
  const { isVeryWide } = useWidth();
  return (
    <Touchable href={`/staff/entities/${entity.id}`} box={styles.row}>
      <Avatar name={entity.name} isPerson={entity.kind === 'personal'} size={32} />
      <Cell flex={5} isStrong first={entity.name} second={description(entity)} />
      {isVeryWide && (
        <Cell
          flex={4}
          first={clients.map(({ name }) => name).join(', ') || 'No contact yet'}
          second={accountant ? `With ${accountant.name}` : 'Unassigned'}
        />
      )}
      <Cell
        flex={4}
        first={nextTask ? taskName(nextTask) : '–'}
        second={nextTask ? formatDate(nextTask.dueDate) : undefined}
      />
      <Column style={styles.status}>
        <Badges entity={entity} today={today} />
      </Column>
    </Touchable>
  );
});

export const PhoneRow = memo(function PhoneRow({ entity, today }: RowProps): ReactNode {
  const { nextTask } = entity;
  return (
    <ListRow
      href={`/staff/entities/${entity.id}`}
      title={entity.name}
      subtitle={nextTask ? taskSentence(nextTask, today) : description(entity)}
      leading={<Avatar name={entity.name} isPerson={entity.kind === 'personal'} />}
    >
      <Column style={(nextTask || entity.endedOn) && { marginTop: 4 }}>
        <Badges entity={entity} today={today} />
      </Column>
    </ListRow>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 16, paddingVertical: 8 },
  avatar: { width: 32 },
  status: { width: 152 },
});

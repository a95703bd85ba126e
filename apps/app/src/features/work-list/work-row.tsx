import type { WorkItem } from '@portal/contract';
import {
  type CalendarDate,
  counted,
  formatDate,
  formatPence,
  pence,
  taskName,
  timeLeft,
  workStageName,
} from '@portal/domain';
import { memo, type ReactNode, type RefObject } from 'react';
import { StyleSheet } from 'react-native';
import { tabStop } from '@/platform/arrow-keys';
import { rowKeyProps } from '@/platform/row-keys';
import { Badge } from '@/ui/badge';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { TARGET, useColours, useWidth } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { TickBox } from './tick-box';
import type { Selection } from './use-selection';
import { STAGE_LOOKS } from './wording';

interface CellsProps {
  item: WorkItem;
  today: CalendarDate;
}

/** Brings the table's edges in line with the controls above it. */
export const TABLE_INSET = { paddingLeft: 18, paddingRight: 16 };

function StageBadge({ item: { stage, action, isApproved } }: { item: WorkItem }): ReactNode {
  if (stage === 'in_progress' && isApproved)
    return <Badge tone="good" icon="check" label="Approved, to file" />;
  const { tone, icon } = STAGE_LOOKS[stage];
  return <Badge tone={tone} icon={icon} label={workStageName(stage, action)} />;
}

function when({ item, today }: CellsProps): string {
  return item.doneOn ? `Done ${formatDate(item.doneOn, today)}` : timeLeft(item.dueDate, today);
}

function missing({ missingCount }: WorkItem): string {
  return missingCount > 0 ? `${counted(missingCount, 'item')} missing` : '';
}

function penalty({ penaltyPence }: WorkItem): string {
  const pounds = Math.round(penaltyPence / 100);
  return pounds > 0 ? `${formatPence(pence(pounds * 100)).replace(/\.00$/, '')} at stake` : '';
}

function Caption(props: { children: string; colour?: 'bad' | 'warning' }): ReactNode {
  if (!props.children) return null;
  return (
    <Text size="caption" figure colour={props.colour ?? 'muted'} numberOfLines={1}>
      {props.children}
    </Text>
  );
}

export function ColumnNames(): ReactNode {
  const { isVeryWide } = useWidth();
  const columns = {
    Due: styles.due,
    Client: styles.client,
    Task: styles.task,
    Stage: styles.stage,
    ...(isVeryWide && { Risk: styles.risk }),
  };
  return (
    <Row aria-hidden style={[styles.cells, { paddingLeft: TARGET + 4 }]}>
      {Object.entries(columns).map(([name, style]) => (
        <Text key={name} size="caption" strong colour="muted" style={style}>
          {name}
        </Text>
      ))}
    </Row>
  );
}

function TableCells({ item, today }: CellsProps): ReactNode {
  const { isVeryWide } = useWidth();
  return (
    <>
      <Column style={styles.due}>
        <Text size="small" strong figure>
          {formatDate(item.dueDate, today)}
        </Text>
        <Caption colour={item.status === 'overdue' ? 'bad' : undefined}>{when({ item, today })}</Caption>
      </Column>
      <Column style={styles.client}>
        <Text size="small" strong numberOfLines={1}>
          {item.entityName}
        </Text>
        <Caption>{item.accountantName ? `With ${item.accountantName}` : 'Unassigned'}</Caption>
      </Column>
      <Column style={styles.task}>
        <Text size="small" numberOfLines={1}>
          {taskName(item)}
        </Text>
        <Caption>{item.periodLabel}</Caption>
      </Column>
      <Column align="flex-start" style={styles.stage}>
        <StageBadge item={item} />
        {!isVeryWide && <Caption colour="warning">{missing(item)}</Caption>}
      </Column>
      {isVeryWide && (
        <Column style={styles.risk}>
          <Caption colour="warning">{missing(item)}</Caption>
          <Caption>{penalty(item)}</Caption>
        </Column>
      )}
    </>
  );
}

function PhoneCells({ item, today }: CellsProps): ReactNode {
  const isOverdue = item.status === 'overdue';
  return (
    <Column flex={1} gap={2} style={{ paddingVertical: 6 }}>
      <Row justify="space-between" gap={8}>
        <Text strong numberOfLines={1}>
          {item.entityName}
        </Text>
        <Text size="small" strong figure colour={isOverdue ? 'bad' : 'text'} style={{ flexShrink: 0 }}>
          {formatDate(item.dueDate, today)}
        </Text>
      </Row>
      <Text size="small" colour="muted" numberOfLines={2}>
        {taskName(item)} · {item.periodLabel}
      </Text>
      <Row wrap gap={8} style={{ marginTop: 2, rowGap: 2 }}>
        <StageBadge item={item} />
        {isOverdue && <Caption colour="bad">{when({ item, today })}</Caption>}
        <Caption colour="warning">{missing(item)}</Caption>
        <Caption>{penalty(item)}</Caption>
      </Row>
    </Column>
  );
}

interface WorkRowProps extends CellsProps {
  /** Another work list may lie covered under this one. */
  listId: string;
  index: number;
  isChosen: boolean;
  /** In a ref, so that ticking one row does not draw the others again. */
  selection: RefObject<Selection>;
}

export const WorkRow = memo(function WorkRow({
  item,
  today,
  listId,
  index,
  isChosen,
  selection,
}: WorkRowProps): ReactNode {
  const colours = useColours();
  const { isWide } = useWidth();
  const Cells = isWide ? TableCells : PhoneCells;
  const idAt = (position: number): string => `${listId}-${position}`;
  const keys = rowKeyProps(index, {
    idAt,
    onToggle: () => selection.current.toggle(index),
    onExtend: (toIndex) => selection.current.add([index, toIndex]),
    onEscape: () => selection.current.keepOnly([]),
  });
  const ground = {
    backgroundColor: isChosen ? colours.accentWash : colours.surface,
    borderColor: colours.hairline,
  };
  return (
    <Row {...keys} gap={0} align="stretch" style={[styles.row, ground, isWide && TABLE_INSET]}>
      <TickBox
        label={`Select ${item.entityName}: ${taskName(item)}, ${item.periodLabel}`}
        state={isChosen}
        isInRow
        onPress={(isRange) => selection.current.toggle(index, isRange)}
      />
      <Touchable
        id={idAt(index)}
        {...tabStop(index === 0)}
        href={`/staff/work/${item.id}`}
        box={[styles.cells, styles.link]}
      >
        <Cells item={item} today={today} />
      </Touchable>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1 },
  cells: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingRight: 16, paddingVertical: 4 },
  // The padding keeps the focus ring off the text.
  link: { flex: 1, marginLeft: -4, paddingLeft: 4 },
  due: { width: 112 },
  client: { flex: 1 },
  task: { flex: 1 },
  stage: { width: 152 },
  risk: { width: 116 },
});

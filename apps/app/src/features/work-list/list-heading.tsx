import type { WorkFilters, WorkSummary } from '@portal/contract';
import { counted } from '@portal/domain';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/ui/button';
import { Column, Divider, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColours, useWidth } from '@/ui/theme';
import { TickBox } from './tick-box';
import type { Selection } from './use-selection';
import type { ChangeFilters } from './use-work-filters';
import { ColumnNames, TABLE_INSET } from './work-row';

interface ListHeadingProps {
  summary: WorkSummary | undefined;
  filters: WorkFilters;
  selection: Selection;
  onChange: ChangeFilters;
}

/** Above the rows: how many there are, the box that selects them all, and their order. */
export function ListHeading({ summary, filters, selection, onChange }: ListHeadingProps): ReactNode {
  const { isWide, isVeryWide } = useWidth();
  const chosenCount = selection.chosen.size;
  const isByRisk = filters.sort === 'risk';
  return (
    <Column style={{ backgroundColor: useColours().surface }}>
      <Divider />
      <Column style={isWide && TABLE_INSET}>
        <Row gap={0} style={{ paddingRight: 4 }}>
          <TickBox
            label="Select all that match"
            state={chosenCount > 0 && (chosenCount >= (summary?.total ?? 0) || 'mixed')}
            onPress={() => (chosenCount > 0 ? selection.keepOnly([]) : selection.selectAll())}
          />
          <Row flex={1} wrap gap={8} style={{ rowGap: 0 }}>
            <Text size="small" strong figure aria-live="polite">
              {summary && counted(summary.total, 'deadline')}
            </Text>
            <Text size="small" figure colour="muted">
              {summary && counted(summary.entityCount, 'client')}
            </Text>
          </Row>
          {isVeryWide && Platform.OS === 'web' && (
            <Text size="caption" colour="muted" style={{ marginRight: 12 }}>
              Arrow keys move, Space selects, Enter opens
            </Text>
          )}
          {filters.stage !== 'filed' && (
            <Button
              kind="plain"
              icon={isByRisk ? 'calendar' : 'flag'}
              label={isByRisk ? 'Sort by date' : 'Sort by risk'}
              onPress={() => onChange({ sort: isByRisk ? undefined : 'risk' })}
            />
          )}
        </Row>
        {isWide && <ColumnNames />}
      </Column>
      <Divider />
    </Column>
  );
}

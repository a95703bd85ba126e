import type { WorkFilters, WorkSummary } from '@portal/contract';
import { addDays, counted, formatDate, OPEN_STAGES, WORK_STAGE_NAMES } from '@portal/domain';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tabStop } from '@/platform/arrow-keys';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { RADIUS, useColours, useWidth } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import type { ChangeFilters } from './use-work-filters';
import { STAGE_LOOKS } from './wording';

const TALLEST = 48;
export const CHART_HEIGHT = TALLEST + 48;
const WEEKS_ON_A_PHONE = 5;
const WEEKS_ON_A_TABLET = 8;

interface Bar extends Pick<WorkFilters, 'from' | 'to'> {
  label: string;
  name: string;
  stages: WorkSummary['overdue'];
}

function totalOf({ stages }: Bar): number {
  return OPEN_STAGES.reduce((sum, stage) => sum + stages[stage], 0);
}

function barsOf({ today, overdue, weeks }: WorkSummary): Bar[] {
  return [
    { label: 'Late', name: 'Overdue', to: addDays(today, -1), stages: overdue },
    ...weeks.map((week, index) => {
      const day = formatDate(week.from, week.from);
      return {
        ...week,
        label: index === 0 ? 'Now' : day,
        name: index === 0 ? 'This week' : `Week of ${day}`,
      };
    }),
  ];
}

function describe(bar: Bar): string {
  const parts = OPEN_STAGES.filter((stage) => bar.stages[stage] > 0).map(
    (stage) => `${bar.stages[stage]} ${WORK_STAGE_NAMES[stage].toLowerCase()}`,
  );
  return [`${bar.name}: ${counted(totalOf(bar), 'deadline')}`, ...parts].join(', ');
}

interface WeeksChartProps {
  summary: WorkSummary;
  filters: WorkFilters;
  onChange: ChangeFilters;
}

/** Open work by the week it is due, in the colours of its stages. A bar narrows the list to its week. */
export const WeeksChart = memo(function WeeksChart({
  summary,
  filters,
  onChange,
}: WeeksChartProps): ReactNode {
  const colours = useColours();
  const { isWide, isVeryWide } = useWidth();
  const bars = barsOf(summary).slice(
    0,
    isVeryWide ? undefined : 1 + (isWide ? WEEKS_ON_A_TABLET : WEEKS_ON_A_PHONE),
  );
  const most = Math.max(...bars.map(totalOf));
  const chosen = bars.find(({ from, to }) => filters.from === from && filters.to === to);
  if (most === 0) {
    return (
      <Column justify="center" padding={12} style={{ minHeight: CHART_HEIGHT }}>
        <Text colour="muted" centred>
          Nothing here is late, or due by {formatDate(bars.at(-1)?.to ?? summary.today, summary.today)}.
        </Text>
      </Column>
    );
  }
  return (
    <Row role="toolbar" aria-label="Deadlines in the weeks ahead" gap={0} align="stretch">
      {bars.map((bar) => {
        const { from, to } = bar;
        const isChosen = bar === chosen;
        const total = totalOf(bar);
        const isLate = !from && total > 0;
        return (
          <Touchable
            key={bar.name}
            aria-label={describe(bar)}
            aria-current={isChosen || undefined}
            {...tabStop(bar === (chosen ?? bars[0]))}
            onPress={() => onChange(isChosen ? { from: undefined, to: undefined } : { from, to })}
            ground={isChosen ? 'accentWash' : undefined}
            box={styles.bar}
          >
            <Text
              size="caption"
              strong
              figure
              colour={isLate ? 'bad' : total ? 'text' : 'muted'}
              maxFontSizeMultiplier={1.2}
            >
              {total.toLocaleString('en-GB')}
            </Text>
            <Column
              style={[
                styles.stack,
                { height: Math.max(2, (TALLEST * total) / most), backgroundColor: colours.hairline },
              ]}
            >
              {OPEN_STAGES.map((stage) => (
                <View
                  key={stage}
                  style={{ flexGrow: bar.stages[stage], backgroundColor: colours[STAGE_LOOKS[stage].fill] }}
                />
              ))}
            </Column>
            <Text
              size="caption"
              numberOfLines={1}
              colour={isLate ? 'bad' : 'muted'}
              maxFontSizeMultiplier={1.1}
            >
              {bar.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
});

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    minHeight: CHART_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
  },
  stack: { width: '60%', maxWidth: 44, borderRadius: 3, overflow: 'hidden' },
});

import type { WorkSummary } from '@portal/contract';
import { WORK_STAGE_NAMES, WORK_STAGES, type WorkStage } from '@portal/domain';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { tabStop } from '@/platform/arrow-keys';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColours } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { STAGE_LOOKS } from './wording';

interface StageFilterProps {
  counts: WorkSummary['stages'] | undefined;
  value: WorkStage | undefined;
  onChange(stage: WorkStage | undefined): void;
}

/** Also the chart's key. */
export function StageFilter({ counts, value, onChange }: StageFilterProps): ReactNode {
  const colours = useColours();
  const openCount = counts && Object.values(counts).reduce((sum, count) => sum + count, 0);
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
      <Row role="radiogroup" aria-label="Stage" gap={0}>
        {[undefined, ...WORK_STAGES].map((stage) => {
          const isChosen = stage === value;
          const colour = isChosen ? 'accent' : 'muted';
          const count = stage === 'filed' ? undefined : stage ? counts?.[stage] : openCount;
          return (
            <Touchable
              key={stage ?? 'open'}
              role="radio"
              aria-checked={isChosen}
              {...tabStop(isChosen)}
              onPress={() => onChange(stage)}
              box={[styles.option, { borderColor: isChosen ? colours.accent : 'transparent' }]}
            >
              {stage && stage !== 'filed' && (
                <View style={[styles.swatch, { backgroundColor: colours[STAGE_LOOKS[stage].fill] }]} />
              )}
              <Text size="small" strong colour={colour}>
                {stage ? WORK_STAGE_NAMES[stage] : 'All open'}
              </Text>
              {count !== undefined && (
                <Text size="small" figure colour={colour}>
                  {count.toLocaleString('en-GB')}
                </Text>
              )}
            </Touchable>
          );
        })}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 16, borderBottomWidth: 2 },
  swatch: { width: 10, height: 10, borderRadius: 2 },
});

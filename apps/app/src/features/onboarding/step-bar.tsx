import type { ReactNode } from 'react';
import { Column, Row } from '@/ui/layout';
import { useColours } from '@/ui/theme';
import type { Step } from './steps';

/** One segment for each step, filled from the left. The words beside it carry the meaning. */
export function StepBar({ steps }: { steps: readonly Step[] }): ReactNode {
  const { good, border } = useColours();
  const doneCount = steps.filter(({ state }) => state === 'done').length;
  return (
    <Row aria-hidden gap={4}>
      {steps.map(({ id }, index) => (
        <Column
          key={id}
          flex={1}
          style={[
            { height: 4, borderRadius: 2 },
            index < doneCount ? { backgroundColor: good } : { backgroundColor: border, opacity: 0.35 },
          ]}
        />
      ))}
    </Row>
  );
}

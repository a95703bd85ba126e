import type { Obligation } from '@portal/contract';
import { type OpenStage, WORK_STAGE_NAMES } from '@portal/domain';
import type { ReactNode } from 'react';
import { useChange } from '@/state/outbox/use-change';
import { useRead } from '@/state/requests';
import { useAction } from '@/state/use-action';
import { Chips } from '@/ui/chips';
import { Column } from '@/ui/layout';
import { Heading } from '@/ui/text';
import { about } from '../obligations/about';
import { STAGE_OPTIONS } from './wording';

/** On a deadline's page. One that is done is filed, which its status already says. */
export function StageSection({ obligation }: { obligation: Obligation }): ReactNode {
  const params = { obligationId: obligation.id };
  const stage = useRead('getWorkStage', { params }).data?.stage;
  const setStage = useChange('setWorkStage');
  const { run } = useAction();
  if (obligation.status === 'done') return null;

  function choose(chosen: OpenStage): void {
    const name = WORK_STAGE_NAMES[chosen];
    run(() =>
      setStage({ params, body: { stage: chosen } }, about(obligation, name, `Stage set to “${name}”`)),
    );
  }

  return (
    <Column gap={8}>
      <Heading level={2}>Stage</Heading>
      <Chips
        label="Stage"
        options={STAGE_OPTIONS}
        value={stage === 'filed' ? undefined : stage}
        onChange={choose}
      />
    </Column>
  );
}

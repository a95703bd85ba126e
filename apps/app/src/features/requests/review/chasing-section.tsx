import type { RecordsRequest } from '@portal/contract';
import { formatDate } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useAction } from '@/state/use-action';
import { Button } from '@/ui/button';
import { Column, Divider, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Facts, Section } from '@/ui/section';
import { londonMoment } from '../../letters/wording';
import { WHY_UNREACHABLE } from '../wording';
import { PauseSheet, WantedBySheet } from './chasing-sheets';
import { useChasingChange } from './use-chasing-change';

type Chasing = NonNullable<RecordsRequest['chasing']>;

function nextReminder({ status }: RecordsRequest, { isPaused, resumesOn, nextOn }: Chasing): string {
  if (status !== 'open') return 'None needed';
  if (isPaused) return resumesOn ? `Paused until ${formatDate(resumesOn)}` : 'Paused';
  return nextOn ? formatDate(nextOn) : 'None planned';
}

export function ChasingSection({ request }: { request: RecordsRequest }): ReactNode {
  const change = useChasingChange(request);
  const resuming = useAction();
  const [sheet, setSheet] = useState<'pause' | 'date'>();
  const close = (): void => setSheet(undefined);
  const { chasing } = request;
  if (!chasing) return null;

  const isChased = request.status === 'open';
  const changeDate = <Button kind="plain" icon="edit" label="Change date" onPress={() => setSheet('date')} />;
  return (
    <Section title="Chasing" action={isChased && changeDate}>
      <Facts
        facts={{
          'Wanted by': formatDate(request.wantedBy),
          Deadline: formatDate(request.deadline),
          'Last reminder': chasing.lastRemindedAt ? londonMoment(chasing.lastRemindedAt) : 'None yet',
          'Next reminder': nextReminder(request, chasing),
        }}
      />
      {isChased && <Divider />}
      {isChased && (
        <Column padding={16} gap={12}>
          {!chasing.isReachable && (
            <Notice tone="warning" title="Nobody is being told">
              {WHY_UNREACHABLE}
            </Notice>
          )}
          <Row wrap gap={8}>
            {chasing.isPaused ? (
              <Button
                icon="repeat"
                label="Resume"
                isBusy={resuming.isBusy}
                onPress={() => resuming.run(() => change({ isPaused: false }))}
              />
            ) : (
              <Button icon="pause" label="Pause" onPress={() => setSheet('pause')} />
            )}
          </Row>
        </Column>
      )}
      {sheet === 'pause' && <PauseSheet request={request} onClose={close} />}
      {sheet === 'date' && <WantedBySheet request={request} onClose={close} />}
    </Section>
  );
}

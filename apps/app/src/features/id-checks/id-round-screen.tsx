import type { OutputOf } from '@portal/contract';
import { CATEGORY_NAMES, ID_SLOTS } from '@portal/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useRead } from '@/state/requests';
import { Button } from '@/ui/button';
import { Card, Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Heading } from '@/ui/text';
import { useWidth } from '@/ui/theme';
import { ApproveSheet, RejectSheet } from './decision-sheets';
import { roundDecider, roundSummary } from './round-words';
import { StoredFile } from './slot-preview';
import { IdStatusBadge } from './status-badge';

const QUEUE_HREF = '/staff/id-checks';
const STACKED_HEIGHT = 360;

type Round = OutputOf<'getIdRound'>;

function Documents({ documents }: Pick<Round, 'documents'>): ReactNode {
  const { isWide } = useWidth();
  return (
    <Row gap={16} align="stretch" style={isWide ? { flex: 1 } : { flexDirection: 'column' }}>
      {ID_SLOTS.map((slot) => {
        const document = documents[slot];
        return (
          document && (
            <Column key={document.id} gap={8} flex={isWide ? 1 : undefined}>
              <Heading level={2}>{CATEGORY_NAMES[slot]}</Heading>
              <Card
                role="group"
                aria-label={CATEGORY_NAMES[slot]}
                style={isWide ? { flex: 1 } : { height: STACKED_HEIGHT }}
              >
                <StoredFile document={document} title={CATEGORY_NAMES[slot]} />
              </Card>
            </Column>
          )
        );
      })}
    </Row>
  );
}

function Actions({ round }: { round: Round }): ReactNode {
  const [sheet, setSheet] = useState<'approve' | 'reject'>();
  const risk = useRead('getRiskRecord', { params: { userId: round.userId } }).data;
  const onClose = (): void => setSheet(undefined);

  function onDecided(): void {
    onClose();
    if (round.nextRoundId) router.replace(`${QUEUE_HREF}/${round.nextRoundId}`);
    else router.dismissTo(QUEUE_HREF);
  }

  // A sheet stays open if a colleague decides first, so that the refusal can say so.
  return (
    <>
      {round.status === 'submitted' ? (
        <>
          <Button kind="primary" icon="check" label="Approve" onPress={() => setSheet('approve')} />
          <Button icon="close" label="Reject" onPress={() => setSheet('reject')} />
        </>
      ) : (
        <IdStatusBadge status={round.status} />
      )}
      <Button kind="plain" label="History" href={`/staff/people/${round.userId}`} />
      {sheet === 'approve' && (
        <ApproveSheet round={round} risk={risk} onDecided={onDecided} onClose={onClose} />
      )}
      {sheet === 'reject' && <RejectSheet round={round} onDecided={onDecided} onClose={onClose} />}
    </>
  );
}

export function IdRoundScreen(): ReactNode {
  const { roundId } = useLocalSearchParams<{ roundId: string }>();
  const round = useRead('getIdRound', { params: { roundId } });
  const { data } = round;
  const decider = data && roundDecider(data);
  return (
    <Screen
      title={data?.userName ?? 'ID check'}
      subtitle={data && roundSummary(data)}
      back={{ label: 'ID checks', href: QUEUE_HREF }}
      actions={data && <Actions key={data.id} round={data} />}
      maxWidth={1800}
      hasOwnScroll={useWidth().isWide}
    >
      {decider && <Notice tone="muted">{decider}</Notice>}
      <Loaded from={round}>{({ documents }) => <Documents documents={documents} />}</Loaded>
    </Screen>
  );
}

import type { IdRound, RiskRecord } from '@portal/contract';
import { areIdSlotsOpen, formatDate, londonDate, RISK_RATING_NAMES } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useRead, useWrite } from '@/state/requests';
import { useAction } from '@/state/use-action';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Column, Divided, Divider, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Facts, Section, SectionNote } from '@/ui/section';
import { Confirm } from '@/ui/sheet';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { CheckedElsewhereSheet, RiskSheet } from './person-sheets';
import { roundDecider, roundSummary } from './round-words';
import { IdStatusBadge } from './status-badge';

function RoundRow({ round }: { round: IdRound }): ReactNode {
  const href = round.idDocId ? `/staff/id-checks/${round.id}` : undefined;
  return (
    <ListRow
      href={href}
      title={roundSummary(round)}
      subtitle={roundDecider(round)}
      trailing={href && <Icon name="forward" />}
    />
  );
}

function Risk({ risk: { rating, notes, idExpiresOn, reviewOn } }: { risk: RiskRecord }): ReactNode {
  const hasExpired = idExpiresOn !== null && idExpiresOn < londonDate(new Date());
  return (
    <>
      {hasExpired && (
        <Column padding={8}>
          <Notice tone="warning" icon="alert">{`Their ID expired on ${formatDate(idExpiresOn)}.`}</Notice>
        </Column>
      )}
      <Facts
        facts={{
          'Risk rating': rating ? RISK_RATING_NAMES[rating] : 'Not rated',
          'ID expires': !hasExpired && idExpiresOn && formatDate(idExpiresOn),
          'Review date': reviewOn ? formatDate(reviewOn) : 'Not set',
        }}
      />
      {notes !== '' && (
        <>
          <Divider />
          <Text size="small" selectable style={{ padding: 16 }}>
            {notes}
          </Text>
        </>
      )}
    </>
  );
}

export function PersonIdCheck({ userId }: { userId: string }): ReactNode {
  const params = { userId };
  const history = useRead('getIdHistory', { params });
  const risk = useRead('getRiskRecord', { params });
  const renew = useWrite('renewIdCheck');
  const { run } = useAction();
  const [sheet, setSheet] = useState<'elsewhere' | 'renew' | 'risk'>();
  const close = (): void => setSheet(undefined);

  return (
    <>
      <Section title="ID check">
        <Loaded from={history}>
          {({ status, rounds }) => (
            <>
              <Row
                wrap
                justify="space-between"
                style={{ minHeight: 52, paddingLeft: 16, paddingRight: 4, rowGap: 0, alignContent: 'center' }}
              >
                <IdStatusBadge status={status} />
                {areIdSlotsOpen(status) && (
                  <Button kind="plain" label="Checked elsewhere" onPress={() => setSheet('elsewhere')} />
                )}
                {status === 'approved' && (
                  <Button kind="plain" label="Ask for fresh ID" onPress={() => setSheet('renew')} />
                )}
              </Row>
              <Divider />
              {rounds.length === 0 && (
                <SectionNote>Their checklist asks them for photo ID and proof of address.</SectionNote>
              )}
              <Divided items={rounds}>{(round) => <RoundRow round={round} />}</Divided>
            </>
          )}
        </Loaded>
      </Section>
      <Section
        title="Risk (staff only)"
        action={
          risk.data && (
            <Button kind="plain" icon="shield" label="Assess risk" onPress={() => setSheet('risk')} />
          )
        }
      >
        <Loaded from={risk}>{(data) => <Risk risk={data} />}</Loaded>
      </Section>
      {sheet === 'elsewhere' && risk.data && (
        <CheckedElsewhereSheet userId={userId} risk={risk.data} onClose={close} />
      )}
      {sheet === 'risk' && risk.data && <RiskSheet userId={userId} risk={risk.data} onClose={close} />}
      {sheet === 'renew' && (
        <Confirm
          title="Ask for fresh ID?"
          message="Their dashboard will ask for photo ID and proof of address again. The approved check stays in their history."
          confirmLabel="Start a fresh check"
          onConfirm={() => run(() => renew({ params }))}
          onClose={close}
        />
      )}
    </>
  );
}

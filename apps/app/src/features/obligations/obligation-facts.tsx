import type { Obligation } from '@portal/contract';
import { type CalendarDate, formatDate, OBLIGATION_WORDING, STATUS_NAMES, timeLeft } from '@portal/domain';
import type { ReactNode } from 'react';
import { Card, Column, Divider, Row } from '@/ui/layout';
import { Facts, Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { Explanation } from './explanation';
import { DueLeaf, StandingBadge } from './standing';

/** What both a client and staff see of one obligation. */
export function ObligationFacts({
  obligation,
  today,
  isForStaff,
  children,
}: {
  obligation: Obligation;
  today: CalendarDate;
  isForStaff?: boolean;
  /** Its documents. */
  children: ReactNode;
}): ReactNode {
  const { type, status, dueDate, note } = obligation;
  return (
    <>
      <Card>
        <Row padding={16}>
          <DueLeaf obligation={obligation} today={today} />
          <Column flex={1} gap={4} align="flex-start">
            <Text strong>{`Due ${formatDate(dueDate)}`}</Text>
            <StandingBadge obligation={obligation} today={today} />
          </Column>
        </Row>
        <Divider />
        <Facts
          facts={{
            Type: OBLIGATION_WORDING[type].name,
            Period: type !== 'other' && obligation.periodLabel,
            Status: status === 'overdue' ? `Overdue, ${timeLeft(dueDate, today)}` : STATUS_NAMES[status],
          }}
        />
      </Card>
      {note !== '' && (
        <Section title={isForStaff ? 'Note to the client' : 'Note from your accountant'}>
          <Text selectable style={{ padding: 16 }}>
            {note}
          </Text>
        </Section>
      )}
      {children}
      <Explanation obligation={obligation} isForStaff={isForStaff} />
    </>
  );
}

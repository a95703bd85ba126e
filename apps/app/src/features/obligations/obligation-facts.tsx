import type { Obligation } from '@portal/contract';
import {
  type CalendarDate,
  type DateSource,
  formatDate,
  OBLIGATION_WORDING,
  STATUS_NAMES,
  timeLeft,
} from '@portal/domain';
import type { ReactNode } from 'react';
import { Card, Column, Divider, Row } from '@/ui/layout';
import { Facts, Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { DueLeaf, StandingBadge } from './standing';

const DATE_SOURCE_NAMES: Record<DateSource, string> = {
  rule: 'Companies House’s rules',
  register: 'The Companies House register',
  staff: 'Your accountant',
};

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
  const { type, status, dueDate, dateSource, note } = obligation;
  const { name, meaning } = OBLIGATION_WORDING[type];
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
            Type: name,
            Period: type !== 'other' && obligation.periodLabel,
            Status: status === 'overdue' ? `Overdue, ${timeLeft(dueDate, today)}` : STATUS_NAMES[status],
            'Date set by': isForStaff && dateSource === 'staff' ? 'Staff' : DATE_SOURCE_NAMES[dateSource],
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
      <Section title="What this is">
        <Text style={{ padding: 16 }}>{meaning}</Text>
      </Section>
    </>
  );
}

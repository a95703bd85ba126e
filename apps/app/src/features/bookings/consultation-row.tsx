import { wallClock } from '@portal/domain';
import type { ReactNode } from 'react';
import { DateLeaf } from '@/ui/date-leaf';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { useColours, useWidth } from '@/ui/theme';
import { BookingBadge, type BookingProps, standingOf, useJoin } from './standing';
import { useSide } from './use-side';
import { spanWords } from './when';

export function ConsultationRow({ isCurrent, ...props }: BookingProps & { isCurrent: boolean }): ReactNode {
  const { booking, time } = props;
  const side = useSide();
  const join = useJoin(props);
  const { isWide } = useWidth();
  const { accentWash } = useColours();
  const who = [
    side.isOwn(booking) ? side.otherIn(booking) : `${booking.clientName} with ${booking.accountantName}`,
    booking.entityName !== booking.clientName && booking.entityName,
  ];
  const note = join && (
    <Text size="caption" strong={join.isOpen} colour={join.isOpen ? 'good' : 'muted'}>
      {join.note}
    </Text>
  );
  return (
    <Column style={isCurrent && { backgroundColor: accentWash }}>
      <ListRow
        href={side.pathOf(booking)}
        isCurrent={isCurrent}
        title={spanWords(booking, time)}
        subtitle={who.filter(Boolean).join(' · ')}
        leading={
          <DateLeaf date={wallClock(new Date(booking.start), time.zone).date} tone={standingOf(props).tone} />
        }
        trailing={isWide && !join && <BookingBadge {...props} />}
        action={isWide && join && <Column padding={8}>{join.button}</Column>}
      >
        <Text size="small" numberOfLines={1}>
          {booking.topic}
        </Text>
        {isWide && note}
        {!isWide && !join && (
          <Row style={{ marginTop: 4 }}>
            <BookingBadge {...props} />
          </Row>
        )}
      </ListRow>
      {!isWide && join && (
        <Row
          justify="space-between"
          style={{ paddingLeft: 76, paddingRight: 16, paddingTop: 4, paddingBottom: 12 }}
        >
          {note}
          {join.button}
        </Row>
      )}
    </Column>
  );
}

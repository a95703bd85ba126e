import type { Booking } from '@portal/contract';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Column } from '@/ui/layout';
import { Heading, Text } from '@/ui/text';
import { useWidth } from '@/ui/theme';
import { useViewerTime } from '../bookings/use-server-now';
import { spanWords } from '../bookings/when';

interface CallFrameProps {
  booking: Booking;
  otherName: string;
  children: ReactNode;
}

/** Fills the screen, so that the picture takes whatever room is left. It scrolls only when text is very large. */
export function CallFrame({ booking, otherName, children }: CallFrameProps): ReactNode {
  const { isWide } = useWidth();
  const times = spanWords(booking, useViewerTime());
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, padding: isWide ? 32 : 16, gap: isWide ? 16 : 12 }}>
      <Column>
        <Heading level={1} size={isWide ? 'title' : 'large'}>
          Call with {otherName}
        </Heading>
        <Text size={isWide ? 'body' : 'small'} colour="muted" numberOfLines={1} figure>
          {times} · {booking.entityName}
        </Text>
      </Column>
      {children}
    </ScrollView>
  );
}

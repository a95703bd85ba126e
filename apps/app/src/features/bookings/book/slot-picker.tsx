import type { BookableAccountant, Slot } from '@portal/contract';
import {
  addMonths,
  type CalendarDate,
  dateParts,
  lastBookableDay,
  latest,
  MONTH_NAMES,
  wallClock,
  zoneLabel,
} from '@portal/domain';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, Divider, Row } from '@/ui/layout';
import { useScrollScreen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Heading, Text } from '@/ui/text';
import { RADIUS, useColours, useWidth } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import type { ViewerTime } from '../use-server-now';
import { dayName, MonthCalendar, monthOf } from './month-calendar';
import { useFreeDays } from './use-free-days';

interface SlotPickerProps {
  accountant: BookableAccountant;
  time: ViewerTime;
  onPick(slot: Slot): void;
}

function Times({
  day,
  slots,
  time,
  onPick,
}: Omit<SlotPickerProps, 'accountant'> & { day: CalendarDate; slots: Slot[] }): ReactNode {
  const borderColor = useColours().border;
  const zone = slots.map(({ start }) => zoneLabel(new Date(start), time.zone)).find(Boolean);
  return (
    <Column gap={12}>
      <Column>
        <Heading level={2}>{dayName(day)}</Heading>
        <Text size="small" colour="muted">
          {zone ? `Times are in ${zone}, not UK time.` : 'Choose a time.'}
        </Text>
      </Column>
      <Row wrap gap={0} style={styles.grid}>
        {slots.map((slot) => {
          const start = wallClock(new Date(slot.start), time.zone).time;
          return (
            <Column key={slot.id} style={styles.cell}>
              <Touchable
                aria-label={`${start}, ${slot.durationMin} min`}
                onPress={() => onPick(slot)}
                hoverGround="accentWash"
                box={[styles.time, { borderColor }]}
              >
                <Text strong figure colour="accent">
                  {start}
                </Text>
                <Text size="caption" colour="muted">{`${slot.durationMin} min`}</Text>
              </Touchable>
            </Column>
          );
        })}
      </Row>
    </Column>
  );
}

/** A month of one accountant's free days, and the times on the chosen one. It opens on their first free day. */
export function SlotPicker({ accountant, time, onPick }: SlotPickerProps): ReactNode {
  const { isWide, isVeryWide } = useWidth();
  const scrollScreen = useScrollScreen();
  const top = useRef(0);
  const hairline = useColours().hairline;
  const [chosenMonth, setMonth] = useState<CalendarDate>();
  const [chosenDay, setDay] = useState<CalendarDate>();
  const firstFree = accountant.nextFreeAt ? wallClock(new Date(accountant.nextFreeAt), time.zone).date : null;
  const month = chosenMonth ?? monthOf(latest([firstFree, time.today]) ?? time.today);
  const free = useFreeDays(accountant.id, month, time);
  // Fetched ahead, so that turning the page is instant.
  useFreeDays(accountant.id, addMonths(month, 1), time);
  const day = chosenDay && monthOf(chosenDay) === month ? chosenDay : free.data?.keys().next().value;

  function choose(date: CalendarDate): void {
    setDay(date);
    // On a phone the times are under the calendar, and out of sight until it is at the top.
    if (!isWide) scrollScreen(top.current);
  }

  /** Holds the day from then on, so that another is never swapped in under the person's finger. */
  function pick(slot: Slot): void {
    setMonth(month);
    setDay(day);
    onPick(slot);
  }

  return (
    <Card
      style={isVeryWide && { flexDirection: 'row' }}
      onLayout={({ nativeEvent }) => {
        top.current = nativeEvent.layout.y;
      }}
    >
      <Column
        padding={isVeryWide ? 16 : 8}
        style={isVeryWide && [styles.calendar, { borderColor: hairline }]}
      >
        <MonthCalendar
          month={month}
          today={time.today}
          lastDay={lastBookableDay(time.today)}
          chosen={day}
          freeCountOn={(date) => free.data?.get(date)?.length ?? 0}
          onMonthChange={setMonth}
          onChoose={choose}
        />
      </Column>
      {!isVeryWide && <Divider />}
      <Column padding={isVeryWide ? 24 : 16} flex={isVeryWide ? 1 : undefined}>
        <Loaded from={free}>
          {(days) => {
            const slots = day && days.get(day);
            if (slots) return <Times day={day} slots={slots} time={time} onPick={pick} />;
            return (
              <Text colour="muted">
                {day && days.size > 0
                  ? `There are no times left on ${dayName(day)}. Choose another day.`
                  : `${accountant.name} has no free times in ${MONTH_NAMES[dateParts(month).month - 1]}. Try another month.`}
              </Text>
            );
          }}
        </Loaded>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  calendar: { width: 420, borderRightWidth: 1 },
  grid: { margin: -4 },
  cell: { minWidth: '33.33%', padding: 4 },
  time: {
    alignItems: 'center',
    paddingVertical: 4,
    paddingHorizontal: 8,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});

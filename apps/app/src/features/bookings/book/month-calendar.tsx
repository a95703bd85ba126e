import {
  addDays,
  addMonths,
  type CalendarDate,
  dateParts,
  endOfMonth,
  MONTH_NAMES,
  WEEKDAY_NAMES,
  weekdayOf,
} from '@portal/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Heading, Text } from '@/ui/text';
import { RADIUS, TARGET, useColours } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

export function monthOf(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 8)}01` as CalendarDate;
}

/** "Tuesday 23 March". */
export function dayName(date: CalendarDate): string {
  const { day, month } = dateParts(date);
  return `${WEEKDAY_NAMES[weekdayOf(date) - 1]} ${day} ${MONTH_NAMES[month - 1]}`;
}

/** The Monday of each week that the month touches. */
function mondaysOf(month: CalendarDate): CalendarDate[] {
  const first = addDays(month, 1 - weekdayOf(month));
  return [0, 7, 14, 21, 28, 35]
    .map((days) => addDays(first, days))
    .filter((monday) => monday <= endOfMonth(month));
}

interface DayProps {
  date: CalendarDate;
  freeCount: number;
  isChosen: boolean;
  isToday: boolean;
  onPress(): void;
}

function Day({ date, freeCount, isChosen, isToday, onPress }: DayProps): ReactNode {
  const colours = useColours();
  const todayRing = isToday && { borderColor: colours.border };
  const { day } = dateParts(date);
  if (freeCount === 0) {
    return (
      <View aria-hidden style={[styles.day, todayRing]}>
        <Text size="small" figure colour="muted" maxFontSizeMultiplier={1.6}>
          {day}
        </Text>
      </View>
    );
  }
  const ink = isChosen ? 'onAccent' : 'accent';
  const ground = isChosen ? 'accent' : 'accentWash';
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={`${dayName(date)}, ${freeCount} free`}
      onPress={onPress}
      ground={ground}
      hoverGround={ground}
      box={[styles.day, todayRing]}
    >
      <Text size="small" strong figure colour={ink} maxFontSizeMultiplier={1.6}>
        {day}
      </Text>
      <View style={[styles.dot, { backgroundColor: colours[ink] }]} />
    </Touchable>
  );
}

interface MonthCalendarProps {
  /** Its first day. */
  month: CalendarDate;
  today: CalendarDate;
  lastDay: CalendarDate;
  chosen: CalendarDate | undefined;
  freeCountOn(date: CalendarDate): number;
  onMonthChange(month: CalendarDate): void;
  onChoose(date: CalendarDate): void;
}

/** A month in which only the days with free slots can be chosen. */
export function MonthCalendar(props: MonthCalendarProps): ReactNode {
  const { month, today, lastDay, chosen, freeCountOn, onMonthChange, onChoose } = props;
  const parts = dateParts(month);
  const gap = <View style={{ width: TARGET, height: TARGET }} />;
  return (
    <Column gap={4}>
      <Row justify="space-between">
        {month > today ? (
          <IconButton
            label="Previous month"
            icon="previous"
            onPress={() => onMonthChange(addMonths(month, -1))}
          />
        ) : (
          gap
        )}
        <Heading level={2} aria-live="polite">{`${MONTH_NAMES[parts.month - 1]} ${parts.year}`}</Heading>
        {endOfMonth(month) < lastDay ? (
          <IconButton label="Next month" icon="forward" onPress={() => onMonthChange(addMonths(month, 1))} />
        ) : (
          gap
        )}
      </Row>
      <Row aria-hidden gap={4}>
        {WEEKDAY_NAMES.map((name) => (
          <Text
            key={name}
            size="caption"
            colour="muted"
            centred
            maxFontSizeMultiplier={1.3}
            style={{ flex: 1 }}
          >
            {name.slice(0, 3)}
          </Text>
        ))}
      </Row>
      <Column role="radiogroup" aria-label="Day" gap={4}>
        {mondaysOf(month).map((monday) => (
          <Row key={monday} gap={4} align="stretch">
            {WEEKDAY_NAMES.map((_, index) => addDays(monday, index)).map((date) => (
              <Column key={date} flex={1}>
                {monthOf(date) === month && (
                  <Day
                    date={date}
                    freeCount={freeCountOn(date)}
                    isChosen={date === chosen}
                    isToday={date === today}
                    onPress={() => onChoose(date)}
                  />
                )}
              </Column>
            ))}
          </Row>
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  day: {
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
    outlineOffset: 1,
  },
  dot: { position: 'absolute', bottom: 5, width: 4, height: 4, borderRadius: 2 },
});

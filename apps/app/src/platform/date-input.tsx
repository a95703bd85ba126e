import { type CalendarDate, dateFromParts, dateParts, formatDate } from '@portal/domain';
import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { Button, Keyboard, Platform, Pressable, Text, View } from 'react-native';
import type { DateInputProps } from './date-input.types';

// The picker speaks in instants. Noon in the device's own zone is the same day there and back.
function toLocalNoon(date: CalendarDate): Date {
  const { year, month, day } = dateParts(date);
  return new Date(year, month - 1, day, 12);
}

function fromLocal(instant: Date): CalendarDate {
  return dateFromParts({
    year: instant.getFullYear(),
    month: instant.getMonth() + 1,
    day: instant.getDate(),
  });
}

interface CalendarProps extends Pick<DateInputProps, 'onChange'> {
  date: CalendarDate | null;
  setIsOpen(isOpen: boolean): void;
}

/** Android's dialog forgets the day that was tapped whenever it is given a new value or handler. */
function Calendar({ date, onChange, setIsOpen }: CalendarProps): ReactNode {
  const latestOnChange = useRef(onChange);
  useEffect(() => {
    latestOnChange.current = onChange;
  });
  return useMemo(
    () => (
      <DateTimePicker
        testID="date-picker"
        mode="date"
        display={Platform.OS === 'ios' ? 'inline' : 'default'}
        value={date ? toLocalNoon(date) : new Date()}
        onDismiss={() => setIsOpen(false)}
        onValueChange={(_event, chosen) => {
          if (Platform.OS === 'android') setIsOpen(false);
          latestOnChange.current(fromLocal(chosen));
        }}
      />
    ),
    [date, setIsOpen],
  );
}

export function DateInput({ label, value, onChange, boxStyle }: DateInputProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const date = value as CalendarDate | null;
  const shown = date ? formatDate(date) : 'Choose a date';

  function toggle(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <View>
      <Pressable role="button" aria-label={label} aria-valuetext={shown} onPress={toggle}>
        <Text style={boxStyle}>{shown}</Text>
      </Pressable>
      {isOpen && <Calendar date={date} onChange={onChange} setIsOpen={setIsOpen} />}
      {/* The calendar on iOS opens with today selected, and reports nothing until that changes. */}
      {isOpen && Platform.OS === 'ios' && !date && (
        <Button title="Use today" onPress={() => onChange(fromLocal(new Date()))} />
      )}
    </View>
  );
}

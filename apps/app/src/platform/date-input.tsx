import { type CalendarDate, dateFromParts, dateParts, formatDate } from '@portal/domain';
import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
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
      {isOpen && (
        <DateTimePicker
          testID="date-picker"
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          value={date ? toLocalNoon(date) : new Date()}
          onDismiss={() => setIsOpen(false)}
          onValueChange={(_event, chosen) => {
            if (Platform.OS === 'android') setIsOpen(false);
            onChange(fromLocal(chosen));
          }}
        />
      )}
      {/* The calendar on iOS opens with today selected, and reports nothing until that changes. */}
      {isOpen && Platform.OS === 'ios' && !date && (
        <Button title="Use today" onPress={() => onChange(fromLocal(new Date()))} />
      )}
    </View>
  );
}

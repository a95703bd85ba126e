import { type CalendarDate, dateParts, MONTH_NAMES } from '@portal/domain';
import { memo, type ReactNode } from 'react';
import { Column } from './layout';
import { Text } from './text';
import { RADIUS, type Tone, useColours } from './theme';

/** A date as a leaf from a desk calendar. */
export const DateLeaf = memo(function DateLeaf({
  date,
  tone,
}: {
  date: CalendarDate;
  tone: Tone;
}): ReactNode {
  const { day, month } = dateParts(date);
  const leaf = {
    width: 48,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
    backgroundColor: useColours()[`${tone}Wash`],
  };
  return (
    <Column aria-hidden align="center" style={leaf}>
      <Text size="caption" strong colour={tone} allowFontScaling={false}>
        {MONTH_NAMES[month - 1]?.slice(0, 3)}
      </Text>
      <Text size="large" strong figure colour={tone} allowFontScaling={false} style={{ lineHeight: 22 }}>
        {day}
      </Text>
    </Column>
  );
});

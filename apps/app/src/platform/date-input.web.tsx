import { formatDate, isCalendarDate } from '@portal/domain';
import { type CSSProperties, type ReactNode, type SyntheticEvent, useEffect, useRef } from 'react';
import type { DateInputProps } from './date-input.types';

const HALF_TYPED = 'half-typed';

const echo: CSSProperties = {
  position: 'absolute',
  right: 44,
  top: 14,
  fontSize: 14,
  opacity: 0.75,
  pointerEvents: 'none',
};

export function DateInput({
  label,
  value,
  onChange,
  isInvalid,
  describedBy,
  boxStyle,
}: DateInputProps): ReactNode {
  const input = useRef<HTMLInputElement>(null);

  // Left uncontrolled while half typed: the browser gives no value then, and setting one would wipe the rest.
  useEffect(() => {
    if (input.current && value !== HALF_TYPED && input.current.value !== (value ?? '')) {
      input.current.value = value ?? '';
    }
  }, [value]);

  function report({ currentTarget }: SyntheticEvent<HTMLInputElement>): void {
    const typed = currentTarget.validity.badInput ? HALF_TYPED : currentTarget.value || null;
    if (typed !== value) onChange(typed);
  }

  return (
    <div style={{ position: 'relative' }}>
      <input
        ref={input}
        type="date"
        max="2099-12-31"
        aria-label={label}
        aria-invalid={isInvalid}
        aria-describedby={describedBy}
        onChange={report}
        onBlur={report}
        style={{
          ...(boxStyle as CSSProperties),
          borderStyle: 'solid',
          boxSizing: 'border-box',
          width: '100%',
        }}
      />
      {/* The browser orders day and month by its own language, so the date is also spelt out. */}
      <span aria-hidden style={{ ...echo, color: boxStyle.color as string, fontFamily: boxStyle.fontFamily }}>
        {value && isCalendarDate(value) && formatDate(value)}
      </span>
    </div>
  );
}

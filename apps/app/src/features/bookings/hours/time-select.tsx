import { timeOfDay } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { Chips } from '@/ui/chips';
import { SelectButton } from '@/ui/select';
import { Sheet } from '@/ui/sheet';

const TIMES = Array.from({ length: 49 }, (_, index) => timeOfDay(index * 30)).map((time) => ({
  value: time,
  label: time,
}));

interface TimeSelectProps {
  label: string;
  /** An end may be midnight at the close of the day, and a start midnight at its opening. */
  isEnd?: boolean;
  value: string;
  onChange(time: string): void;
}

/** A time on the hour or half hour. */
export function TimeSelect({ label, isEnd, value, onChange }: TimeSelectProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  function choose(time: string): void {
    setIsOpen(false);
    onChange(time);
  }
  return (
    <>
      <SelectButton label={label} shown={value} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <Chips
            label={label}
            options={isEnd ? TIMES.slice(1) : TIMES.slice(0, -1)}
            value={value}
            onChange={choose}
          />
        </Sheet>
      )}
    </>
  );
}

import { timeOfDay } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/ui/layout';
import { SelectButton } from '@/ui/select';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { RADIUS } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

const TIMES = Array.from({ length: 49 }, (_, index) => timeOfDay(index * 30));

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
          <Row role="radiogroup" aria-label={label} wrap gap={0}>
            {(isEnd ? TIMES.slice(1) : TIMES.slice(0, -1)).map((time) => (
              <Touchable
                key={time}
                role="radio"
                aria-checked={time === value}
                onPress={() => choose(time)}
                ground={time === value ? 'accent' : undefined}
                hoverGround={time === value ? 'accent' : 'hover'}
                box={styles.time}
              >
                <Text figure strong={time === value} colour={time === value ? 'onAccent' : 'text'}>
                  {time}
                </Text>
              </Touchable>
            ))}
          </Row>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  time: { minWidth: '25%', alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});

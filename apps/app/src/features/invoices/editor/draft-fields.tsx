import { REPEAT_INTERVAL_LABELS, REPEAT_INTERVALS } from '@portal/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '@/ui/form/choice-fields';
import { DateField } from '@/ui/form/date-field';
import { TextField } from '@/ui/form/text-field';
import type { Form } from '@/ui/form/use-form';
import { Column, Row } from '@/ui/layout';
import { useWidth } from '@/ui/theme';
import type { TypedDraft } from './draft';

const REPEATS = REPEAT_INTERVALS.map((value) => ({ value, label: REPEAT_INTERVAL_LABELS[value] }));
const ONCE = { value: 'once', label: 'Once' } as const;

/** Side by side where there is room. */
export function Abreast({ children }: { children: ReactNode[] }): ReactNode {
  const { isWide } = useWidth();
  return (
    <Row gap={16} align="stretch" style={!isWide && { flexDirection: 'column' }}>
      {children.map((child, index) => (
        <Column key={index} flex={isWide ? 1 : undefined}>
          {child}
        </Column>
      ))}
    </Row>
  );
}

interface TimingFieldsProps {
  form: Form<TypedDraft>;
  hasVat: boolean;
  /** A series that is already running cannot become a single invoice. */
  isRunning: boolean;
}

export function TimingFields({ form, hasVat, isRunning }: TimingFieldsProps): ReactNode {
  const interval = useWatch({ control: form.control, name: 'interval' });
  return (
    <>
      <ChoiceField
        form={form}
        name="interval"
        label="How often"
        options={isRunning ? REPEATS : [ONCE, ...REPEATS]}
      />
      {interval === 'once' ? (
        <Abreast key="once">
          <DateField form={form} name="dueDate" label="Due date" />
          {hasVat && (
            <DateField form={form} name="taxPoint" label="Tax point" hint="The date of supply, for VAT." />
          )}
        </Abreast>
      ) : (
        <Abreast key="repeating">
          <DateField form={form} name="nextOn" label={isRunning ? 'Next invoice' : 'First invoice'} />
          <DateField form={form} name="endsOn" label="None after" isOptional />
          <TextField form={form} name="paymentTermsDays" label="Days to pay" kind="digits" />
        </Abreast>
      )}
    </>
  );
}

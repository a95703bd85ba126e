import { REPEAT_INTERVAL_LABELS, REPEAT_INTERVALS } from '@portal/domain';
import { Children, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '@/ui/form/choice-fields';
import { DateField } from '@/ui/form/date-field';
import { TextField } from '@/ui/form/text-field';
import type { Form } from '@/ui/form/use-form';
import { Column, Row } from '@/ui/layout';
import type { TypedDraft } from './draft';

const REPEATS = REPEAT_INTERVALS.map((value) => ({ value, label: REPEAT_INTERVAL_LABELS[value] }));
const ONCE = { value: 'once', label: 'Once' } as const;

/** Side by side where there is room. */
function Abreast({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wrap gap={16} align="flex-start">
      {Children.map(
        children,
        (child) => child && <Column style={{ flexGrow: 1, flexShrink: 1, minWidth: 256 }}>{child}</Column>,
      )}
    </Row>
  );
}

interface DraftFieldsProps {
  form: Form<TypedDraft>;
  hasVat: boolean;
  /** A series that is already running cannot become a single invoice. */
  isRunning: boolean;
}

/** Everything but the lines. */
export function DraftFields({ form, hasVat, isRunning }: DraftFieldsProps): ReactNode {
  const isOnce = useWatch({ control: form.control, name: 'interval' }) === 'once';
  return (
    <>
      <Abreast>
        <ChoiceField
          form={form}
          name="interval"
          label="How often"
          options={isRunning ? REPEATS : [ONCE, ...REPEATS]}
        />
        {isOnce && <DateField form={form} name="dueDate" label="Due date" />}
        {isOnce && hasVat && (
          <DateField form={form} name="taxPoint" label="Tax point" hint="The date of supply, for VAT." />
        )}
      </Abreast>
      {!isOnce && (
        <Abreast>
          <DateField form={form} name="nextOn" label={isRunning ? 'Next invoice' : 'First invoice'} />
          <DateField form={form} name="endsOn" label="None after" isOptional />
          <TextField form={form} name="paymentTermsDays" label="Days to pay" kind="digits" />
        </Abreast>
      )}
      <Abreast>
        <TextField form={form} name="billingAddress" label="Billing address" kind="paragraph" />
        <TextField form={form} name="note" label="Note on the invoice" kind="paragraph" isOptional />
      </Abreast>
    </>
  );
}

import { RISK_RATING_NAMES, RISK_RATINGS } from '@portal/domain';
import type { ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { ChoiceField } from '@/ui/form/choice-fields';
import { DateField } from '@/ui/form/date-field';
import type { Form } from '@/ui/form/use-form';

const RATINGS = RISK_RATINGS.map((value) => ({ value, label: RISK_RATING_NAMES[value] }));

/** For a form that has `idExpiresOn`, `rating` and `reviewOn`. */
export function RiskFields<Values extends FieldValues>({ form }: { form: Form<Values> }): ReactNode {
  return (
    <>
      <DateField form={form} name={'idExpiresOn' as Path<Values>} label="ID expires" isOptional />
      <ChoiceField
        form={form}
        name={'rating' as Path<Values>}
        label="Risk rating"
        hint="The client never sees this."
        options={RATINGS}
        isOptional
      />
      <DateField
        form={form}
        name={'reviewOn' as Path<Values>}
        label="Review date"
        hint="On this day they are asked for fresh ID."
        isOptional
      />
    </>
  );
}

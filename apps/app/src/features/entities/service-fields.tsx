import type { Entity, entityChanges } from '@portal/contract';
import {
  type CalendarDate,
  dateFromParts,
  dateParts,
  isAnnualVat,
  MONTH_NAMES,
  NO_SERVICES,
  type Service,
  VAT_PERIOD_NAMES,
  VAT_PERIODS,
} from '@portal/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { z } from 'zod';
import type { Option } from '@/ui/chips';
import { ChoiceField } from '@/ui/form/choice-fields';
import { DateField } from '@/ui/form/date-field';
import { Field } from '@/ui/form/field';
import { type FieldOf, TextField } from '@/ui/form/text-field';
import type { Form } from '@/ui/form/use-form';
import { Select } from '@/ui/select';

export type ServiceValues = Required<
  Pick<z.input<typeof entityChanges>, keyof typeof NO_SERVICES | 'accountsOfficeReference'>
>;

/** The fields that each service asks for. */
export const FIELDS_OF: Partial<Record<Service, (keyof ServiceValues)[]>> = {
  corporation_tax: ['tradingSince'],
  vat: ['vatPeriod', 'vatYearEnd'],
  payroll: ['payday', 'payeFrequency', 'accountsOfficeReference'],
  cis: ['payeFrequency', 'accountsOfficeReference'],
  pension: ['pensionDutiesOn', 'lastReenrolmentOn'],
};

const endOfMonthNumber = (month: number): CalendarDate => dateFromParts({ year: 2000, month, day: 31 });

export function serviceValuesOf(entity: Entity): ServiceValues {
  const facts = { ...NO_SERVICES, ...entity };
  return {
    services: facts.services,
    tradingSince: facts.tradingSince,
    vatPeriod: facts.vatPeriod,
    vatYearEnd: facts.vatYearEnd && endOfMonthNumber(dateParts(facts.vatYearEnd).month),
    payday: facts.payday,
    payeFrequency: facts.payeFrequency,
    accountsOfficeReference: facts.accountsOfficeReference ?? '',
    pensionDutiesOn: facts.pensionDutiesOn,
    lastReenrolmentOn: facts.lastReenrolmentOn,
  };
}

export function paydayName(day: number): string {
  if (day === 31) return 'The last day of the month';
  const ending = day > 3 && day < 21 ? undefined : ['st', 'nd', 'rd'][(day % 10) - 1];
  return `The ${day}${ending ?? 'th'}`;
}

type Choice = string | number | null;

const UNSET = { value: null, label: 'Not set' };
const VAT_OPTIONS = [UNSET, ...VAT_PERIODS.map((value) => ({ value, label: VAT_PERIOD_NAMES[value] }))];
const MONTH_OPTIONS = [
  UNSET,
  ...MONTH_NAMES.map((label, at) => ({ value: endOfMonthNumber(at + 1), label })),
];
// Latest first, since most people are paid near the end of the month.
const PAYDAY_OPTIONS = [
  UNSET,
  ...Array.from({ length: 31 }, (_, at) => ({ value: 31 - at, label: paydayName(31 - at) })),
];
const FREQUENCY_OPTIONS = [
  { value: 'monthly', label: 'Monthly' },
  { value: 'quarterly', label: 'Quarterly' },
];

function ListField(props: FieldOf<ServiceValues> & { options: readonly Option<Choice>[] }): ReactNode {
  const { form, name, options, ...frame } = props;
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field {...frame} error={fieldState.error?.message}>
      <Select
        label={frame.label}
        options={options.map(({ value, label }) => ({ value: String(value), label }))}
        value={String(field.value)}
        onChange={(chosen) => field.onChange(options.find(({ value }) => String(value) === chosen)?.value)}
      />
    </Field>
  );
}

export function ServiceField({
  form,
  name,
}: {
  form: Form<ServiceValues>;
  name: keyof ServiceValues;
}): ReactNode {
  const own = { form, name };
  switch (name) {
    case 'tradingSince':
      return (
        <DateField
          {...own}
          label="Started trading on"
          hint="For a new company that did not trade from its first day."
          isOptional
        />
      );
    case 'vatPeriod':
      return <ListField {...own} label="VAT periods" options={VAT_OPTIONS} />;
    case 'vatYearEnd':
      return (
        isAnnualVat(form.watch('vatPeriod')) && (
          <ListField {...own} label="VAT year ends in" options={MONTH_OPTIONS} />
        )
      );
    case 'payday':
      return (
        <ListField
          {...own}
          label="Payday"
          hint="For monthly pay. A payday report is due on this day."
          options={PAYDAY_OPTIONS}
        />
      );
    case 'payeFrequency':
      return (
        <ChoiceField
          {...own}
          label="HMRC is paid"
          hint="Quarterly is for bills that average under £1,500 a month."
          options={FREQUENCY_OPTIONS}
        />
      );
    case 'accountsOfficeReference':
      return <TextField {...own} label="Accounts Office reference" kind="reference" isOptional />;
    case 'pensionDutiesOn':
      return <DateField {...own} label="Duties started on" isOptional />;
    case 'lastReenrolmentOn':
      return <DateField {...own} label="Last re-enrolment date" isOptional />;
    case 'services':
      return null;
  }
}

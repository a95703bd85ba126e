import { type Entity, newEntity, type RegisterCompany } from '@portal/contract';
import {
  BUSINESS_KINDS,
  ENTITY_KIND_NAMES,
  filesAtCompaniesHouse,
  londonDate,
  yearEndAfter,
} from '@portal/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { useChange } from '@/state/outbox/use-change';
import { useRead } from '@/state/requests';
import { CheckField, ChoiceField } from '@/ui/form/choice-fields';
import { DateField } from '@/ui/form/date-field';
import { FormSheet } from '@/ui/form/form-sheet';
import { TextField } from '@/ui/form/text-field';
import { type Form, useForm } from '@/ui/form/use-form';
import { Notice } from '@/ui/notice';
import { CompanyLookUp } from '../register/company-look-up';
import { EntityEditor } from './entity-editor';

type Values = z.input<typeof newEntity>;

const KIND_OPTIONS = BUSINESS_KINDS.map((value) => ({ value, label: ENTITY_KIND_NAMES[value] }));
const COMPANY_FIELDS = ['incorporatedOn', 'lastAccountsTo', 'lastConfirmationOn', 'isPublic'] as const;

function valuesOf(entity?: Entity): Values {
  return {
    name: entity?.name ?? '',
    kind: entity && entity.kind !== 'personal' ? entity.kind : 'limited_company',
    companyNumber: entity?.companyNumber ?? '',
    utr: entity?.utr ?? '',
    vatNumber: entity?.vatNumber ?? '',
    isPublic: entity?.isPublic ?? false,
    yearEnd: entity?.yearEnd ?? null,
    incorporatedOn: entity?.incorporatedOn ?? null,
    lastAccountsTo: entity?.lastAccountsTo ?? null,
    lastConfirmationOn: entity?.lastConfirmationOn ?? null,
  };
}

function UtrField({ form }: { form: Form<Values> }): ReactNode {
  return <TextField form={form} name="utr" label="Tax reference (UTR)" kind="digits" isOptional />;
}

function NumberField({ form }: { form: Form<Values> }): ReactNode {
  return <TextField form={form} name="companyNumber" label="Company number" kind="reference" isOptional />;
}

function BusinessFields({
  form,
  hasNumberAbove,
}: {
  form: Form<Values>;
  hasNumberAbove?: boolean;
}): ReactNode {
  const kind = form.watch('kind');

  // A hidden field must not be saved, nor block saving with an error that nobody can see.
  function dropHiddenFields(chosen: Values['kind']): void {
    if (!filesAtCompaniesHouse(chosen)) for (const name of COMPANY_FIELDS) form.resetField(name);
  }

  return (
    <>
      <TextField form={form} name="name" label="Name" kind="name" />
      <ChoiceField form={form} name="kind" label="Type" options={KIND_OPTIONS} onChange={dropHiddenFields} />
      {!hasNumberAbove && (kind !== 'sole_trader' || form.watch('companyNumber') !== '') && (
        <NumberField form={form} />
      )}
      <UtrField form={form} />
      <TextField form={form} name="vatNumber" label="VAT number" kind="reference" isOptional />
      <DateField
        form={form}
        name="yearEnd"
        label="Year end"
        hint="Any year will do. Only the day and month count."
        isOptional
      />
      {filesAtCompaniesHouse(kind) && (
        <>
          <Notice tone="accent">
            The deadlines for accounts and the confirmation statement are worked out from these dates.
          </Notice>
          <DateField form={form} name="incorporatedOn" label="Incorporated on" isOptional />
          <DateField form={form} name="lastAccountsTo" label="Last accounts made up to" isOptional />
          <DateField
            form={form}
            name="lastConfirmationOn"
            label="Last confirmation statement date"
            isOptional
          />
          {kind === 'limited_company' && (
            <CheckField form={form} name="isPublic" label="This is a public company (plc)" />
          )}
        </>
      )}
    </>
  );
}

export function AddEntity({ onClose }: { onClose(): void }): ReactNode {
  const create = useChange('createEntity');
  const form = useForm({
    schema: newEntity,
    defaults: valuesOf(),
    async onSubmit(body) {
      const entity = await create(
        { body },
        { entityId: null, label: `Add ${body.name}`, done: 'Business added' },
      );
      onClose();
      if (entity) router.push(`/staff/entities/${entity.id}`);
    },
  });
  const canLookUp = Boolean(useRead('getRegisterLink', {}).data?.savedAt);

  function fillIn({ companyNumber: _, registerStatus: __, ...company }: RegisterCompany): void {
    const yearEnd = company.yearEnd && yearEndAfter(company.yearEnd, londonDate(new Date()));
    form.reset({ ...form.getValues(), ...company, yearEnd }, { keepDefaultValues: true });
  }

  return (
    <FormSheet title="Add a business" form={form} submitLabel="Add business" onClose={onClose}>
      {canLookUp && (
        <>
          <NumberField form={form} />
          <CompanyLookUp typed={form.watch('companyNumber') ?? ''} onFound={fillIn} />
        </>
      )}
      <BusinessFields form={form} hasNumberAbove={canLookUp} />
    </FormSheet>
  );
}

export function EditEntity({ entity, onClose }: { entity: Entity; onClose(): void }): ReactNode {
  return (
    <EntityEditor
      entity={entity}
      title="Edit details"
      done="Details saved"
      defaults={valuesOf(entity)}
      onClose={onClose}
    >
      {(form) => (entity.kind === 'personal' ? <UtrField form={form} /> : <BusinessFields form={form} />)}
    </EntityEditor>
  );
}

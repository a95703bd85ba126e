import { documentDetails } from '@portal/contract';
import { categoriesFor, type DocumentCategory, isIdentityCategory, isStaff } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { useRead } from '@/state/requests';
import { useIdentity } from '@/state/store';
import { CheckField, ChoiceField } from '@/ui/form/choice-fields';
import { Field } from '@/ui/form/field';
import type { Form } from '@/ui/form/use-form';
import { Column, Row } from '@/ui/layout';
import { Select, SelectButton } from '@/ui/select';
import { Text } from '@/ui/text';
import { BusinessPicker } from '../people/pickers';
import { ownName, useCurrentEntity } from '../switcher/current-entity';
import { categoryOptions, taxYearOptions } from './choices';

/** Where one or more documents are filed, and a title for each. */
export const filing = documentDetails
  .omit({ title: true })
  .extend({ titles: z.array(documentDetails.shape.title) });

export type FilingForm = Form<z.input<typeof filing>>;

interface FilingProps {
  form: FilingForm;
  /** An attachment stays with its obligation's entity. */
  isEntityFixed?: boolean;
}

function choose(form: FilingForm, name: 'entityId' | 'taxYear', value: string): void {
  form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
}

function Place({ form, children: entity }: { form: FilingForm; children: ReactNode }): ReactNode {
  const { errors } = form.formState;
  return (
    <Row align="flex-start">
      <Column flex={1}>
        <Field label="For" error={errors.entityId?.message}>
          {entity}
        </Field>
      </Column>
      <Field label="Tax year" error={errors.taxYear?.message}>
        <Select
          label="Tax year"
          options={taxYearOptions()}
          value={form.watch('taxYear')}
          onChange={(year) => choose(form, 'taxYear', year)}
        />
      </Field>
    </Row>
  );
}

function FixedEntity({ name }: { name: string | undefined }): ReactNode {
  return <Text style={{ paddingVertical: 10 }}>{name}</Text>;
}

function ClientFiling({ form, isEntityFixed }: FilingProps): ReactNode {
  const { entities } = useCurrentEntity();
  const personalId = entities.find(({ kind }) => kind === 'personal')?.id;
  const [entityId, category] = form.watch(['entityId', 'category']);
  const options = entities.map((entity) => ({ value: entity.id, label: ownName(entity) }));
  const canBePersonal = !isEntityFixed || entityId === personalId;
  const isIdentity = isIdentityCategory(category);

  function fileIdentityUnderPersonal(chosen: DocumentCategory): void {
    if (isIdentityCategory(chosen) && personalId) choose(form, 'entityId', personalId);
  }

  return (
    <>
      <Place form={form}>
        {isEntityFixed || isIdentity ? (
          <FixedEntity name={options.find(({ value }) => value === entityId)?.label} />
        ) : (
          <Select
            label="For"
            options={options}
            value={entityId}
            onChange={(id) => choose(form, 'entityId', id)}
          />
        )}
      </Place>
      <ChoiceField
        form={form}
        name="category"
        label="Category"
        options={categoryOptions(
          categoriesFor('client').filter((value) => canBePersonal || !isIdentityCategory(value)),
        )}
        hint={
          isIdentity ? 'This is filed under Personal, where only you and your firm can see it.' : undefined
        }
        onChange={fileIdentityUnderPersonal}
      />
    </>
  );
}

function StaffFiling({ form, isEntityFixed }: FilingProps): ReactNode {
  const [isPicking, setIsPicking] = useState(false);
  const [entityId, category] = form.watch(['entityId', 'category']);
  const entity = useRead('getEntity', { params: { entityId } }).data;
  const categories = categoriesFor('accountant').filter(
    (value) => entity?.kind === 'personal' || value === category || !isIdentityCategory(value),
  );
  return (
    <>
      <Place form={form}>
        {isEntityFixed ? (
          <FixedEntity name={entity?.name} />
        ) : (
          <SelectButton label="For" shown={entity?.name ?? '…'} onPress={() => setIsPicking(true)} />
        )}
      </Place>
      <ChoiceField form={form} name="category" label="Category" options={categoryOptions(categories)} />
      <CheckField form={form} name="isFirmOnly" label="Firm only: hide it from the client" />
      {isPicking && (
        <BusinessPicker
          title="File under"
          withPersonal
          exceptIds={[entityId]}
          onPick={({ id }) => choose(form, 'entityId', id)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

export function FilingFields(props: FilingProps): ReactNode {
  return isStaff(useIdentity().role) ? <StaffFiling {...props} /> : <ClientFiling {...props} />;
}

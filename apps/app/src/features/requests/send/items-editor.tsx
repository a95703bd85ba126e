import type { requestChecklist } from '@portal/contract';
import {
  type AskedItem,
  CATEGORY_NAMES,
  MAX_REQUEST_ITEMS,
  REQUEST_CATEGORIES,
  REQUEST_ITEM_KIND_NAMES,
  REQUEST_ITEM_KINDS,
} from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useFieldArray } from 'react-hook-form';
import type { z } from 'zod';
import { Button, IconButton } from '@/ui/button';
import { ChoiceField } from '@/ui/form/choice-fields';
import { Field } from '@/ui/form/field';
import { TextField } from '@/ui/form/text-field';
import type { Form } from '@/ui/form/use-form';
import { Card, Column, Divided, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';

type ChecklistForm = Form<z.input<typeof requestChecklist>>;

export const BLANK_ITEM: AskedItem = { kind: 'document', label: '', help: '', category: 'other' };

const KINDS = REQUEST_ITEM_KINDS.map((value) => ({ value, label: REQUEST_ITEM_KIND_NAMES[value] }));
const CATEGORIES = REQUEST_CATEGORIES.map((value) => ({ value, label: CATEGORY_NAMES[value] }));

function ItemFields({ form, index }: { form: ChecklistForm; index: number }): ReactNode {
  return (
    <>
      <TextField form={form} name={`items.${index}.label`} label={`Item ${index + 1}`} />
      <TextField form={form} name={`items.${index}.help`} label="Help for the client" isOptional />
      <ChoiceField form={form} name={`items.${index}.kind`} label="Asks for" options={KINDS} />
      {form.watch(`items.${index}.kind`) === 'document' && (
        <ChoiceField form={form} name={`items.${index}.category`} label="Filed under" options={CATEGORIES} />
      )}
    </>
  );
}

/** A checklist's items, a line each. One opens for editing when tapped, and stays open while it is blank or wrong. */
export function ItemsEditor<Values extends FieldValues>(props: { form: Form<Values> }): ReactNode {
  const form = props.form as unknown as ChecklistForm;
  const { fields, append, remove, move } = useFieldArray({ control: form.control, name: 'items' });
  const [openIds, setOpenIds] = useState<string[]>([]);
  const items = form.watch('items');
  const errors = form.formState.errors.items;
  const isOpen = (id: string, index: number): boolean => openIds.includes(id) || Boolean(errors?.[index]);

  // Remembered, or an item would fold away under the cursor as soon as it was put right.
  const needingWork = fields.filter(
    ({ id }, index) => !openIds.includes(id) && (errors?.[index] || !items[index]?.label),
  );
  if (needingWork.length > 0) setOpenIds([...openIds, ...needingWork.map(({ id }) => id)]);

  function row({ id, index }: { id: string; index: number }): ReactNode {
    const { label, kind } = items[index] ?? BLANK_ITEM;
    const removal = (
      <IconButton label={`Remove ${label || 'this item'}`} icon="remove" onPress={() => remove(index)} />
    );
    if (!isOpen(id, index)) {
      return (
        <ListRow
          title={label}
          subtitle={REQUEST_ITEM_KIND_NAMES[kind]}
          onPress={() => setOpenIds([...openIds, id])}
          action={removal}
        />
      );
    }
    return (
      <Column padding={16} gap={12} role="group" aria-label={`Editing item ${index + 1}`}>
        <ItemFields form={form} index={index} />
        <Row wrap gap={0} justify="flex-end" style={{ marginRight: -8, marginBottom: -8 }}>
          {index > 0 && <Button kind="plain" label="Move up" onPress={() => move(index, index - 1)} />}
          {index < fields.length - 1 && (
            <Button kind="plain" label="Move down" onPress={() => move(index, index + 1)} />
          )}
          {Boolean(label) && (
            <Button
              kind="plain"
              label="Done"
              onPress={() => setOpenIds(openIds.filter((open) => open !== id))}
            />
          )}
          {removal}
        </Row>
      </Column>
    );
  }

  const isFull = fields.length >= MAX_REQUEST_ITEMS;
  return (
    <Field
      label="What you need"
      error={errors?.root?.message ?? errors?.message}
      hint={isFull ? `A checklist holds up to ${MAX_REQUEST_ITEMS} items.` : undefined}
    >
      {fields.length > 0 && (
        <Card>
          <Divided items={fields.map(({ id }, index) => ({ id, index }))}>{row}</Divided>
        </Card>
      )}
      <Row style={{ marginLeft: -12 }}>
        <Button
          kind="plain"
          icon="add"
          label="Add an item"
          isDisabled={isFull}
          onPress={() => append(BLANK_ITEM, { focusName: `items.${fields.length}.label` })}
        />
      </Row>
    </Field>
  );
}

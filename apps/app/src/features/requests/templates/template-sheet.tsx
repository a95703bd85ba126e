import { type RequestTemplate, requestTemplateDetails } from '@portal/contract';
import { OBLIGATION_TYPES, OBLIGATION_WORDING } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useWrite } from '@/state/requests';
import { useToast } from '@/state/use-action';
import { Button } from '@/ui/button';
import { Field } from '@/ui/form/field';
import { FormSheet } from '@/ui/form/form-sheet';
import { TextField } from '@/ui/form/text-field';
import { useEditVersion } from '@/ui/form/use-edit-version';
import { useForm } from '@/ui/form/use-form';
import { Row } from '@/ui/layout';
import { Select } from '@/ui/select';
import { Confirm } from '@/ui/sheet';
import { BLANK_ITEM, ItemsEditor } from '../send/items-editor';

const BLANK = { title: '', message: '', obligationType: null, items: [BLANK_ITEM] };

const TYPES = [
  { value: undefined, label: 'No deadline in particular' },
  ...OBLIGATION_TYPES.map((value) => ({ value, label: OBLIGATION_WORDING[value].name })),
];

const REMOVALS = {
  own: {
    label: 'Delete template',
    message: 'It cannot be brought back. Requests already sent stay as they are.',
  },
  shipped: { label: 'Restore the original', message: 'The firm’s changes to this template will be lost.' },
};

/** Edits a template, or with none adds one. */
export function TemplateSheet({
  template,
  onClose,
}: {
  template?: RequestTemplate;
  onClose(): void;
}): ReactNode {
  const create = useWrite('createRequestTemplate');
  const update = useWrite('updateRequestTemplate');
  const remove = useWrite('deleteRequestTemplate');
  const withVersion = useEditVersion(template?.version ?? 0);
  const toast = useToast();
  const [isAsking, setIsAsking] = useState(false);
  const { title, message, obligationType, items } = template ?? BLANK;
  const params = { templateId: template?.id ?? '' };
  const form = useForm({
    schema: requestTemplateDetails,
    defaults: { title, message, obligationType, items },
    async onSubmit(body) {
      if (template) await withVersion((version) => update({ params, body: { ...body, version } }));
      else await create({ body });
      toast('Template saved');
      onClose();
    },
  });
  const removal = REMOVALS[template?.isShipped ? 'shipped' : 'own'];
  return (
    <FormSheet
      title={template ? 'Edit template' : 'New template'}
      form={form}
      submitLabel="Save"
      dialogWidth={640}
      onClose={onClose}
    >
      <TextField form={form} name="title" label="Title" hint="Clients see this." />
      <Field label="Offered first for">
        <Select
          label="Offered first for"
          options={TYPES}
          value={form.watch('obligationType') ?? undefined}
          onChange={(type) => form.setValue('obligationType', type ?? null, { shouldDirty: true })}
        />
      </Field>
      <TextField form={form} name="message" kind="paragraph" label="Message" isOptional />
      <ItemsEditor form={form} />
      {template && (!template.isShipped || template.isEdited) && (
        <Row>
          <Button
            icon={template.isShipped ? 'undo' : 'remove'}
            label={removal.label}
            onPress={() => setIsAsking(true)}
          />
        </Row>
      )}
      {isAsking && (
        <Confirm
          title={`${removal.label}?`}
          message={removal.message}
          confirmLabel={removal.label}
          onConfirm={() => remove({ params }).then(onClose, form.showFailure)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </FormSheet>
  );
}

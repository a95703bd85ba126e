import type { Document } from '@portal/contract';
import type { ReactNode } from 'react';
import { useChange } from '@/state/outbox/use-change';
import { FormSheet } from '@/ui/form/form-sheet';
import { TextField } from '@/ui/form/text-field';
import { useEditVersion } from '@/ui/form/use-edit-version';
import { useForm } from '@/ui/form/use-form';
import { FilingFields, filing } from './filing-fields';

export function EditDocument({ document, onClose }: { document: Document; onClose(): void }): ReactNode {
  const { id, title, entityId, category, taxYear, isFirmOnly } = document;
  const update = useChange('updateDocument');
  const withVersion = useEditVersion(document.version);
  const form = useForm({
    schema: filing,
    defaults: { titles: [title], entityId, category, taxYear, isFirmOnly },
    async onSubmit(_values, { titles, ...changed }) {
      const wording = { entityId, label: `Edit ${title}`, done: 'Document saved' };
      await withVersion((version) =>
        update({ params: { documentId: id }, body: { ...changed, title: titles?.[0], version } }, wording),
      );
      onClose();
    },
  });
  return (
    <FormSheet title="Rename or refile" form={form} submitLabel="Save" onClose={onClose}>
      <TextField form={form} name="titles.0" label="Title" />
      <FilingFields form={form} />
    </FormSheet>
  );
}

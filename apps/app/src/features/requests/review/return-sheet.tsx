import { requestItemReturn } from '@portal/contract';
import type { ReactNode } from 'react';
import { useChange } from '@/state/outbox/use-change';
import { Button } from '@/ui/button';
import { FormSheet } from '@/ui/form/form-sheet';
import { TextField } from '@/ui/form/text-field';
import { useEditVersion } from '@/ui/form/use-edit-version';
import { useForm } from '@/ui/form/use-form';
import { Row } from '@/ui/layout';
import type { ShownItem } from '../unsent-work';

const USUAL_REASONS = {
  'Hard to read': 'We cannot read this. Please send a clearer copy.',
  'Pages missing': 'Some pages are missing. Please send the whole document.',
  'Wrong period': 'This is for a different period. Please check the dates.',
};

interface ReturnSheetProps {
  entityId: string;
  item: ShownItem;
  onClose(): void;
}

export function ReturnSheet({ entityId, item, onClose }: ReturnSheetProps): ReactNode {
  const returnItem = useChange('returnRequestItem');
  const withVersion = useEditVersion(item.version);
  const wording = { entityId, label: `Return: ${item.label}`, done: 'Returned to the client' };
  const form = useForm({
    schema: requestItemReturn,
    defaults: { reason: '' },
    async onSubmit({ reason }) {
      await withVersion((version) =>
        returnItem({ params: { itemId: item.id }, body: { reason, version } }, wording),
      );
      onClose();
    },
  });

  function addReason(sentence: string): void {
    const reason = `${form.getValues('reason')} ${sentence}`.trim();
    form.setValue('reason', reason, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormSheet title={`Return “${item.label}”`} form={form} submitLabel="Return to client" onClose={onClose}>
      <TextField
        form={form}
        name="reason"
        kind="paragraph"
        label="Reason"
        hint="The client sees this, and is chased for the item again."
        autoFocus
      />
      {item.documents.length > 0 && (
        <Row wrap gap={8}>
          {Object.entries(USUAL_REASONS).map(([label, sentence]) => (
            <Button key={label} icon="add" label={label} onPress={() => addReason(sentence)} />
          ))}
        </Row>
      )}
    </FormSheet>
  );
}

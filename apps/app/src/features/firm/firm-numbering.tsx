import { type NextNumbers, nextNumbersForm } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useRead, useWrite } from '@/state/requests';
import { useToast } from '@/state/use-action';
import { Button } from '@/ui/button';
import { FormSheet } from '@/ui/form/form-sheet';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Facts, Section } from '@/ui/section';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';

function NumberingForm({ next, onClose }: { next: NextNumbers; onClose(): void }): ReactNode {
  const save = useWrite('setNextNumbers');
  const toast = useToast();
  const form = useForm({
    schema: nextNumbersForm,
    defaults: next,
    async onSubmit(_values, changed) {
      await save({ body: changed });
      toast('Numbering saved');
      onClose();
    },
  });
  return (
    <FormSheet title="Numbering" form={form} submitLabel="Save" onClose={onClose}>
      <Text size="small" colour="muted">
        To carry on from your last system, enter the numbers that come next. The digits at the end count up,
        and can never go back below one that has been issued here.
      </Text>
      <TextField form={form} name="invoices" label="Next invoice" kind="reference" />
      <TextField form={form} name="creditNotes" label="Next credit note" kind="reference" />
    </FormSheet>
  );
}

export function FirmNumbering(): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  const numbers = useRead('getNextNumbers', {});
  const edit = (
    <Button
      kind="plain"
      icon="edit"
      label="Edit"
      fullLabel="Edit numbering"
      onPress={() => setIsEditing(true)}
    />
  );
  return (
    <Section title="Numbering" action={numbers.data && edit}>
      <Loaded from={numbers}>
        {(next) => (
          <>
            <Facts facts={{ 'Next invoice': next.invoices, 'Next credit note': next.creditNotes }} />
            {isEditing && <NumberingForm next={next} onClose={() => setIsEditing(false)} />}
          </>
        )}
      </Loaded>
    </Section>
  );
}

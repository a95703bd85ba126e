import { deactivation, type Person, type StaffHandover } from '@portal/contract';
import { counted, formatDayOf } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useWrite } from '@/state/requests';
import { useAction, useToast } from '@/state/use-action';
import { Button } from '@/ui/button';
import { Field } from '@/ui/form/field';
import { FormSheet } from '@/ui/form/form-sheet';
import { useForm } from '@/ui/form/use-form';
import { Notice } from '@/ui/notice';
import { SelectButton } from '@/ui/select';
import { Text } from '@/ui/text';
import { PersonPicker } from '../people/pickers';

function describeHandover({ entityCount, movedCount, cancelledCount }: StaffHandover): string {
  const handed = `Deactivated. ${counted(entityCount, 'client')} and ${counted(movedCount, 'consultation')} handed over`;
  return cancelledCount > 0 ? `${handed}, ${cancelledCount} cancelled` : handed;
}

function DeactivateSheet({ person, onClose }: { person: Person; onClose(): void }): ReactNode {
  const deactivate = useWrite('deactivateStaff');
  const toast = useToast();
  const [successorName, setSuccessorName] = useState('Choose someone');
  const [isPicking, setIsPicking] = useState(false);
  const form = useForm({
    schema: deactivation,
    defaults: { successorId: '' },
    async onSubmit(body) {
      toast(describeHandover(await deactivate({ params: { userId: person.id }, body })));
      onClose();
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'successorId' });

  function choose({ id, name }: Person): void {
    field.onChange(id);
    setSuccessorName(name);
  }

  return (
    <FormSheet title={`Deactivate ${person.name}?`} form={form} submitLabel="Deactivate" onClose={onClose}>
      <Text>
        They are signed out everywhere at once, and cannot sign in again unless you reactivate them.
      </Text>
      <Field
        label="Who takes over"
        hint="They get the clients and upcoming consultations. One that clashes with their diary is cancelled."
        error={fieldState.error?.message}
      >
        <SelectButton label="Who takes over" shown={successorName} onPress={() => setIsPicking(true)} />
      </Field>
      {isPicking && (
        <PersonPicker
          title="Who takes over"
          group="staff"
          exceptIds={[person.id]}
          onPick={choose}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FormSheet>
  );
}

/** For an admin, on the page of a member of staff. */
export function StaffStandingButton({ person }: { person: Person }): ReactNode {
  const reactivate = useWrite('reactivateStaff');
  const toast = useToast();
  const { run, isBusy } = useAction();
  const [isAsking, setIsAsking] = useState(false);

  async function reactivateNow(): Promise<void> {
    await reactivate({ params: { userId: person.id } });
    toast(`${person.name} is reactivated`);
  }

  return (
    <>
      {person.leftAt ? (
        <Button icon="undo" label="Reactivate" isBusy={isBusy} onPress={() => run(reactivateNow)} />
      ) : (
        <Button icon="cancelled" label="Deactivate" onPress={() => setIsAsking(true)} />
      )}
      {isAsking && <DeactivateSheet person={person} onClose={() => setIsAsking(false)} />}
    </>
  );
}

export function LeftNotice({ person: { leftAt, isDeleted } }: { person: Person }): ReactNode {
  if (!leftAt) return null;
  const day = formatDayOf(leftAt);
  return isDeleted ? (
    <Notice tone="muted" title={`Account deleted on ${day}`}>
      They can no longer sign in. The firm’s records of them are kept.
    </Notice>
  ) : (
    <Notice tone="muted" title={`Deactivated on ${day}`}>
      They cannot sign in, be booked or be given clients.
    </Notice>
  );
}

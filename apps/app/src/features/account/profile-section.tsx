import { profile } from '@portal/contract';
import { ROLE_NAMES } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useChange } from '@/state/outbox/use-change';
import { useRead } from '@/state/requests';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { FormSheet } from '@/ui/form/form-sheet';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Card } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Loaded } from '@/ui/states';

function NameSheet({ name, onClose }: { name: string; onClose(): void }): ReactNode {
  const update = useChange('updateProfile');
  const form = useForm({
    schema: profile,
    defaults: { name },
    onSubmit: (body) =>
      update(
        { body },
        { entityId: null, label: `Change your name to ${body.name}`, done: 'Name saved' },
      ).then(onClose),
  });
  return (
    <FormSheet title="Your name" form={form} submitLabel="Save" onClose={onClose}>
      <TextField
        form={form}
        name="name"
        label="Full name"
        kind="name"
        hint="What you have already signed keeps the name that it has."
        autoFocus
      />
    </FormSheet>
  );
}

export function ProfileSection(): ReactNode {
  const me = useRead('getMe', {});
  const firmName = useRead('getPortal', {}).data?.firmName;
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card>
      <Loaded from={me}>
        {({ name, role }) => (
          <>
            <ListRow
              title={name}
              subtitle={[ROLE_NAMES[role], firmName].filter(Boolean).join(' · ')}
              leading={<Avatar name={name} isPerson size={56} />}
              action={
                <Button kind="plain" label="Edit" fullLabel="Edit name" onPress={() => setIsEditing(true)} />
              }
            />
            {isEditing && <NameSheet name={name} onClose={() => setIsEditing(false)} />}
          </>
        )}
      </Loaded>
    </Card>
  );
}

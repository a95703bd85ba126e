import { type Invitation, newInvitation } from '@portal/contract';
import { ROLE_NAMES, ROLES, type Role } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useWrite } from '@/state/requests';
import { Button, IconButton } from '@/ui/button';
import { ChoiceField } from '@/ui/form/choice-fields';
import { Field } from '@/ui/form/field';
import { FormSheet } from '@/ui/form/form-sheet';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Card, Divided } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { InvitationSent } from './invitation-sent';
import type { Named } from './links';
import { BusinessPicker } from './pickers';

const ROLE_OPTIONS = ROLES.map((value) => ({ value, label: ROLE_NAMES[value] }));

const ROLE_HINTS: Record<Role, string> = {
  client: 'Sees their own tax and the businesses that you link.',
  accountant: 'Works on any of the firm’s clients.',
  admin: 'Works on any client, and also manages people and links.',
};

function Businesses({ chosen, onChange }: { chosen: Named[]; onChange(chosen: Named[]): void }): ReactNode {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <Field label="Their businesses" isOptional>
      {chosen.length > 0 && (
        <Card style={{ marginBottom: 4 }}>
          <Divided items={chosen}>
            {(business) => (
              <ListRow
                title={business.name}
                action={
                  <IconButton
                    label={`Remove ${business.name}`}
                    icon="close"
                    onPress={() => onChange(chosen.filter((other) => other !== business))}
                  />
                }
              />
            )}
          </Divided>
        </Card>
      )}
      <Button icon="link" label="Link a business" onPress={() => setIsPicking(true)} />
      {isPicking && (
        <BusinessPicker
          title="Link a business"
          exceptIds={chosen.map(({ id }) => id)}
          onPick={(business) => onChange([...chosen, business])}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}

export function InviteForm({
  business,
  role = 'client',
  onClose,
}: {
  business?: Named;
  role?: Role;
  onClose(): void;
}): ReactNode {
  const invite = useWrite('invitePerson');
  const [businesses, setBusinesses] = useState(business ? [business] : []);
  const [invitation, setInvitation] = useState<Invitation>();
  const form = useForm({
    schema: newInvitation,
    defaults: { name: '', email: '', role },
    async onSubmit(values) {
      const entityIds = values.role === 'client' ? businesses.map(({ id }) => id) : [];
      setInvitation(await invite({ body: { ...values, entityIds } }));
    },
  });
  const chosenRole = form.watch('role');

  if (invitation) return <InvitationSent invitation={invitation} onClose={onClose} />;
  return (
    <FormSheet title="Invite someone" form={form} submitLabel="Send invitation" onClose={onClose}>
      <TextField form={form} name="name" label="Name" kind="name" autoFocus />
      <TextField form={form} name="email" label="E-mail" kind="email" />
      <ChoiceField
        form={form}
        name="role"
        label="Role"
        options={ROLE_OPTIONS}
        hint={ROLE_HINTS[chosenRole]}
      />
      {chosenRole === 'client' && <Businesses chosen={businesses} onChange={setBusinesses} />}
    </FormSheet>
  );
}

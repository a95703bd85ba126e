import type { Entity } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useChange } from '@/state/outbox/use-change';
import { useIsAdmin } from '@/state/store';
import { useAction } from '@/state/use-action';
import { Button, IconButton } from '@/ui/button';
import { Divided } from '@/ui/layout';
import { Section, SectionNote } from '@/ui/section';
import { InviteForm } from '../people/invite-form';
import { type Named, UnlinkButton, useLink } from '../people/links';
import { PersonPicker } from '../people/pickers';
import { ContactRow } from './contact-row';

export function EntityClients({ entity }: { entity: Entity }): ReactNode {
  const canLink = useIsAdmin() && entity.kind !== 'personal';
  const link = useLink();
  const [sheet, setSheet] = useState<'pick' | 'invite'>();
  const close = (): void => setSheet(undefined);
  return (
    <Section
      title="Clients"
      action={
        canLink && <Button kind="plain" icon="link" label="Link a client" onPress={() => setSheet('pick')} />
      }
    >
      <Divided items={entity.clients}>
        {(client) => (
          <ContactRow
            contact={client}
            href={`/staff/people/${client.id}`}
            action={canLink && <UnlinkButton client={client} entity={entity} />}
          />
        )}
      </Divided>
      {entity.clients.length === 0 && <SectionNote>No client can see this business yet.</SectionNote>}
      {sheet === 'pick' && (
        <PersonPicker
          title="Link a client"
          group="clients"
          exceptIds={entity.clientIds}
          footer={<Button icon="add" label="Invite someone new" onPress={() => setSheet('invite')} />}
          onPick={(client) => link(client, entity)}
          onClose={close}
        />
      )}
      {sheet === 'invite' && <InviteForm business={entity} onClose={close} />}
    </Section>
  );
}

export function EntityAccountant({ entity }: { entity: Entity }): ReactNode {
  const { accountant } = entity;
  const isAdmin = useIsAdmin();
  const assignAccountant = useChange('assignAccountant');
  const { run } = useAction();
  const [isPicking, setIsPicking] = useState(false);

  function assign(person: Named | null): void {
    run(async () => {
      await assignAccountant(
        { params: { entityId: entity.id }, body: { accountantId: person?.id ?? null } },
        {
          entityId: entity.id,
          label: `Assign ${entity.name} to ${person?.name ?? 'nobody'}`,
          done: person ? `Assigned to ${person.name}` : 'Unassigned',
        },
      );
    });
  }

  return (
    <Section
      title="Accountant"
      action={
        isAdmin && (
          <Button
            kind="plain"
            icon="person"
            label={accountant ? 'Change' : 'Assign'}
            onPress={() => setIsPicking(true)}
          />
        )
      }
    >
      {accountant ? (
        <ContactRow
          contact={accountant}
          action={
            isAdmin && (
              <IconButton label={`Unassign ${accountant.name}`} icon="close" onPress={() => assign(null)} />
            )
          }
        />
      ) : (
        <SectionNote>Nobody is assigned yet.</SectionNote>
      )}
      {isPicking && (
        <PersonPicker
          title="Assign an accountant"
          group="staff"
          exceptIds={accountant ? [accountant.id] : []}
          onPick={assign}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Section>
  );
}

import type { Entity } from '@portal/contract';
import type { ReactNode } from 'react';
import { useRead } from '@/state/requests';
import { useAppSelector } from '@/state/store';
import { Divided } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Section, SectionNote } from '@/ui/section';
import { Loaded } from '@/ui/states';
import { TwoColumns } from '@/ui/two-columns';
import { useCurrentEntity } from '../switcher/current-entity';
import { ContactRow } from './contact-row';
import { EntityFacts } from './entity-facts';
import { EntityServices } from './entity-services';

function details(entity: Entity): ReactNode {
  const { accountant } = entity;
  return (
    <TwoColumns
      main={
        <>
          <Section title={entity.name}>
            <EntityFacts entity={entity} />
          </Section>
          <EntityServices entity={entity} />
        </>
      }
      aside={
        <>
          <Section title="Your accountant">
            {accountant ? (
              <ContactRow contact={accountant} href={`mailto:${accountant.email}`} />
            ) : (
              <SectionNote>Your firm has not named one yet.</SectionNote>
            )}
          </Section>
          <Section title="Who else can see this">
            <OtherClients entity={entity} />
          </Section>
        </>
      }
    />
  );
}

function OtherClients({ entity }: { entity: Entity }): ReactNode {
  const myId = useAppSelector((state) => state.session.identity?.userId);
  const others = entity.clients.filter(({ id }) => id !== myId);
  if (others.length === 0) return <SectionNote>Only your firm’s staff.</SectionNote>;
  return <Divided items={others}>{(contact) => <ContactRow contact={contact} />}</Divided>;
}

/** A client's view of the current entity. */
export function DetailsScreen(): ReactNode {
  const current = useCurrentEntity();
  const entity = useRead('getEntity', current.data ? { params: { entityId: current.data.id } } : null);
  return (
    <Screen title="Details" subtitle="If anything here is wrong, tell your accountant.">
      <Loaded from={current}>{() => <Loaded from={entity}>{details}</Loaded>}</Loaded>
    </Screen>
  );
}

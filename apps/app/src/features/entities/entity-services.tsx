import type { Entity } from '@portal/contract';
import {
  type DeadlineFacts,
  hasService,
  NO_SERVICES,
  SERVICE_NAMES,
  SERVICES,
  type Service,
  serviceGaps,
  VAT_PERIOD_NAMES,
} from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { Button } from '@/ui/button';
import { Column, Divided } from '@/ui/layout';
import { Section, SectionNote } from '@/ui/section';
import { Text } from '@/ui/text';
import { EditServices } from './edit-services';
import { paydayName } from './service-fields';

function summaryOf({ vatPeriod, payday, payeFrequency }: DeadlineFacts, service: Service): string | null {
  if (service === 'vat') return vatPeriod && VAT_PERIOD_NAMES[vatPeriod];
  if (service !== 'payroll') return null;
  return `${payday ? `Payday is ${paydayName(payday).toLowerCase()}. ` : ''}HMRC is paid ${payeFrequency}.`;
}

/** What the firm does for an entity. Staff can change it, and are told what a service still lacks. */
export function EntityServices({ entity, isForStaff }: { entity: Entity; isForStaff?: boolean }): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  // A copy saved on the device before there were services has none of these facts.
  const facts = { ...NO_SERVICES, ...entity };
  const services = SERVICES.filter((service) => hasService(facts, service)).map((id) => ({ id }));
  if (services.length === 0 && !isForStaff) return null;
  const gaps = isForStaff ? serviceGaps(facts) : [];
  const edit = (
    <Button
      kind="plain"
      icon="edit"
      label="Edit"
      fullLabel="Edit services"
      onPress={() => setIsEditing(true)}
    />
  );
  return (
    <>
      <Section title="Services" action={isForStaff && !entity.erasedOn && edit}>
        {services.length === 0 && (
          <SectionNote>None yet. Turn one on, and its deadlines appear by themselves.</SectionNote>
        )}
        <Divided items={services}>
          {({ id }) => {
            const summary = summaryOf(facts, id);
            const gap = gaps.find(({ service }) => service === id);
            return (
              <Column style={{ paddingHorizontal: 16, paddingVertical: 12 }}>
                <Text size="small" strong>
                  {SERVICE_NAMES[id]}
                </Text>
                {summary !== null && (
                  <Text size="small" colour="muted">
                    {summary}
                  </Text>
                )}
                {gap && (
                  <Text size="small" colour="warning">
                    {gap.message}
                  </Text>
                )}
              </Column>
            );
          }}
        </Divided>
      </Section>
      {isEditing && <EditServices entity={facts} onClose={() => setIsEditing(false)} />}
    </>
  );
}

import type { Entity } from '@portal/contract';
import { SERVICE_NAMES, SERVICES, type Service, serviceGaps, servicesFor } from '@portal/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Field } from '@/ui/form/field';
import type { Form } from '@/ui/form/use-form';
import { Card, Column, Divided } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { SwitchRow } from '@/ui/switch-row';
import { EntityEditor } from './entity-editor';
import { FIELDS_OF, ServiceField, type ServiceValues, serviceValuesOf } from './service-fields';

const BRINGS: Record<Service, string> = {
  corporation_tax: 'The payment and the return',
  vat: 'Each return and payment',
  payroll: 'Payday reports (FPS), PAYE payments and P60s',
  eps: 'Monthly, to reclaim statutory pay or an allowance',
  p11d: 'The forms and Class 1A National Insurance',
  pension: 'Contributions and declarations',
  cis: 'The monthly return and deductions',
  self_assessment: 'Due on 31 January',
  payments_on_account: 'Due on 31 January and 31 July',
  mtd: 'Quarterly, for income tax',
};

function ServiceSwitches({ entity, form }: { entity: Entity; form: Form<ServiceValues> }): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'services' });
  const chosen = field.value;
  const gaps = serviceGaps({ ...entity, ...(form.watch() as Partial<Entity>) });

  /** A field that two services ask for is shown under the first of them that is on. */
  const fieldsUnder = (service: Service): (keyof ServiceValues)[] =>
    (FIELDS_OF[service] ?? []).filter(
      (name) => chosen.find((on) => FIELDS_OF[on]?.includes(name)) === service,
    );

  function turn(service: Service, isOn: boolean): void {
    const next = SERVICES.filter((other) => (other === service ? isOn : chosen.includes(other)));
    field.onChange(next);
    // A hidden field must not be saved, nor block saving with an error that nobody can see.
    for (const name of FIELDS_OF[service] ?? []) {
      if (!next.some((on) => FIELDS_OF[on]?.includes(name))) form.resetField(name);
    }
  }

  return (
    <Field error={fieldState.error?.message}>
      <Card>
        <Divided items={servicesFor(entity.kind).map((id) => ({ id }))}>
          {({ id }) => {
            const names = fieldsUnder(id);
            const gap = gaps.find(({ service }) => service === id);
            return (
              <>
                <SwitchRow
                  title={SERVICE_NAMES[id]}
                  subtitle={BRINGS[id]}
                  isOn={chosen.includes(id)}
                  onChange={(isOn) => turn(id, isOn)}
                />
                {names.length > 0 && (
                  <Column gap={12} padding={16} style={{ paddingTop: 4 }}>
                    {names.map((name) => (
                      <ServiceField key={name} form={form} name={name} />
                    ))}
                    {gap && <Notice tone="warning">{gap.message}</Notice>}
                  </Column>
                )}
              </>
            );
          }}
        </Divided>
      </Card>
    </Field>
  );
}

export function EditServices({ entity, onClose }: { entity: Entity; onClose(): void }): ReactNode {
  return (
    <EntityEditor
      entity={entity}
      title="Services"
      done="Services saved"
      defaults={serviceValuesOf(entity)}
      onClose={onClose}
    >
      {(form) => <ServiceSwitches entity={entity} form={form} />}
    </EntityEditor>
  );
}

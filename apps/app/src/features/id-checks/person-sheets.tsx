import { idCheckedElsewhere, type RiskRecord, riskDetails } from '@portal/contract';
import type { ReactNode } from 'react';
import { useChange } from '@/state/outbox/use-change';
import { useWrite } from '@/state/requests';
import { useToast } from '@/state/use-action';
import { DateField } from '@/ui/form/date-field';
import { FormSheet } from '@/ui/form/form-sheet';
import { TextField } from '@/ui/form/text-field';
import { useEditVersion } from '@/ui/form/use-edit-version';
import { useForm } from '@/ui/form/use-form';
import { RiskFields } from './risk-fields';

interface PersonSheetProps {
  userId: string;
  risk: RiskRecord;
  onClose(): void;
}

export function CheckedElsewhereSheet({ userId, risk, onClose }: PersonSheetProps): ReactNode {
  const record = useWrite('recordIdCheckedElsewhere');
  const toast = useToast();
  const form = useForm({
    schema: idCheckedElsewhere,
    defaults: { idExpiresOn: null, rating: risk.rating, reviewOn: risk.reviewOn },
    async onSubmit({ checkedOn }, changed) {
      await record({ params: { userId }, body: { ...changed, checkedOn } });
      toast('Recorded. They will not be asked for ID.');
      onClose();
    },
  });
  return (
    <FormSheet title="ID checked elsewhere" form={form} submitLabel="Record check" onClose={onClose}>
      <DateField
        form={form}
        name="checkedOn"
        label="Checked on"
        hint="For ID that the firm has seen outside the portal."
      />
      <RiskFields form={form} />
    </FormSheet>
  );
}

export function RiskSheet({ userId, risk, onClose }: PersonSheetProps): ReactNode {
  const update = useChange('updateRiskRecord');
  const { version: latest, ...defaults } = risk;
  const withVersion = useEditVersion(latest);
  const form = useForm({
    schema: riskDetails,
    defaults,
    async onSubmit(_values, changed) {
      const wording = { entityId: null, label: 'Change a risk record', done: 'Saved' };
      await withVersion((version) => update({ params: { userId }, body: { ...changed, version } }, wording));
      onClose();
    },
  });
  return (
    <FormSheet title="Risk and review" form={form} submitLabel="Save" onClose={onClose}>
      <RiskFields form={form} />
      <TextField
        form={form}
        name="notes"
        label="Notes"
        kind="paragraph"
        hint="Only staff see these."
        isOptional
      />
    </FormSheet>
  );
}

import { type IdRound, idApproval, idRejection, type RiskRecord } from '@portal/contract';
import type { ReactNode } from 'react';
import { useWrite } from '@/state/requests';
import { useToast } from '@/state/use-action';
import { Chips } from '@/ui/chips';
import { FormSheet } from '@/ui/form/form-sheet';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { RiskFields } from './risk-fields';

const USUAL_REASONS = [
  {
    label: 'Hard to read',
    value: 'We could not read all of it. Please take it again in good light, with all four corners showing.',
  },
  { label: 'ID expired', value: 'Your photo ID has expired. Please send one that is in date.' },
  {
    label: 'Proof too old',
    value: 'Your proof of address is too old. Please send one from the last 3 months.',
  },
  {
    label: 'Details differ',
    value:
      'The name or address does not match what we have for you. Please send one that does, or tell us what has changed.',
  },
];

interface DecisionProps {
  round: IdRound;
  onDecided(): void;
  onClose(): void;
}

export function ApproveSheet({
  round,
  risk,
  onDecided,
  onClose,
}: DecisionProps & { risk: RiskRecord | undefined }): ReactNode {
  const approve = useWrite('approveIdRound');
  const toast = useToast();
  const form = useForm({
    schema: idApproval,
    defaults: { idExpiresOn: null, rating: risk?.rating ?? null, reviewOn: risk?.reviewOn ?? null },
    async onSubmit(_values, changed) {
      await approve({ params: { roundId: round.id }, body: changed });
      toast(`${round.userName}’s ID is approved`);
      onDecided();
    },
  });
  return (
    <FormSheet
      title={`Approve ${round.userName}’s ID`}
      form={form}
      submitLabel="Approve ID"
      onClose={onClose}
    >
      <RiskFields form={form} />
    </FormSheet>
  );
}

export function RejectSheet({ round, onDecided, onClose }: DecisionProps): ReactNode {
  const reject = useWrite('rejectIdRound');
  const toast = useToast();
  const form = useForm({
    schema: idRejection,
    defaults: { reason: '' },
    async onSubmit(body) {
      await reject({ params: { roundId: round.id }, body });
      toast(`${round.userName}’s ID is rejected`);
      onDecided();
    },
  });
  const reason = form.watch('reason');
  const isUsual = USUAL_REASONS.some(({ value }) => value === reason);

  /** Words that they typed themselves are added to, never replaced. */
  function choose(usual: string): void {
    const text = isUsual || !reason.trim() ? usual : `${reason.trim()} ${usual}`;
    form.setValue('reason', text, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormSheet title={`Reject ${round.userName}’s ID`} form={form} submitLabel="Reject ID" onClose={onClose}>
      <Chips label="Usual reasons" options={USUAL_REASONS} value={reason} onChange={choose} />
      <TextField
        form={form}
        name="reason"
        label="Reason"
        kind="paragraph"
        hint="They will see this, and can send new documents."
      />
    </FormSheet>
  );
}

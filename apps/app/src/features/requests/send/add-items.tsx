import { type RecordsRequest, requestChecklist } from '@portal/contract';
import type { ReactNode } from 'react';
import { useWrite } from '@/state/requests';
import { useToast } from '@/state/use-action';
import { FormSheet } from '@/ui/form/form-sheet';
import { useForm } from '@/ui/form/use-form';
import { BLANK_ITEM, ItemsEditor } from './items-editor';
import { SKIP_REASONS } from './outcome';

/** Adds to a checklist that has been sent. */
export function AddItems({ request, onClose }: { request: RecordsRequest; onClose(): void }): ReactNode {
  const { title, message, obligationId } = request;
  const send = useWrite('sendRequests');
  const toast = useToast();
  const form = useForm({
    schema: requestChecklist,
    defaults: { title, message, items: [BLANK_ITEM] },
    async onSubmit(checklist) {
      const [skipped] = (await send({ body: { ...checklist, obligationIds: [obligationId] } })).skipped;
      if (skipped) throw { code: 'conflict', message: `${SKIP_REASONS[skipped.reason]}.` };
      toast('Added to the checklist');
      onClose();
    },
  });
  return (
    <FormSheet
      title="Ask for more"
      form={form}
      submitLabel="Send request"
      dialogWidth={640}
      onClose={onClose}
    >
      <ItemsEditor form={form} />
    </FormSheet>
  );
}

import { type DeadlineChange, type Entity, entityChanges } from '@portal/contract';
import { bearsOnDeadlines } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import type { DefaultValues } from 'react-hook-form';
import type { z } from 'zod';
import { useChange } from '@/state/outbox/use-change';
import { useWrite } from '@/state/requests';
import type { ApiError } from '@/state/transport';
import { Button } from '@/ui/button';
import { FormSheet } from '@/ui/form/form-sheet';
import { useEditVersion } from '@/ui/form/use-edit-version';
import { type Form, useForm } from '@/ui/form/use-form';
import { Notice } from '@/ui/notice';
import { DeadlineChanges } from './deadline-changes';

type Edits = z.input<typeof entityChanges>;

interface EditorProps<Values extends Edits> {
  entity: Entity;
  title: string;
  /** Shown once it is saved. */
  done: string;
  defaults: Values;
  onClose(): void;
  children(form: Form<Values>): ReactNode;
}

/** A form for some of an entity's facts. When they bear on its deadlines, it shows how before it saves. */
export function EntityEditor<Values extends Edits>(props: EditorProps<Values>): ReactNode {
  const { entity, title, done, onClose } = props;
  const params = { entityId: entity.id };
  const preview = useWrite('previewEntityChange');
  const update = useChange('updateEntity');
  const withVersion = useEditVersion(entity.version);
  const [review, setReview] = useState<DeadlineChange[] | 'offline'>();

  async function reviewOf(body: Edits): Promise<typeof review> {
    if (!bearsOnDeadlines(body)) return undefined;
    try {
      const { changes } = await preview({ params, body });
      return changes.length > 0 ? changes : undefined;
    } catch (error) {
      if ((error as ApiError).code === 'unreachable') return 'offline';
      throw error;
    }
  }

  const form = useForm({
    schema: entityChanges as unknown as z.ZodType<Edits, Values>,
    defaults: props.defaults as DefaultValues<Values>,
    async onSubmit(_values, changed) {
      const toReview = review ? undefined : await reviewOf(changed);
      if (toReview) return setReview(toReview);
      const wording = { entityId: entity.id, label: `Edit ${entity.name}`, done };
      await withVersion((version) => update({ params, body: { ...changed, version } }, wording)).catch(
        (error) => {
          // A refusal is shown beside its field.
          setReview(undefined);
          throw error;
        },
      );
      onClose();
    },
  });

  return (
    <FormSheet
      title={review ? 'Check the deadlines' : title}
      form={form}
      submitLabel={review ? 'Save changes' : 'Save'}
      secondary={
        review && <Button label="Back" fullLabel="Back to the form" onPress={() => setReview(undefined)} />
      }
      onClose={onClose}
    >
      {!review && props.children(form)}
      {review === 'offline' && (
        <Notice tone="warning" icon="offline" title="No connection">
          What this does to the deadlines cannot be shown now. If you save, they change once you are back
          online.
        </Notice>
      )}
      {Array.isArray(review) && <DeadlineChanges changes={review} />}
    </FormSheet>
  );
}

import { type Document, type Entity, type Letter, newLetter } from '@portal/contract';
import {
  isCurrentLetter,
  isSameReport,
  LETTER_CATEGORIES,
  LETTER_KIND_NAMES,
  type LetterKind,
  taskName,
  titleFromFileName,
} from '@portal/domain';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { randomUuid } from '@/platform/random';
import { useList, useRead, useWrite } from '@/state/requests';
import { useIdentity } from '@/state/store';
import { useToast } from '@/state/use-action';
import { CheckField } from '@/ui/form/choice-fields';
import { Field } from '@/ui/form/field';
import { FormSheet } from '@/ui/form/form-sheet';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Notice } from '@/ui/notice';
import { Select } from '@/ui/select';
import { Sheet } from '@/ui/sheet';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import type { ReadyFile } from '../capture/prepare-file';
import { targetForEntity, targetForObligation } from '../documents/target';
import { useDashboard } from '../obligations/use-dashboard';
import { FileField } from './file-field';
import { useFiledAtOnce } from './use-filed-at-once';
import { letterPath, WORDS } from './wording';

interface SendLetterProps {
  kind: LetterKind;
  entityId: string;
  /** One already on file. Without it, the form asks for a PDF. */
  document?: Document;
  replaces?: Letter;
  obligationId?: string;
  onClose(): void;
}

function sending(needsFile: boolean, clientIds: readonly string[]) {
  return z.object({
    file: z.custom<ReadyFile | null>(
      (file) => !needsFile || (file as ReadyFile | null)?.mime === 'application/pdf',
      {
        error: 'Choose a PDF.',
        abort: false,
      },
    ),
    title: newLetter.shape.title.unwrap(),
    signerIds: z
      .record(z.string(), z.boolean())
      .transform((ticked) => clientIds.filter((id) => ticked[id]))
      .pipe(newLetter.shape.signerIds),
    obligationId: z.string().optional(),
    replacesId: z.string().optional(),
  });
}

function SendForm({ entity, ...props }: SendLetterProps & { entity: Entity }): ReactNode {
  const { kind, entityId, document, replaces, onClose } = props;
  const words = WORDS[kind];
  const { role } = useIdentity();
  const send = useWrite('sendLetter');
  const fileAtOnce = useFiledAtOnce();
  const toast = useToast();
  const [letterId] = useState(randomUuid);
  const obligations = useDashboard(entityId).data?.obligations ?? [];
  const letters = useList('listLetters', { params: { entityId }, query: {} }).data ?? [];
  const isNamed = (id: string): boolean => replaces?.signers.some(({ userId }) => userId === id) ?? false;

  const form = useForm({
    schema: sending(!document, entity.clientIds),
    defaults: {
      file: null,
      title: document?.title ?? replaces?.title ?? (kind === 'engagement' ? LETTER_KIND_NAMES[kind] : ''),
      signerIds: Object.fromEntries(
        entity.clientIds.map((id) => [id, isNamed(id) || entity.clientIds.length === 1]),
      ),
      obligationId: props.obligationId ?? replaces?.obligationId ?? document?.obligationIds[0],
      replacesId: replaces?.id,
    },
    async onSubmit({ file, obligationId, ...rest }) {
      const obligation = kind === 'approval' ? obligations.find(({ id }) => id === obligationId) : undefined;
      const sendDocument = (documentId: string): Promise<Letter> =>
        send({ params: { letterId }, body: { ...rest, kind, documentId, obligationId: obligation?.id } });
      const place = obligation ? targetForObligation(obligation) : targetForEntity(entityId);
      const details = { ...place, category: LETTER_CATEGORIES[kind], title: rest.title };
      const letter = await (file
        ? fileAtOnce(file, details, sendDocument)
        : sendDocument(document?.id ?? ''));
      toast('Sent');
      onClose();
      router.navigate(letterPath(role, letter));
    },
  });
  const { title, obligationId, replacesId } = form.watch();
  const signersError = form.formState.errors.signerIds;
  const openTasks = obligations.filter(({ id, status }) => status !== 'done' || id === obligationId);
  const earlier = letters.filter((letter) => letter.kind === kind && isCurrentLetter(letter));
  const replaced = replacesId ?? earlier.find((letter) => isSameReport(letter, { title, obligationId }))?.id;

  return (
    <FormSheet
      title={replaces ? 'Send a new version' : words.send}
      form={form}
      submitLabel="Send"
      onClose={onClose}
    >
      {!document && (
        <FileField
          form={form}
          name="file"
          label={`The ${words.noun}, as a PDF`}
          onPick={({ name }) => form.getValues('title') || form.setValue('title', titleFromFileName(name))}
        />
      )}
      <TextField form={form} name="title" label="Title" />
      <Field
        label={`Who must ${words.sign.toLowerCase()} for ${entity.name}`}
        error={(signersError?.root ?? signersError)?.message as string | undefined}
      >
        {entity.clients.map(({ id, name }) => (
          <CheckField key={id} form={form} name={`signerIds.${id}`} label={name} />
        ))}
      </Field>
      {kind === 'approval' && (
        <Field label="Deadline that waits for it" isOptional>
          <Select
            label="Deadline that waits for it"
            options={[
              { value: undefined, label: 'None' },
              ...openTasks.map((task) => ({
                value: task.id,
                label: `${taskName(task)}, ${task.periodLabel}`,
              })),
            ]}
            value={obligationId}
            onChange={(id) => form.setValue('obligationId', id)}
          />
        </Field>
      )}
      {!replaces && earlier.length > 0 && (
        <Field label="New version of" isOptional>
          <Select
            label="New version of"
            options={[
              { value: undefined, label: 'Nothing: it stands alone' },
              ...earlier.map(({ id, title }) => ({ value: id, label: title })),
            ]}
            value={replaced}
            onChange={(id) => form.setValue('replacesId', id)}
          />
        </Field>
      )}
      {replaced && (
        <Notice tone="warning">
          {`The earlier version is kept as history, and everyone must ${words.sign.toLowerCase()} this one afresh.`}
        </Notice>
      )}
    </FormSheet>
  );
}

export function SendLetter(props: SendLetterProps): ReactNode {
  const entity = useRead('getEntity', { params: { entityId: props.entityId } });
  if (entity.data?.clients.length) return <SendForm {...props} entity={entity.data} />;
  return (
    <Sheet title={WORDS[props.kind].send} onClose={props.onClose}>
      <Loaded from={entity}>
        {({ name }) => (
          <Text>{`No client is linked to ${name} yet, so there is nobody to ask. An admin can link one on its page.`}</Text>
        )}
      </Loaded>
    </Sheet>
  );
}

import { type RecordsRequest, requestAnswer } from '@portal/contract';
import { answerTypesFor, isStaff, REQUEST_ANSWER_NAMES, type RequestAnswerType } from '@portal/domain';
import type { ReactNode } from 'react';
import { useIdentity } from '@/state/store';
import { ChoiceField } from '@/ui/form/choice-fields';
import { FormSheet } from '@/ui/form/form-sheet';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Notice } from '@/ui/notice';
import type { ShownItem } from '../unsent-work';
import { useAnswering } from './use-answering';

interface AnswerSheetProps {
  request: RecordsRequest;
  item: ShownItem;
  /** The choice that was tapped to open it. */
  type?: RequestAnswerType;
  onClose(): void;
}

export function AnswerSheet({ request, item, type, onClose }: AnswerSheetProps): ReactNode {
  const { answer } = useAnswering(request, item);
  const isForStaff = isStaff(useIdentity().role);
  const form = useForm({
    schema: requestAnswer,
    defaults: {
      type: type ?? item.answer?.type ?? (item.kind === 'yes_no' ? undefined : 'text'),
      text: item.answer?.text ?? '',
    },
    onSubmit: (body) => answer(body).then(onClose),
  });
  const inWords = item.kind === 'document' ? 'Write a note' : 'Write an answer';
  const options = answerTypesFor(item.kind).map((value) => ({
    value,
    label: value === 'text' ? inWords : REQUEST_ANSWER_NAMES[value],
  }));
  const isWritten = form.watch('type') === 'text';
  const ownName = item.kind === 'document' ? 'Note' : 'Answer';
  return (
    <FormSheet title={item.label} form={form} submitLabel="Send answer" onClose={onClose}>
      {isForStaff && <Notice tone="muted">It will be shown as entered by you for the client.</Notice>}
      <ChoiceField form={form} name="type" label="Reply" options={options} />
      <TextField
        form={form}
        name="text"
        kind="paragraph"
        label={isWritten ? ownName : 'Details'}
        hint={item.help || undefined}
        isOptional={!isWritten}
        autoFocus={isWritten}
      />
    </FormSheet>
  );
}

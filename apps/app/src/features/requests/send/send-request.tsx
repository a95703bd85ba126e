import { newRequests, type Obligation, type RequestsSent, type RequestTemplate } from '@portal/contract';
import { counted, MAX_REQUESTS_AT_ONCE } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useRead, useWrite } from '@/state/requests';
import { useToast } from '@/state/use-action';
import { DateField } from '@/ui/form/date-field';
import { Field } from '@/ui/form/field';
import { FormSheet } from '@/ui/form/form-sheet';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Notice } from '@/ui/notice';
import { Select } from '@/ui/select';
import { Confirm, Sheet } from '@/ui/sheet';
import { Loaded } from '@/ui/states';
import { BLANK_ITEM, ItemsEditor } from './items-editor';
import { Outcome, sentInWords } from './outcome';

const TITLE = 'Request records';
const BLANK = { title: '', message: '', items: [BLANK_ITEM] };
const NO_TEMPLATE = 'none';

const schema = newRequests.omit({ obligationIds: true });

interface SendRequestProps {
  obligations: readonly Pick<Obligation, 'id' | 'type'>[];
  /** Called as the sheet closes after sending, before `onClose`. */
  onSent?(): void;
  onClose(): void;
}

function RequestForm(props: {
  obligations: SendRequestProps['obligations'];
  templates: RequestTemplate[];
  onOutcome(outcome: RequestsSent): void;
  onClose(): void;
}): ReactNode {
  const { obligations, templates, onOutcome, onClose } = props;
  const send = useWrite('sendRequests');
  const [template, setTemplate] = useState(() =>
    templates.find(({ obligationType }) => obligations.every(({ type }) => type === obligationType)),
  );
  const [swapId, setSwapId] = useState<string>();
  const { title, message, items } = template ?? BLANK;
  const form = useForm({
    schema,
    defaults: { title, message, items, wantedBy: null },
    onSubmit: (values) =>
      send({ body: { ...values, obligationIds: obligations.map(({ id }) => id) } }).then(onOutcome),
  });
  const { wantedBy: _, ...edited } = form.formState.dirtyFields;
  const isEdited = form.formState.isDirty && Object.keys(edited).length > 0;

  function startFrom(templateId: string): void {
    const chosen = templates.find(({ id }) => id === templateId);
    const { title, message, items } = chosen ?? BLANK;
    setTemplate(chosen);
    form.reset({ title, message, items, wantedBy: form.getValues('wantedBy') });
  }

  const options = [
    ...templates.map(({ id, title }) => ({ value: id, label: title })),
    { value: NO_TEMPLATE, label: 'A blank checklist' },
  ];
  const meantFor = template?.obligationType;
  const misfitCount = meantFor ? obligations.filter(({ type }) => type !== meantFor).length : 0;
  return (
    <FormSheet
      title={TITLE}
      form={form}
      submitLabel={obligations.length > 1 ? `Send ${counted(obligations.length, 'request')}` : 'Send request'}
      dialogWidth={640}
      onClose={onClose}
    >
      <Field label="Start from">
        <Select
          label="Start from"
          options={options}
          value={template?.id ?? NO_TEMPLATE}
          onChange={isEdited ? setSwapId : startFrom}
        />
      </Field>
      {misfitCount > 0 && (
        <Notice tone="warning">
          {`This template was written for another kind of deadline than ${obligations.length === 1 ? 'this one' : `${misfitCount} of those chosen`}.`}
        </Notice>
      )}
      <TextField form={form} name="title" label="Title" />
      <DateField
        form={form}
        name="wantedBy"
        label="Wanted by"
        hint="With no date, a fortnight before the deadline, or a week from now if that is later and still in time."
        isOptional
      />
      <TextField form={form} name="message" kind="paragraph" label="Message" isOptional />
      <ItemsEditor form={form} />
      {swapId && (
        <Confirm
          title="Start again?"
          message="Your changes to this checklist will be lost."
          confirmLabel="Start again"
          onConfirm={() => startFrom(swapId)}
          onClose={() => setSwapId(undefined)}
        />
      )}
    </FormSheet>
  );
}

/** Sends one checklist for each of these deadlines. It is open for as long as it is mounted. */
export function SendRequest({ onSent, onClose, ...props }: SendRequestProps): ReactNode {
  // Sending moves the deadlines on, which may take them out of the list that they were picked from.
  const [obligations] = useState(props.obligations);
  const templates = useRead('listRequestTemplates', {});
  const [outcome, setOutcome] = useState<RequestsSent>();
  const toast = useToast();

  function finish(): void {
    onSent?.();
    onClose();
  }

  function report(sent: RequestsSent): void {
    if (sent.skipped.length + sent.unreachable.length > 0) {
      setOutcome(sent);
      return;
    }
    toast(sentInWords(sent));
    finish();
  }

  if (outcome) return <Outcome outcome={outcome} onClose={finish} />;
  if (obligations.length > MAX_REQUESTS_AT_ONCE) {
    return (
      <Sheet title={TITLE} onClose={onClose}>
        <Notice tone="warning">
          {`You have chosen ${counted(obligations.length, 'deadline')}. Choose up to ${counted(MAX_REQUESTS_AT_ONCE, 'deadline')} at a time.`}
        </Notice>
      </Sheet>
    );
  }
  if (!templates.data) {
    return (
      <Sheet title={TITLE} dialogWidth={640} onClose={onClose} isFlush>
        <Loaded from={templates}>{() => null}</Loaded>
      </Sheet>
    );
  }
  return (
    <RequestForm
      obligations={obligations}
      templates={templates.data.items}
      onOutcome={report}
      onClose={onClose}
    />
  );
}

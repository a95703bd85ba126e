import { type Letter, letterDeclining, letterSigning } from '@portal/contract';
import {
  SIGNER_STATE_NAMES,
  SIGNING_STATEMENTS,
  type SignatureStroke,
  signatureProblem,
} from '@portal/domain';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useWrite } from '@/state/requests';
import { useToast } from '@/state/use-action';
import { Button } from '@/ui/button';
import { ChoiceField } from '@/ui/form/choice-fields';
import { Field } from '@/ui/form/field';
import { FormSheet } from '@/ui/form/form-sheet';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { SignaturePad } from './signature-pad';
import { WORDS } from './wording';

const METHODS = [
  { value: 'drawn', label: 'Draw it' },
  { value: 'typed', label: 'Use my typed name' },
] as const;

const signing = z
  .object({
    signerName: letterSigning.shape.signerName,
    method: z.enum(['drawn', 'typed']),
    strokes: z.custom<SignatureStroke[]>(),
  })
  .superRefine(({ method, strokes }, context) => {
    const message = method === 'drawn' && signatureProblem(strokes);
    if (message) context.addIssue({ code: 'custom', path: ['strokes'], message });
  });

interface SignFormProps {
  letter: Letter;
  /** Of the bytes that were on screen. */
  docHash: string;
  onClose(): void;
}

export function SignForm({ letter, docHash, onClose }: SignFormProps): ReactNode {
  const words = WORDS[letter.kind];
  const sign = useWrite('signLetter');
  const toast = useToast();
  const form = useForm({
    schema: signing,
    defaults: { signerName: '', method: 'drawn', strokes: [] },
    async onSubmit({ signerName, method, strokes }) {
      const signature = method === 'drawn' ? { method, strokes } : { method };
      await sign({ params: { letterId: letter.id }, body: { docHash, signerName, signature } });
      toast(`${SIGNER_STATE_NAMES[letter.kind].signed}. Thank you.`);
      onClose();
    },
  });
  const { method, strokes, signerName } = form.watch();
  const { errors, isSubmitted } = form.formState;
  const redraw = (next: SignatureStroke[]): void =>
    form.setValue('strokes', next, { shouldDirty: true, shouldValidate: isSubmitted });

  return (
    <FormSheet
      title={`${words.sign} for ${letter.entityName}`}
      form={form}
      submitLabel={`${words.sign} ${words.noun}`}
      onClose={onClose}
    >
      <TextField form={form} name="signerName" label="Your full name" kind="name" />
      <ChoiceField form={form} name="method" label="Your signature" options={METHODS} />
      {method === 'drawn' ? (
        <Field error={errors.strokes?.message}>
          <SignaturePad
            strokes={strokes}
            isInvalid={Boolean(errors.strokes)}
            onStroke={(stroke) => redraw([...form.getValues('strokes'), stroke])}
          />
          <Row justify="flex-end">
            <Button
              kind="plain"
              icon="erase"
              label="Clear"
              fullLabel="Clear the signature"
              onPress={() => redraw([])}
            />
          </Row>
        </Field>
      ) : (
        <Column style={{ paddingVertical: 8 }}>
          <Text size="title" colour={signerName ? 'text' : 'muted'} style={{ fontStyle: 'italic' }}>
            {signerName || 'Your name'}
          </Text>
        </Column>
      )}
      <Text size="small" strong>
        {SIGNING_STATEMENTS[letter.kind]}
      </Text>
      <Text size="caption" colour="muted">
        {`Your name, the time, your network address and your kind of device are kept with “${letter.title}”.`}
      </Text>
    </FormSheet>
  );
}

export function DeclineForm({ letter, onClose }: Omit<SignFormProps, 'docHash'>): ReactNode {
  const decline = useWrite('declineLetter');
  const toast = useToast();
  const isQuery = letter.kind === 'approval';
  const form = useForm({
    schema: letterDeclining,
    defaults: { reason: '' },
    async onSubmit(body) {
      await decline({ params: { letterId: letter.id }, body });
      toast('Sent to your firm');
      onClose();
    },
  });
  return (
    <FormSheet
      title={isQuery ? 'Query this report' : 'Decline this letter'}
      form={form}
      submitLabel={isQuery ? 'Send query' : 'Decline letter'}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="reason"
        kind="paragraph"
        label={isQuery ? 'What looks wrong?' : 'Why are you declining?'}
        hint={`Your firm, and everyone with access to ${letter.entityName}, will see this.${isQuery ? ' You can still approve it afterwards.' : ''}`}
        autoFocus
      />
    </FormSheet>
  );
}

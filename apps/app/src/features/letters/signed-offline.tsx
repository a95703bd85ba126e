import { type Letter, type LetterSigner, paperSigning, signingElsewhere } from '@portal/contract';
import { londonDate } from '@portal/domain';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useWrite } from '@/state/requests';
import { DateField } from '@/ui/form/date-field';
import { FormSheet } from '@/ui/form/form-sheet';
import { useForm } from '@/ui/form/use-form';
import { Text } from '@/ui/text';
import type { ReadyFile } from '../capture/prepare-file';
import { targetForEntity } from '../documents/target';
import { FileField } from './file-field';
import { useFiledAtOnce } from './use-filed-at-once';

const onPaper = z.object({ signedOn: paperSigning.shape.signedOn, scan: z.custom<ReadyFile | null>() });

export function PaperSignatureForm(props: {
  letter: Letter;
  signer: LetterSigner;
  onClose(): void;
}): ReactNode {
  const { letter, signer, onClose } = props;
  const record = useWrite('recordPaperSignature');
  const fileAtOnce = useFiledAtOnce();
  const form = useForm({
    schema: onPaper,
    defaults: { signedOn: londonDate(new Date()), scan: null },
    async onSubmit({ signedOn, scan }) {
      const send = (scanDocumentId?: string): Promise<Letter> =>
        record({
          params: { letterId: letter.id, userId: signer.userId },
          body: { signedOn, scanDocumentId },
        });
      const details = {
        ...targetForEntity(letter.entityId, 'letter'),
        title: `Paper signature of ${signer.name}`,
      };
      await (scan ? fileAtOnce(scan, details, send) : send());
      onClose();
    },
  });
  return (
    <FormSheet
      title={`${signer.name} signed on paper`}
      form={form}
      submitLabel="Record signature"
      onClose={onClose}
    >
      <DateField form={form} name="signedOn" label="Date signed" />
      <FileField form={form} name="scan" label="Scan of the signed page" isOptional />
      <Text size="small" colour="muted">
        The certificate will say that you recorded this. It cannot be undone.
      </Text>
    </FormSheet>
  );
}

export function SignedElsewhereForm({ entityId, onClose }: { entityId: string; onClose(): void }): ReactNode {
  const mark = useWrite('markSignedElsewhere');
  const form = useForm({
    schema: signingElsewhere,
    defaults: {},
    onSubmit: (body) => mark({ params: { entityId }, body }).then(onClose),
  });
  return (
    <FormSheet title="Signed elsewhere" form={form} submitLabel="Record it" onClose={onClose}>
      <Text size="small" colour="muted">
        For an existing client whose engagement letter you already hold. They will not be asked to sign
        another.
      </Text>
      <DateField form={form} name="signedOn" label="Date signed" />
    </FormSheet>
  );
}

import { type Proof, proof } from '@portal/contract';
import type { ReactNode } from 'react';
import { FormSheet } from '@/ui/form/form-sheet';
import { useForm } from '@/ui/form/use-form';
import { Text } from '@/ui/text';
import { NO_PROOF, ProofFields } from './proof-fields';

interface ProofSheetProps {
  title: string;
  message: string;
  submitLabel: string;
  onProof(proof: Proof): Promise<unknown>;
  onClose(): void;
}

/** Confirms a sensitive act that needs nothing but a proof. */
export function ProofSheet({ message, onProof, ...sheet }: ProofSheetProps): ReactNode {
  const form = useForm({ schema: proof, defaults: NO_PROOF, onSubmit: (values) => onProof(values) });
  return (
    <FormSheet {...sheet} form={form}>
      <Text>{message}</Text>
      <ProofFields form={form} />
    </FormSheet>
  );
}

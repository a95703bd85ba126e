import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { z } from 'zod';
import { SubmitButton } from '@/ui/form/submit';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { EmptyState } from '@/ui/states';

const schema = z.object({ password: z.string().min(1, 'Enter the password for this PDF.') });

interface PasswordPromptProps {
  wasWrong: boolean;
  onPassword(password: string): void;
}

export function PasswordPrompt({ wasWrong, onPassword }: PasswordPromptProps): ReactNode {
  const form = useForm({
    schema,
    defaults: { password: '' },
    onSubmit: async ({ password }) => onPassword(password),
  });
  return (
    <ScrollView keyboardShouldPersistTaps="handled" automaticallyAdjustKeyboardInsets>
      <EmptyState
        icon="lock"
        title="This PDF needs a password"
        message="Use the one from whoever made the PDF, not your portal password."
      >
        <Column gap={12} style={{ width: '100%', maxWidth: 320 }}>
          {wasWrong && <Notice tone="bad">That password didn’t open it. Try again.</Notice>}
          <TextField
            form={form}
            name="password"
            label="PDF password"
            kind="filePassword"
            autoFocus={wasWrong}
          />
          <SubmitButton form={form} label="Open" />
        </Column>
      </EmptyState>
    </ScrollView>
  );
}

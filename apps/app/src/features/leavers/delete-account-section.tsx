import type { Proof } from '@portal/contract';
import { isStaff } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useWrite } from '@/state/requests';
import { choseToLeave, failedToLeave } from '@/state/session-slice';
import { useAppDispatch, useAppSelector, useIdentity, useSession } from '@/state/store';
import { useToast } from '@/state/use-action';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { Sheet, SheetButtons } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { ProofSheet } from '../account/proof-sheet';

const REMOVED =
  'Your e-mail address, password, two-factor sign-in, devices, notifications and calendar link. Your upcoming consultations are cancelled.';

const FOR_CLIENTS = {
  'What is deleted': REMOVED,
  'What the firm keeps':
    'Your name, documents, ID check and signed letters, with the e-mail address shown on each signature, for five years after it stops acting for you. Invoices are kept for six years. The law requires this.',
  'What does not change':
    'Anything that you owe is still owed, and the firm still acts for you until you tell it to stop. Download any papers that you want first.',
};

const FOR_STAFF = {
  'What is deleted': `${REMOVED} Your clients become unassigned.`,
  'What the firm keeps': 'Your name, on the work that you did and in the audit log.',
};

function WhatHappens({ onContinue, onClose }: { onContinue(): void; onClose(): void }): ReactNode {
  const wording = isStaff(useIdentity().role) ? FOR_STAFF : FOR_CLIENTS;
  const hasUnsentWork = useAppSelector((state) => state.outbox.entries.length > 0);
  const buttons = (
    <SheetButtons
      secondary={<Button label="Keep my account" onPress={onClose} />}
      primary={<Button kind="danger" label="Continue" onPress={onContinue} />}
    />
  );
  return (
    <Sheet title="Delete your account?" onClose={onClose} footer={buttons}>
      {hasUnsentWork && (
        <Notice tone="warning">
          Some work on this device has not reached your firm yet, and would be lost.
        </Notice>
      )}
      {Object.entries(wording).map(([heading, words]) => (
        <Column key={heading} gap={4}>
          <Text strong>{heading}</Text>
          <Text size="small">{words}</Text>
        </Column>
      ))}
    </Sheet>
  );
}

export function DeleteAccountSection(): ReactNode {
  const deleteAccount = useWrite('deleteAccount');
  const session = useSession();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [step, setStep] = useState<'explain' | 'prove'>();
  const close = (): void => setStep(undefined);

  async function deleteNow(body: Proof): Promise<void> {
    // Said first, since the live channel can end the session before the reply arrives.
    dispatch(choseToLeave());
    await deleteAccount({ body }).catch((error) => {
      dispatch(failedToLeave());
      throw error;
    });
    await session.end();
    toast('Your account has been deleted');
  }

  return (
    <Section title="Delete account">
      <Column padding={16} gap={12} align="flex-start">
        <Text size="small" colour="muted">
          Removes your profile and signs you out everywhere. You see first what the firm has to keep.
        </Text>
        <Button icon="remove" label="Delete my account" onPress={() => setStep('explain')} />
      </Column>
      {step === 'explain' && <WhatHappens onContinue={() => setStep('prove')} onClose={close} />}
      {step === 'prove' && (
        <ProofSheet
          title="Confirm that it is you"
          message="Your account is deleted at once. This cannot be undone."
          submitLabel="Delete for good"
          onProof={deleteNow}
          onClose={close}
        />
      )}
    </Section>
  );
}

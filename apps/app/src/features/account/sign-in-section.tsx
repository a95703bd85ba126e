import type { Account } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useRead, useWrite } from '@/state/requests';
import { useToast } from '@/state/use-action';
import { Button } from '@/ui/button';
import { Divided } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Loaded } from '@/ui/states';
import { ConfirmEmailSheet, NewEmailSheet } from './email-sheets';
import { PasswordSheet } from './password-sheet';
import { ProofSheet } from './proof-sheet';
import { EnrolSheet } from './two-factor/enrol-sheet';
import { RenewCodesSheet } from './two-factor/recovery-codes';

type Task = 'email' | 'confirmEmail' | 'password' | 'enrol' | 'renewCodes' | 'turnOff';

interface Setting {
  /** Its title. */
  id: string;
  subtitle: string | undefined;
  action?: { task: Task; label: string; fullLabel: string };
}

function emailSetting({ pendingEmail }: Account, email: string | undefined): Setting {
  return pendingEmail
    ? {
        id: 'E-mail',
        subtitle: `Waiting for the code sent to ${pendingEmail}`,
        action: { task: 'confirmEmail', label: 'Enter code', fullLabel: 'Enter code' },
      }
    : {
        id: 'E-mail',
        subtitle: email,
        action: { task: 'email', label: 'Change', fullLabel: 'Change e-mail' },
      };
}

function passwordSetting({ hasPassword }: Account): Setting {
  const label = hasPassword ? 'Change' : 'Add';
  return {
    id: 'Password',
    subtitle: hasPassword ? undefined : 'None. You sign in with a link by e-mail.',
    action: { task: 'password', label, fullLabel: `${label} password` },
  };
}

function twoFactorSettings({ hasTwoFactor, isTwoFactorRequired, recoveryCodesLeft }: Account): Setting[] {
  const id = 'Two-factor sign-in';
  if (!hasTwoFactor) {
    const action = { task: 'enrol', label: 'Set up', fullLabel: 'Set up two-factor sign-in' } as const;
    return [
      { id, subtitle: 'Off. Add a code from your phone, so that a password alone is not enough.', action },
    ];
  }
  const turnOff = { task: 'turnOff', label: 'Turn off', fullLabel: 'Turn off two-factor sign-in' } as const;
  return [
    isTwoFactorRequired
      ? { id, subtitle: 'On. Your firm requires it.' }
      : { id, subtitle: 'On', action: turnOff },
    {
      id: 'Authenticator app',
      subtitle: 'Move it when you change your phone.',
      action: { task: 'enrol', label: 'Move', fullLabel: 'Move to a new phone' },
    },
    {
      id: 'Recovery codes',
      subtitle: `${recoveryCodesLeft} left${recoveryCodesLeft <= 3 ? '. Get new ones soon.' : ''}`,
      action: { task: 'renewCodes', label: 'Renew', fullLabel: 'Renew recovery codes' },
    },
  ];
}

function TurnOffSheet({ onClose }: { onClose(): void }): ReactNode {
  const turnOff = useWrite('turnOffTwoFactor');
  const toast = useToast();
  return (
    <ProofSheet
      title="Turn off two-factor sign-in?"
      message="Your password or your mailbox alone will then be enough to sign in."
      submitLabel="Turn off"
      onProof={async (body) => {
        await turnOff({ body });
        toast('Two-factor sign-in is off');
        onClose();
      }}
      onClose={onClose}
    />
  );
}

export function SignInSection(): ReactNode {
  const account = useRead('getAccount', {});
  const email = useRead('getMe', {}).data?.email;
  const [task, setTask] = useState<Task>();
  const close = (): void => setTask(undefined);

  const row = ({ id, subtitle, action }: Setting): ReactNode => (
    <ListRow
      title={id}
      subtitle={subtitle}
      action={
        action && (
          <Button
            kind="plain"
            label={action.label}
            fullLabel={action.fullLabel}
            onPress={() => setTask(action.task)}
          />
        )
      }
    />
  );

  return (
    <Section title="Signing in">
      <Loaded from={account}>
        {(data) => (
          <Divided items={[emailSetting(data, email), passwordSetting(data), ...twoFactorSettings(data)]}>
            {row}
          </Divided>
        )}
      </Loaded>
      {task === 'email' && <NewEmailSheet onSent={() => setTask('confirmEmail')} onClose={close} />}
      {task === 'confirmEmail' && <ConfirmEmailSheet onClose={close} />}
      {task === 'password' && <PasswordSheet onClose={close} />}
      {task === 'enrol' && <EnrolSheet onClose={close} />}
      {task === 'renewCodes' && <RenewCodesSheet onClose={close} />}
      {task === 'turnOff' && <TurnOffSheet onClose={close} />}
    </Section>
  );
}

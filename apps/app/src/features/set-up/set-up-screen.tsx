import { firmSetUp } from '@portal/contract';
import type { ReactNode } from 'react';
import { deviceName } from '@/platform/device-name';
import { useWrite } from '@/state/requests';
import { CopyBox } from '@/ui/copy-box';
import { CheckField } from '@/ui/form/choice-fields';
import { Field } from '@/ui/form/field';
import { FormFailure, SubmitButton } from '@/ui/form/submit';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Divider } from '@/ui/layout';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { DeadLink } from '../sign-in/dead-link';
import { Entrance } from '../sign-in/entrance';
import { isDeadLink, useLinkPreview, useLinkToken } from '../sign-in/link-token';
import { PASSWORD_HINT } from '../sign-in/new-password';
import { useEnter } from '../sign-in/use-enter';

function SetUpForm({ token, masterKey }: { token: string; masterKey: string }): ReactNode {
  const finishSetUp = useWrite('finishSetUp');
  const enter = useEnter();
  const form = useForm({
    schema: firmSetUp,
    defaults: {
      firmName: '',
      name: '',
      email: '',
      password: '',
      hasSavedKey: false,
      requiresTwoFactor: false,
    },
    onSubmit: (values) => finishSetUp({ body: { ...values, token, deviceName } }).then(enter),
  });
  return (
    <>
      <TextField form={form} name="firmName" label="Firm’s name" kind="name" autoFocus />
      <TextField form={form} name="name" label="Your name" kind="name" />
      <TextField form={form} name="email" label="Your e-mail" kind="username" />
      <TextField
        form={form}
        name="password"
        label="Choose a password"
        kind="newPassword"
        hint={PASSWORD_HINT}
      />
      <CheckField
        form={form}
        name="requiresTwoFactor"
        label="Require two-factor sign-in for staff"
        hint="Recommended. You set up yours next, with an authenticator app on your phone."
      />
      <Divider />
      <Field label="Your encryption key">
        <Text size="small" colour="muted" style={{ marginBottom: 4 }}>
          Nobody can open your data without it. Keep a copy away from this server, such as in a password
          manager.
        </Text>
        <CopyBox name="key" text={masterKey} />
      </Field>
      <CheckField form={form} name="hasSavedKey" label="I have saved a copy of the key" />
      <FormFailure form={form} />
      <SubmitButton form={form} label="Create the portal" />
    </>
  );
}

export function SetUpScreen(): ReactNode {
  const token = useLinkToken();
  const start = useLinkPreview('startSetUp', token);
  if (isDeadLink(start.error)) {
    return <DeadLink advice="If the firm is not set up yet, restart the server for a new one." />;
  }
  return (
    <Entrance title="Set up your firm" lead="You will be its first admin.">
      <Loaded from={start}>{({ masterKey }) => <SetUpForm token={token} masterKey={masterKey} />}</Loaded>
    </Entrance>
  );
}

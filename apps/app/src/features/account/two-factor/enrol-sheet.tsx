import { type Enrolment, enrolmentConfirmation } from '@portal/contract';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { copyText } from '@/platform/clipboard';
import { type Read, useWrite } from '@/state/requests';
import { useSession } from '@/state/store';
import type { Result } from '@/state/transport';
import { Button } from '@/ui/button';
import { FormSheet } from '@/ui/form/form-sheet';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Column, Divider, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { QrCode } from '@/ui/qr-code';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { useWidth } from '@/ui/theme';
import { NO_PROOF, ProofFields } from '../proof-fields';
import { RecoveryCodesSheet } from './recovery-codes';

/** Kept out of the store, and so out of what the device saves. */
function useEnrolment(): Read<Enrolment> {
  const session = useSession();
  const [result, setResult] = useState<Result<Enrolment>>();
  const load = useCallback(() => {
    setResult(undefined);
    session.call('startTwoFactor', {}).then(setResult);
  }, [session]);
  useEffect(load, [load]);
  return { data: result?.data, error: result?.error, retry: load };
}

function AddToApp({ enrolment: { key, uri } }: { enrolment: Enrolment }): ReactNode {
  const { isWide } = useWidth();
  const [isCopied, setIsCopied] = useState(false);
  const [hasNoApp, setHasNoApp] = useState(false);
  const Frame = isWide ? Row : Column;
  return (
    <Frame gap={isWide ? 16 : 8}>
      <QrCode label="QR code for your authenticator app" text={uri} />
      <Column gap={8} flex={isWide ? 1 : undefined}>
        <Text size="small" strong centred selectable figure testID="two-factor-key">
          {key.replace(/(.{4})(?=.)/g, '$1 ')}
        </Text>
        <Button
          icon={isCopied ? 'check' : 'copy'}
          label={isCopied ? 'Copied' : 'Copy key'}
          onPress={async () => setIsCopied(await copyText(key))}
        />
        <Button
          icon="shield"
          label="Open in authenticator app"
          onPress={() => Linking.openURL(uri).catch(() => setHasNoApp(true))}
        />
        {hasNoApp && (
          <Notice tone="warning">No app here opens this link. Install one, or copy the key into it.</Notice>
        )}
      </Column>
    </Frame>
  );
}

/** Turns on two-factor sign-in or moves it to a new phone, then shows the recovery codes. */
export function EnrolSheet({ onClose }: { onClose(): void }): ReactNode {
  const enrolment = useEnrolment();
  const turnOn = useWrite('turnOnTwoFactor');
  const [codes, setCodes] = useState<string[]>();
  const form = useForm({
    schema: enrolmentConfirmation,
    defaults: { ...NO_PROOF, code: '' },
    async onSubmit(values) {
      const body = { ...values, ticket: enrolment.data?.ticket ?? '' };
      setCodes((await turnOn({ body })).recoveryCodes);
    },
  });

  if (codes) return <RecoveryCodesSheet codes={codes} onClose={onClose} />;
  return (
    <FormSheet title="Set up two-factor sign-in" form={form} submitLabel="Turn on" onClose={onClose}>
      <Loaded from={enrolment}>
        {(data) => (
          <>
            <Text size="small">
              Scan this with an authenticator app, such as Google Authenticator or your password manager, or
              give it the key.
            </Text>
            <AddToApp enrolment={data} />
            <Divider />
            <TextField
              form={form}
              name="code"
              label="Code that the app shows"
              kind="digitCode"
              hint="Turning this on signs you out on your other devices."
            />
            <ProofFields form={form} factorLabel="Code from your old phone" />
          </>
        )}
      </Loaded>
    </FormSheet>
  );
}

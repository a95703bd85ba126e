import { type SignedIn, secondFactor } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { deviceName } from '@/platform/device-name';
import type { ApiError } from '@/state/transport';
import { FormFailure, SubmitButton } from '@/ui/form/submit';
import { useForm } from '@/ui/form/use-form';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { SecondFactorField } from './second-factor-field';

/** Sends a request to sign in, with these fields added to its body. */
export type SignInRequest = (arrival: { deviceName?: string; secondFactor?: string }) => Promise<SignedIn>;

const schema = z.object({ secondFactor });

function SecondStep(props: { onCode(code: string): Promise<void>; onClose(): void }): ReactNode {
  const form = useForm({
    schema,
    defaults: { secondFactor: '' },
    onSubmit: (values) => props.onCode(values.secondFactor),
  });
  return (
    <Sheet
      title="One more step"
      footer={<SubmitButton form={form} label="Continue" />}
      dialogWidth={440}
      onClose={props.onClose}
    >
      <SecondFactorField form={form} autoFocus />
      <FormFailure form={form} />
      <Text size="small" colour="muted">
        Lost your phone and your recovery codes? Your firm can reset this for you.
      </Text>
    </Sheet>
  );
}

/** Signs in by any request. If the server wants a second factor, `secondStep` asks for it and repeats the request. */
export function useWayIn(onSignedIn: (signedIn: SignedIn) => Promise<void>): {
  attempt(request: SignInRequest): Promise<void>;
  secondStep: ReactNode;
} {
  const [waiting, setWaiting] = useState<{ request: SignInRequest }>();
  const close = (): void => setWaiting(undefined);
  return {
    attempt: (request) =>
      request({ deviceName }).then(onSignedIn, (error: ApiError) => {
        if (error.code !== 'second_factor_needed') throw error;
        setWaiting({ request });
      }),
    secondStep: waiting && (
      <SecondStep
        onCode={(code) => waiting.request({ deviceName, secondFactor: code }).then(onSignedIn).then(close)}
        onClose={close}
      />
    ),
  };
}

import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useWrite } from '@/state/requests';
import type { ApiError } from '@/state/transport';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { CodeForm } from './code-form';
import { DeadLink } from './dead-link';
import { safePath } from './destination';
import { deviceSecret } from './device-secret';
import { Entrance } from './entrance';
import { isDeadLink, useLinkToken } from './link-token';
import { NotAdded } from './not-added';
import { useEnter } from './use-enter';
import { useWayIn } from './use-way-in';

/** Nothing is sent until a tap, because mail scanners load links. */
export function SignInLinkScreen(): ReactNode {
  const token = useLinkToken();
  const enter = useEnter();
  const { attempt, secondStep } = useWayIn(enter);
  const signInWithLink = useWrite('signInWithLink');
  const [error, setError] = useState<ApiError>();
  const [isBusy, setIsBusy] = useState(false);
  const signInHref = `/sign-in?next=${safePath(useLocalSearchParams().next)}`;
  const back = (): void => router.replace(signInHref);

  async function signIn(): Promise<void> {
    setIsBusy(true);
    const body = { token, deviceSecret: deviceSecret() };
    await attempt((arrival) => signInWithLink({ body: { ...body, ...arrival } })).catch(setError);
    setIsBusy(false);
  }

  if (isDeadLink(error)) return <DeadLink advice="You can ask for a new one." href={signInHref} />;
  if (error?.code === 'not_invited') return <NotAdded onBack={back} />;
  if (error?.code === 'code_needed') {
    return (
      <CodeForm
        title="Type the code from the e-mail"
        lead="You asked for this link on another device or browser, so we need the code that came with it."
        redeem={(code) => (arrival) => signInWithLink({ body: { token, code, ...arrival } })}
        onSignedIn={enter}
        onBack={back}
      />
    );
  }
  return (
    <Entrance title="Welcome" lead="One more tap and you are in.">
      {error && <Notice tone="bad">{error.message}</Notice>}
      <Button kind="primary" label="Sign in" isBusy={isBusy} onPress={signIn} />
      {secondStep}
    </Entrance>
  );
}

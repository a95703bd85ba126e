import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { portalAddress } from '@/platform/portal-address';
import { api } from '@/state/api';
import { useRead, useWrite } from '@/state/requests';
import { useAppDispatch, useAppSelector, useSession } from '@/state/store';
import { Button } from '@/ui/button';
import { AddressForm } from './address-form';
import { CodeForm } from './code-form';
import { keepDestination, safePath, takeDestination } from './destination';
import { Entrance } from './entrance';
import { ForgotForm } from './forgot-form';
import { LinkForm } from './link-form';
import { PasswordForm } from './password-form';

export function SignInScreen(): ReactNode {
  const { next } = useLocalSearchParams();
  const session = useSession();
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector((state) => state.session.identity !== null);
  const [address, setAddress] = useState(portalAddress.get);
  const [{ step, email }, setProgress] = useState({
    step: 'first' as 'first' | 'password' | 'code' | 'forgot',
    email: '',
  });
  const portal = useRead('getPortal', address ? {} : null);
  const signInWithCode = useWrite('signInWithCode');
  const back = (): void => setProgress({ step: 'first', email });

  useEffect(() => {
    if (isSignedIn) takeDestination();
  }, [isSignedIn]);

  function turnToMail(to: 'code' | 'forgot', typed: string): void {
    keepDestination(next);
    setProgress({ step: to, email: typed });
  }

  async function changeAddress(url: string | null): Promise<void> {
    // One firm's token must never be offered to another firm's server.
    await session.forget();
    portalAddress.set(url);
    dispatch(api.util.resetApiState());
    setAddress(url);
  }
  const onChangeAddress = portalAddress.isFixed ? undefined : () => changeAddress(null);

  if (isSignedIn) return <Redirect href={safePath(next)} />;
  if (!address) return <AddressForm onFound={changeAddress} />;
  if (portal.data?.firmName === null) {
    return (
      <Entrance
        title="This portal is not set up yet"
        lead="If it is yours, open the set-up link that the server printed when it started."
      >
        {onChangeAddress && <Button label="Use another firm’s portal" onPress={onChangeAddress} />}
      </Entrance>
    );
  }
  if (step === 'forgot') return <ForgotForm email={email} onBack={back} />;
  if (step === 'code') {
    return (
      <CodeForm
        title="Check your e-mail"
        lead={`We have sent a link and a code to ${email}. Open the link, or type the code here, within 10 minutes.`}
        redeem={(code) => (arrival) => signInWithCode({ body: { email, code, ...arrival } })}
        onSignedIn={session.begin}
        onBack={back}
      />
    );
  }
  // Someone who follows a request for records may never have chosen a password.
  if (step === 'first' && safePath(next).startsWith('/requests/') && portal.data?.canSendMail !== false) {
    return (
      <LinkForm
        email={email}
        onLinkSent={(to) => turnToMail('code', to)}
        onUsePassword={(typed) => setProgress({ step: 'password', email: typed })}
      />
    );
  }
  return (
    <PasswordForm
      portal={portal.data}
      email={email}
      onLinkSent={(to) => turnToMail('code', to)}
      onForgot={(typed) => turnToMail('forgot', typed)}
      onChangeAddress={onChangeAddress}
    />
  );
}

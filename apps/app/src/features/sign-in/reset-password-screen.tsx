import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Entrance } from './entrance';
import { useLinkToken } from './link-token';
import { NewPassword } from './new-password';

export function ResetPasswordScreen(): ReactNode {
  return (
    <Entrance title="Choose a new password" lead="This signs you out on your other devices.">
      <NewPassword route="resetPassword" token={useLinkToken()} submitLabel="Save and sign in" />
      <Button kind="plain" label="Back to sign in" href="/sign-in" />
    </Entrance>
  );
}

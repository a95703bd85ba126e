import { isStaff } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useLiveUpdates } from '@/state/live';
import { useRead } from '@/state/requests';
import { useIdentity } from '@/state/store';
import { Button } from '@/ui/button';
import { Entrance } from '../../sign-in/entrance';
import { SignOutButton } from '../sign-out-button';
import { EnrolSheet } from './enrol-sheet';

function MustEnrol(props: { onStart(): void; children: ReactNode }): ReactNode {
  // It keeps trying, and so notices if the firm relents or the session ends.
  useLiveUpdates();
  return (
    <Entrance
      title="Your firm requires two-factor sign-in"
      lead="It keeps your clients’ records safe even if your password is stolen. You need your phone and about a minute."
    >
      <Button kind="primary" icon="shield" label="Set it up" onPress={props.onStart} />
      <SignOutButton />
      {props.children}
    </Entrance>
  );
}

/** Stands in for the app while the server lets a member of staff do nothing but set up two-factor sign-in. */
export function EnrolmentGate({ children }: { children: ReactNode }): ReactNode {
  const account = useRead('getAccount', isStaff(useIdentity().role) ? {} : null).data;
  // The gate stays until the recovery codes have been seen.
  const [isEnrolling, setIsEnrolling] = useState(false);
  if (!isEnrolling && (!account?.isTwoFactorRequired || account.hasTwoFactor)) return children;
  return (
    <MustEnrol onStart={() => setIsEnrolling(true)}>
      {isEnrolling && <EnrolSheet onClose={() => setIsEnrolling(false)} />}
    </MustEnrol>
  );
}

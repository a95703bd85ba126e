import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { choseToLeave } from '@/state/session-slice';
import { useAppDispatch, useAppSelector, useSession } from '@/state/store';
import { Button } from '@/ui/button';
import { Confirm } from '@/ui/sheet';

/** Asks first when work would be lost, and goes ahead if that work is sent meanwhile. */
export function SignOutButton(): ReactNode {
  const session = useSession();
  const dispatch = useAppDispatch();
  const unsentCount = useAppSelector((state) => state.outbox.entries.length);
  const [isAsking, setIsAsking] = useState(false);

  function signOut(): void {
    dispatch(choseToLeave());
    session.end();
  }

  // A session that is ended elsewhere empties the count too, but its unsent work stays on the device.
  const isSignedIn = useAppSelector((state) => state.session.identity !== null);
  const hasNothingToLose = isAsking && isSignedIn && unsentCount === 0;
  const goAhead = useEffectEvent(signOut);
  useEffect(() => {
    if (hasNothingToLose) goAhead();
  }, [hasNothingToLose]);

  return (
    <>
      <Button icon="signOut" label="Sign out" onPress={unsentCount > 0 ? () => setIsAsking(true) : signOut} />
      {isAsking && unsentCount > 0 && (
        <Confirm
          title="Sign out and lose unsent work?"
          message={`${unsentCount === 1 ? '1 item has' : `${unsentCount} items have`} not reached your firm yet. Signing out deletes ${unsentCount === 1 ? 'it' : 'them'} from this device.`}
          confirmLabel="Delete and sign out"
          onConfirm={signOut}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

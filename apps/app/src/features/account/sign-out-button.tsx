import { type ReactNode, useState } from 'react';
import { choseToLeave } from '@/state/session-slice';
import { useAppDispatch, useAppSelector, useSession } from '@/state/store';
import { Button } from '@/ui/button';
import { Confirm } from '@/ui/sheet';

/** Asks first when work would be lost. */
export function SignOutButton(): ReactNode {
  const session = useSession();
  const dispatch = useAppDispatch();
  const unsentCount = useAppSelector((state) => state.outbox.entries.length);
  const [isAsking, setIsAsking] = useState(false);

  function signOut(): void {
    dispatch(choseToLeave());
    session.end();
  }

  return (
    <>
      <Button icon="signOut" label="Sign out" onPress={unsentCount > 0 ? () => setIsAsking(true) : signOut} />
      {isAsking && (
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

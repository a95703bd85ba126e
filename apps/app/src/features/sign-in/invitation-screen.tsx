import type { ReactNode } from 'react';
import { Loaded } from '@/ui/states';
import { DeadLink } from './dead-link';
import { Entrance } from './entrance';
import { isDeadLink, useLinkPreview, useLinkToken } from './link-token';
import { NewPassword } from './new-password';

export function InvitationScreen(): ReactNode {
  const token = useLinkToken();
  const invitation = useLinkPreview('previewInvitation', token);
  const { data } = invitation;
  if (isDeadLink(invitation.error)) {
    return (
      <DeadLink advice="You can still get in: choose “E-mail me a sign-in link”, or ask your firm for a new invitation." />
    );
  }
  return (
    <Entrance
      title={data ? `Welcome, ${data.name}` : 'Welcome'}
      lead={data && `Choose a password. You will sign in with it and ${data.email}.`}
    >
      <Loaded from={invitation}>
        {() => <NewPassword route="acceptInvitation" token={token} submitLabel="Join the portal" />}
      </Loaded>
    </Entrance>
  );
}

import type { ReactNode } from 'react';
import { KeepForOffline } from '../offline/keep-for-offline';
import { Switcher } from '../switcher/switcher';
import { CLIENT_DESTINATIONS, STAFF_DESTINATIONS } from './destinations';
import { Shell } from './shell';

export function ClientLayout(): ReactNode {
  return (
    <Shell destinations={CLIENT_DESTINATIONS} header={<Switcher />}>
      <KeepForOffline />
    </Shell>
  );
}

export function StaffLayout(): ReactNode {
  return <Shell destinations={STAFF_DESTINATIONS} />;
}

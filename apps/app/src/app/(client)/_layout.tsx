import type { ReactNode } from 'react';
import { KeepForOffline } from '@/features/offline/keep-for-offline';
import { CLIENT_DESTINATIONS } from '@/features/shell/destinations';
import { Shell } from '@/features/shell/shell';
import { Switcher } from '@/features/switcher/switcher';

export default function ClientLayout(): ReactNode {
  return (
    <Shell side="client" destinations={CLIENT_DESTINATIONS} header={<Switcher />}>
      <KeepForOffline />
    </Shell>
  );
}

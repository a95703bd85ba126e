import type { ReactNode } from 'react';
import { KeepForOffline } from '@/features/offline/keep-for-offline';
import type { Destination } from '@/features/shell/navigation';
import { Shell } from '@/features/shell/shell';
import { Switcher } from '@/features/switcher/switcher';

const DESTINATIONS: Destination[] = [
  { route: '(due)', href: '/dashboard', label: 'Dashboard', icon: 'dashboard' },
  { route: 'documents', href: '/documents', label: 'Documents', icon: 'file' },
  { route: 'reports', href: '/reports', label: 'Reports', icon: 'report' },
  { route: 'details', href: '/details', label: 'Details', icon: 'business' },
  { route: 'account', href: '/account', label: 'Account', icon: 'person' },
];

export default function ClientLayout(): ReactNode {
  return (
    <Shell side="client" destinations={DESTINATIONS} header={<Switcher />}>
      <KeepForOffline />
    </Shell>
  );
}

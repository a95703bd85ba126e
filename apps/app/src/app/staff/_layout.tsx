import type { ReactNode } from 'react';
import type { Destination } from '@/features/shell/navigation';
import { Shell } from '@/features/shell/shell';

const DESTINATIONS: Destination[] = [
  { route: '(clients)', href: '/staff', label: 'Clients', icon: 'business' },
  { route: 'people', href: '/staff/people', label: 'People', icon: 'people' },
  { route: 'account', href: '/staff/account', label: 'Account', icon: 'person' },
];

export default function StaffLayout(): ReactNode {
  return <Shell side="staff" destinations={DESTINATIONS} />;
}

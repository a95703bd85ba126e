import type { ReactNode } from 'react';
import { STAFF_DESTINATIONS } from '@/features/shell/destinations';
import { Shell } from '@/features/shell/shell';

export default function StaffLayout(): ReactNode {
  return <Shell side="staff" destinations={STAFF_DESTINATIONS} />;
}

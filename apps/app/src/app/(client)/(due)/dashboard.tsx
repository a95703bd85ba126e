import type { ReactNode } from 'react';
import { DashboardScreen } from '@/features/dashboard/dashboard-screen';
import { UnlessBeside } from '@/features/shell/list-beside-detail';

export default function DashboardRoute(): ReactNode {
  return (
    <UnlessBeside>
      <DashboardScreen />
    </UnlessBeside>
  );
}

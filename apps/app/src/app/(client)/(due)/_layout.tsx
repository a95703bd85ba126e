import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { DashboardScreen } from '@/features/dashboard/dashboard-screen';
import { ListBesideDetail } from '@/features/shell/list-beside-detail';

export default function DashboardLayout(): ReactNode {
  return (
    <ListBesideDetail
      list={<DashboardScreen />}
      isDetailOpen={/^\/(obligations|requests)\//.test(usePathname())}
    />
  );
}

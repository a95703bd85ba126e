import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { ListBesideDetail, UnlessBeside } from '../shell/list-beside-detail';
import { DashboardScreen } from './dashboard-screen';

export function DashboardLayout(): ReactNode {
  return (
    <ListBesideDetail
      list={<DashboardScreen />}
      isDetailOpen={/^\/(obligations|requests)\//.test(usePathname())}
    />
  );
}

export function DashboardRoute(): ReactNode {
  return (
    <UnlessBeside>
      <DashboardScreen />
    </UnlessBeside>
  );
}

import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { PeopleScreen } from '@/features/people/people-screen';
import { ListBesideDetail } from '@/features/shell/list-beside-detail';

export default function PeopleLayout(): ReactNode {
  return (
    <ListBesideDetail list={<PeopleScreen />} isDetailOpen={usePathname().startsWith('/staff/people/')} />
  );
}

import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { ListBesideDetail, UnlessBeside } from '../shell/list-beside-detail';
import { PeopleScreen } from './people-screen';

export function PeopleLayout(): ReactNode {
  return (
    <ListBesideDetail list={<PeopleScreen />} isDetailOpen={usePathname().startsWith('/staff/people/')} />
  );
}

export function PeopleRoute(): ReactNode {
  return (
    <UnlessBeside>
      <PeopleScreen />
    </UnlessBeside>
  );
}

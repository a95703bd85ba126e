import type { ReactNode } from 'react';
import { PeopleScreen } from '@/features/people/people-screen';
import { UnlessBeside } from '@/features/shell/list-beside-detail';

export default function PeopleRoute(): ReactNode {
  return (
    <UnlessBeside>
      <PeopleScreen />
    </UnlessBeside>
  );
}

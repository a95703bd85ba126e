import type { ReactNode } from 'react';
import { Screen } from '@/ui/screen';
import { StaffPrompts } from './staff-prompts';

export function StaffHomeScreen(): ReactNode {
  return (
    <Screen title="Work list" maxWidth={1600} hasOwnScroll>
      <StaffPrompts />
    </Screen>
  );
}

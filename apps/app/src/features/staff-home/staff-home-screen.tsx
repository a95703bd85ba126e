import type { ReactNode } from 'react';
import { usePageTitle } from '@/ui/screen';
import { WorkList } from '../work-list/work-list';
import { StaffPrompts } from './staff-prompts';

const TITLE = 'Work list';

export function StaffHomeScreen(): ReactNode {
  usePageTitle(TITLE);
  return <WorkList title={TITLE} prompts={<StaffPrompts />} />;
}

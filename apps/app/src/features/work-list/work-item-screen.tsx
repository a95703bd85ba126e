import type { ReactNode } from 'react';
import { StaffObligationScreen } from '../obligations/staff-obligation-screen';

/** A deadline opened from the work list, which is where Back then leads. */
export function WorkItemScreen(): ReactNode {
  return <StaffObligationScreen back={{ label: 'Work list', href: '/staff' }} />;
}

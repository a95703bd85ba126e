import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Entrance } from './entrance';

export function DeadLink({ advice, href = '/sign-in' }: { advice: string; href?: string }): ReactNode {
  return (
    <Entrance title="This link no longer works" lead={`It has been used, or is too old. ${advice}`}>
      <Button kind="primary" label="Go to sign in" href={href} />
    </Entrance>
  );
}

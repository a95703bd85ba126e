import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Entrance } from './entrance';

export function DeadLink({ advice }: { advice: string }): ReactNode {
  return (
    <Entrance title="This link no longer works" lead={`It has been used, or is too old. ${advice}`}>
      <Button kind="primary" label="Go to sign in" href="/sign-in" />
    </Entrance>
  );
}

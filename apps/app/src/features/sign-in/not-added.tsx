import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Entrance } from './entrance';

/** Shown only to someone who has proved that the address is theirs. */
export function NotAdded({ onBack }: { onBack(): void }): ReactNode {
  return (
    <Entrance
      title="Your firm has not added you yet"
      lead="There is no account for this e-mail address. Ask your accountant to invite you, or try another address that they may have for you."
    >
      <Button kind="primary" label="Try another address" onPress={onBack} />
    </Entrance>
  );
}

import type { ReactNode } from 'react';
import { useIsAdmin } from '@/state/store';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';

/** Says why no invoice can be issued, and leads an admin to the cure. */
export function FirmDetailsNeeded({ onLeave }: { onLeave?(): void }): ReactNode {
  const isAdmin = useIsAdmin();
  const why = 'Every invoice must show the firm’s legal name and address, and its VAT number if it has one.';
  return (
    <Column gap={8}>
      <Notice tone="warning" title="The firm’s details are needed first">
        {isAdmin ? why : `${why} Ask an admin to add them, under Firm.`}
      </Notice>
      {isAdmin && (
        <Column align="flex-start">
          <Button
            kind="primary"
            icon="settings"
            label="Add the firm’s details"
            href="/staff/firm"
            onPress={onLeave}
          />
        </Column>
      )}
    </Column>
  );
}

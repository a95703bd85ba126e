import { type ReactNode, useState } from 'react';
import { useRead } from '@/state/requests';
import { useIsAdmin } from '@/state/store';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { FirmForm } from './firm-form';

function AddDetails(): ReactNode {
  const firm = useRead('getFirmDetails', {}).data;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Column align="flex-start">
      <Button
        kind="primary"
        icon="add"
        label="Add the firm’s details"
        isBusy={isOpen && !firm}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && firm && <FirmForm firm={firm} onClose={() => setIsOpen(false)} />}
    </Column>
  );
}

/** Says why no invoice can be issued, and lets an admin put that right on the spot. */
export function FirmDetailsNeeded(): ReactNode {
  const isAdmin = useIsAdmin();
  const why = 'Every invoice must show the firm’s legal name and address, and its VAT number if it has one.';
  return (
    <Column gap={8}>
      <Notice tone="warning" title="The firm’s details are needed first">
        {isAdmin ? why : `${why} Ask an admin to add them, under Firm.`}
      </Notice>
      {isAdmin && <AddDetails />}
    </Column>
  );
}

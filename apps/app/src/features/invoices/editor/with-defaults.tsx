import type { ReactNode } from 'react';
import { useRead } from '@/state/requests';
import { Sheet } from '@/ui/sheet';
import { Loaded } from '@/ui/states';
import { FirmDetailsNeeded } from '../../firm/firm-details-needed';
import type { InvoiceDefaults } from './draft';

interface WithDefaultsProps {
  entityId: string;
  title: string;
  onClose(): void;
  children(defaults: InvoiceDefaults): ReactNode;
}

/** Opens an editor once it knows whom it is billing, or says what stands in the way. */
export function WithDefaults({ entityId, title, onClose, children }: WithDefaultsProps): ReactNode {
  const defaults = useRead('getInvoiceDefaults', { params: { entityId } });
  if (defaults.data?.problem === null) return children(defaults.data);
  return (
    <Sheet title={title} onClose={onClose}>
      <Loaded from={defaults}>{() => <FirmDetailsNeeded />}</Loaded>
    </Sheet>
  );
}

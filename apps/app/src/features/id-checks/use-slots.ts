import type { Document, MyIdCheck } from '@portal/contract';
import { areIdSlotsOpen, type IdSlot } from '@portal/domain';
import { useState } from 'react';
import { isUpload, type UploadEntry } from '@/state/outbox/entry';
import { useAppSelector } from '@/state/store';

export interface Slot {
  name: IdSlot;
  /** On its way. It takes the place of `document` once it arrives. */
  unsent: UploadEntry | undefined;
  document: Document | null;
  /** Puts back what this slot held in the rejected round. Offered for only one of the two. */
  keepRejected?(): void;
}

/** What each slot shows: the server's document, one on its way from this device, or the one kept from before. */
export function useSlots(check: MyIdCheck): Record<IdSlot, Slot> {
  const entries = useAppSelector((state) => state.outbox.entries);
  const [kept, setKept] = useState<IdSlot>();
  const uploads = areIdSlotsOpen(check.status) ? entries.filter(isUpload) : [];

  function slotNamed(name: IdSlot): Slot {
    const rejected = check.rejected?.[name] ?? null;
    const isKeeping = kept !== undefined && !check.slots[kept];
    return {
      name,
      unsent: uploads.findLast(
        ({ input: { body } }) => body.entityId === check.entityId && body.category === name,
      ),
      document: check.slots[name] ?? (kept === name ? rejected : null),
      keepRejected: rejected && !isKeeping ? () => setKept(name) : undefined,
    };
  }
  return { id: slotNamed('id'), address: slotNamed('address') };
}

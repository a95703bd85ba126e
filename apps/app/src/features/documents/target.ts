import type { NewDocument, Obligation } from '@portal/contract';
import {
  type DocumentCategory,
  londonDate,
  taxYearOf,
  taxYearOfDeadline,
  usualCategoryFor,
} from '@portal/domain';

/** What the upload form starts with. It holds ids only, as it is kept on the device while the camera is open. */
export type Target = Pick<
  NewDocument,
  'entityId' | 'category' | 'taxYear' | 'obligationId' | 'requestItemId'
>;

export function targetForEntity(entityId: string, category: DocumentCategory = 'receipts'): Target {
  return { entityId, category, taxYear: taxYearOf(londonDate(new Date())) };
}

export function targetForObligation(obligation: Obligation): Target {
  const { id, entityId, type } = obligation;
  return {
    entityId,
    obligationId: id,
    category: usualCategoryFor(type),
    taxYear: taxYearOfDeadline(obligation),
  };
}

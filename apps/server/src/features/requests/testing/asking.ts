import { randomUUID } from 'node:crypto';
import type { InputOf, RecordsRequest } from '@portal/contract';
import { ADMIN_EMAIL, type ApiClient, samplePdf, type TestPortal } from '../../../testing';

/** One item of each kind. */
export const CHECKLIST = {
  title: 'Records for your VAT return',
  message: 'Please send these.',
  items: [
    { kind: 'document', label: 'Bank statements', category: 'bank' },
    { kind: 'answer', label: 'Business mileage' },
    { kind: 'yes_no', label: 'Did you buy a van?' },
  ],
} satisfies Omit<InputOf<'sendRequests'>['body'], 'obligationIds'>;

/** The admin sends CHECKLIST, or what `changes` make of it, for one obligation. */
export async function addRequest(
  portal: TestPortal,
  obligationId: string,
  changes: Partial<InputOf<'sendRequests'>['body']> = {},
): Promise<RecordsRequest> {
  const admin = portal.as(ADMIN_EMAIL);
  const { sent } = await admin.call('sendRequests', {
    body: { ...CHECKLIST, obligationIds: [obligationId], ...changes },
  });
  return admin.call('getRequest', { params: { requestId: sent[0]?.requestId ?? '' } });
}

/** Both steps of an upload to an item, described with details that the request must overrule. */
export async function uploadToItem(api: ApiClient, entityId: string, itemId: string, title = 'Statement') {
  const params = { documentId: randomUUID() };
  const body = { entityId, title, category: 'other', taxYear: '2019-20', requestItemId: itemId } as const;
  await api.call('createDocument', { params, body });
  return api.call('uploadContent', { params, body: samplePdf() });
}

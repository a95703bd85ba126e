import { ACCEPTED_MIMES, DOCUMENT_CATEGORIES, isTaxYear } from '@portal/domain';
import { z } from 'zod';
import { entityParams, id, line, page, pageQuery, searchText, timestamp, version } from './fields';
import { EVERYONE, type Route, STAFF } from './route';

const category = z.enum(DOCUMENT_CATEGORIES, 'Choose a category.');
const taxYear = z.string('Choose a tax year.').refine(isTaxYear, 'Write the tax year like 2025-26.');

export const documentReply = z.object({
  id,
  entityId: id,
  ownerId: id,
  ownerName: z.string(),
  title: z.string(),
  category,
  taxYear: z.string(),
  uploadState: z.enum(['queued', 'uploading', 'done', 'failed']).describe('Only `done` ones are listed'),
  mime: z.enum(ACCEPTED_MIMES).nullable().describe('Judged by content. Null until that has arrived'),
  sizeBytes: z.number().int(),
  sha256: z.string().nullable(),
  storageKey: z.string().describe('Never changes, even when the document is refiled'),
  thumbnail: z
    .enum(['pending', 'ready', 'locked', 'none'])
    .describe('`locked` is a PDF that needs a password'),
  pageCount: z.number().int().nullable(),
  isFirmOnly: z.boolean(),
  isOpenedByStaff: z.boolean(),
  isHeld: z.boolean().describe('Kept as evidence, so nobody can change or remove it'),
  obligationIds: z.array(id),
  version,
  createdAt: timestamp,
});
export type Document = z.infer<typeof documentReply>;

export const documentDetails = z.object({
  entityId: id,
  title: line('Give it a title.'),
  category,
  taxYear,
  isFirmOnly: z.boolean().optional().describe('Staff only. Hides it from clients'),
});

const newDocument = documentDetails.extend({
  obligationId: id.optional().describe('Attaches it to this obligation of the same entity'),
  requestItemId: id
    .optional()
    .describe('Sends it to this item of a request, which sets its entity, category, tax year and obligation'),
});
export type NewDocument = z.infer<typeof newDocument>;

const filters = z.object({
  taxYear: taxYear.optional(),
  category: category.optional(),
  search: searchText.describe('Words in the title'),
  obligationId: id.optional(),
});
export type DocumentFilters = z.input<typeof filters>;

const params = z.object({ documentId: z.uuid().toLowerCase() });
const attachmentParams = params.extend({ obligationId: id });

export const documentRoutes = {
  listDocuments: {
    method: 'GET',
    path: '/api/entities/{entityId}/documents',
    summary: 'An entity’s documents, newest first. Reports are those of category `report`',
    roles: EVERYONE,
    params: entityParams,
    query: filters.extend(pageQuery),
    output: page(documentReply),
    shows: ['documents', 'entities'],
  },
  downloadDocuments: {
    method: 'GET',
    path: '/api/entities/{entityId}/documents.zip',
    summary: 'The documents that match, as a ZIP in folders by tax year and category',
    roles: STAFF,
    params: entityParams,
    query: filters,
    gives: ['application/zip'],
    shows: [],
  },
  getDocument: {
    method: 'GET',
    path: '/api/documents/{documentId}',
    summary: 'One document’s details',
    roles: EVERYONE,
    params,
    output: documentReply,
    shows: ['documents', 'entities'],
  },
  createDocument: {
    method: 'PUT',
    path: '/api/documents/{documentId}',
    summary:
      'Describe a document under a UUID of your making, then send its content. Repeating it is harmless',
    roles: EVERYONE,
    params,
    body: newDocument,
    output: documentReply,
    errors: ['conflict'],
    changes: [],
    offline: 'queued',
    needsNoKey: true,
  },
  uploadContent: {
    method: 'PUT',
    path: '/api/documents/{documentId}/content',
    summary: 'Send your document’s bytes. The same bytes again are harmless, and other bytes are refused',
    roles: EVERYONE,
    params,
    takes: ACCEPTED_MIMES,
    output: documentReply,
    errors: ['too_large', 'unsupported_file', 'conflict'],
    changes: ['documents', 'obligations'],
    offline: 'queued',
    needsNoKey: true,
  },
  getContent: {
    method: 'GET',
    path: '/api/documents/{documentId}/content',
    summary: 'The bytes exactly as they were sent',
    roles: EVERYONE,
    params,
    gives: ACCEPTED_MIMES,
    shows: [],
  },
  getThumbnail: {
    method: 'GET',
    path: '/api/documents/{documentId}/thumbnail',
    summary: 'A small upright picture of the first page',
    roles: EVERYONE,
    params,
    gives: ['image/jpeg'],
    shows: [],
  },
  updateDocument: {
    method: 'PATCH',
    path: '/api/documents/{documentId}',
    summary: 'Rename or refile a document. A client may change only their own',
    roles: EVERYONE,
    params,
    body: documentDetails.partial().extend({ version }),
    output: documentReply,
    errors: ['stale', 'conflict'],
    changes: ['documents', 'obligations'],
    offline: 'queued',
  },
  removeDocument: {
    method: 'DELETE',
    path: '/api/documents/{documentId}',
    summary: 'Remove a document and its file. A client may remove their own until staff have opened it',
    roles: EVERYONE,
    params,
    errors: ['conflict'],
    changes: ['documents', 'obligations'],
    offline: 'queued',
  },
  attachDocument: {
    method: 'PUT',
    path: '/api/obligations/{obligationId}/documents/{documentId}',
    summary: 'Attach a document to an obligation of the same entity',
    roles: EVERYONE,
    params: attachmentParams,
    errors: ['conflict'],
    changes: ['documents', 'obligations'],
    offline: 'queued',
  },
  detachDocument: {
    method: 'DELETE',
    path: '/api/obligations/{obligationId}/documents/{documentId}',
    summary: 'Take a document off an obligation, leaving it filed. A client may detach only their own',
    roles: EVERYONE,
    params: attachmentParams,
    changes: ['documents', 'obligations'],
    offline: 'queued',
  },
} as const satisfies Record<string, Route>;

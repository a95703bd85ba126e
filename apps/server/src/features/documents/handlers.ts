import type { documentRoutes } from '@portal/contract';
import type { Dependencies } from '../../core/dependencies';
import { notFound } from '../../core/errors';
import type { Handlers } from '../../http/handler';
import { rawBody } from '../../http/raw-body';
import { describeUpload, followDocument, receiveUpload } from '../requests';
import { attach, detach, findObligation } from './attachments';
import { downloadContent, downloadThumbnail, downloadZip } from './downloads';
import { listDocuments } from './list-documents';
import { removeDocument } from './remove-document';
import { requireDocument, toDocument } from './rows';
import { changeDocument } from './save-document';
import type { Thumbnails } from './thumbnails';
import { uploadContent } from './upload-content';

type DocumentHandlers = Handlers<typeof documentRoutes>;

function attachmentHandler(operation: typeof attach): DocumentHandlers['attachDocument'] {
  return async ({ tx, caller, params }) => {
    const row = await requireDocument(tx.db, caller, params.documentId);
    const obligation = await findObligation(tx.db, caller, params.obligationId);
    if (!obligation) throw notFound();
    await operation(tx, caller, row, obligation);
  };
}

export function documentHandlers(
  deps: Dependencies,
  { thumbnails, onUpload }: { thumbnails: Thumbnails; onUpload(): void },
): DocumentHandlers {
  return {
    listDocuments: ({ caller, params, query }) => listDocuments(deps.db, caller, params.entityId, query),

    downloadDocuments: ({ caller, params, query }) => downloadZip(deps, caller, params.entityId, query),

    getDocument: async ({ caller, params }) =>
      toDocument(deps.db, await requireDocument(deps.db, caller, params.documentId)),

    createDocument: async ({ tx, caller, params, body }) =>
      toDocument(tx.db, await describeUpload(tx, caller, params.documentId, body)),

    async uploadContent({ caller, params, request }) {
      const length = request.headers['content-length'];
      const body = { bytes: rawBody(request), declaredBytes: length ? Number(length) : null };
      const row = await uploadContent(deps, caller, params.documentId, body, (tx, arrived) =>
        receiveUpload(tx, caller, arrived),
      );
      onUpload();
      return toDocument(deps.db, row);
    },

    getContent: ({ caller, params }) => downloadContent(deps, caller, params.documentId),

    getThumbnail: ({ caller, params }) => downloadThumbnail(deps, thumbnails, caller, params.documentId),

    async updateDocument({ tx, caller, params, body }) {
      const row = await requireDocument(tx.db, caller, params.documentId);
      const changed = await changeDocument(tx, caller, row, body);
      await followDocument(tx, caller, row, changed);
      return toDocument(tx.db, changed);
    },

    async removeDocument({ tx, caller, params }) {
      const row = await requireDocument(tx.db, caller, params.documentId);
      await removeDocument(tx, caller, row);
      await followDocument(tx, caller, row, null);
    },

    attachDocument: attachmentHandler(attach),

    detachDocument: attachmentHandler(detach),
  };
}

export { addDocument } from './add-document';
export { findObligation } from './attachments';
export { zipForClient } from './downloads';
export { eraseDocuments } from './erase-documents';
export { holdDocument, releaseDocument } from './holds';
export { removeFiles } from './remove-document';
export {
  contentPlace,
  type DocumentRow,
  findRow as findDocument,
  type Person,
  requireDocument,
  thumbnailPlace,
  toDocument,
  toDocuments,
} from './rows';
export { describeDocument } from './save-document';
export type { Thumbnails } from './thumbnails';
export { requireSize, stageContent } from './upload-content';
export type { ZipEntry } from './zip';

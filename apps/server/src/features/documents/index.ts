export { addDocument } from './add-document';
export { holdDocument, releaseDocument } from './holds';
export {
  contentPlace,
  type DocumentRow,
  findRow as findDocument,
  type Person,
  requireDocument,
  toDocument,
  toDocuments,
} from './rows';

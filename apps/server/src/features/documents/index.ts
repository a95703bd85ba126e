export { addDocument } from './add-document';
export type { Person } from './rows';

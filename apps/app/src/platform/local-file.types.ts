import { ACCEPTED_MIMES } from '@portal/domain';

/** What a picker offers. Windows knows some types only by their ending. */
export interface FileTypes {
  mimes: string[];
  endings: string[];
}

/** HEIC can be picked because the app converts it. */
export const DOCUMENT_TYPES: FileTypes = {
  mimes: [...ACCEPTED_MIMES, 'image/heic', 'image/heif'],
  endings: ['.heic'],
};

/** A file that someone picked, dropped or photographed, and that has not been read yet. */
export interface LocalFile {
  name: string;
  sizeBytes: number;
  read(): Promise<Uint8Array>;
  /** Deletes the plain copy that a phone's picker or camera made. The person's own file stays. */
  discard(): void;
}

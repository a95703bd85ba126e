/** A file that is whole and durable, but not yet under its key. */
export interface StagedFile {
  /** Puts it under its key in one step, replacing what was there. Quick enough for a transaction. */
  publish(): Promise<void>;
  /** Does nothing once it is published. */
  discard(): Promise<void>;
}

/** Where files are kept. It only ever sees ciphertext. */
export interface Storage {
  /** If `bytes` throws, so does this, and nothing is left behind. */
  stage(key: string, bytes: AsyncIterable<Uint8Array>): Promise<StagedFile>;
  read(key: string): AsyncIterable<Buffer>;
  /** Harmless if there is no such file. */
  remove(key: string): Promise<void>;
  /** Deletes what an earlier process staged and never published. */
  sweep(): Promise<void>;
}

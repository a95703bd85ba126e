import type { LocalFile } from './local-file.types';

export function browserFile(file: File): LocalFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    read: async () => new Uint8Array(await file.arrayBuffer()),
    discard(): void {},
  };
}

import { File, Paths } from 'expo-file-system';

function fileFor(name: string): File {
  return new File(Paths.document, `${name}.txt`);
}

/** Small values that are neither secret nor personal. They go when the app is removed. */
export const deviceStorage = {
  get(name: string): string | null {
    const file = fileFor(name);
    return file.exists ? file.textSync() : null;
  },
  set(name: string, value: string | null): void {
    const file = fileFor(name);
    if (value !== null) file.write(value);
    else if (file.exists) file.delete();
  },
};

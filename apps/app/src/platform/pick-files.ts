import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { localFile } from './local-file';
import { DOCUMENT_TYPES, type LocalFile } from './local-file.types';

export type { LocalFile };

/** Empty when the person cancels. */
export async function pickFiles(types = DOCUMENT_TYPES): Promise<LocalFile[]> {
  const { assets } = await getDocumentAsync({ type: types.mimes, multiple: true });
  return (assets ?? []).map(({ uri, name }) => localFile(uri, name));
}

/** Undefined in a browser, whose one picker offers photos too. */
export const pickPhotos: (() => Promise<LocalFile[]>) | undefined = async () => {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', allowsMultipleSelection: true });
  return (assets ?? []).map(({ uri, fileName }) => localFile(uri, fileName ?? 'Photo'));
};

import { Directory, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { scanNote } from './scan-note';
import { SCRATCH_FOLDER, writeScratchFile } from './scratch';

/** Android's sheet closes once an app is chosen, and that app reads the file afterwards. */
const ANDROID_READING_MS = 60_000;

const CACHE_FOLDERS = [
  SCRATCH_FOLDER,
  'ImagePicker',
  'DocumentPicker',
  'ImageManipulator',
  'mlkit_docscan_ui_client',
];

function remove(folder: Directory): void {
  if (folder.exists) folder.delete();
}

/** Opens the share sheet, which also saves to Files or Drive. */
export async function saveFile(name: string, mime: string, bytes: Uint8Array): Promise<void> {
  const copy = writeScratchFile(name, bytes);
  try {
    await shareAsync(copy.uri, { mimeType: mime, dialogTitle: name });
  } finally {
    if (Platform.OS === 'android') setTimeout(() => remove(copy.parentDirectory), ANDROID_READING_MS);
    else remove(copy.parentDirectory);
  }
}

/** Deletes the plain copies that are left when the app is ended while picking, scanning or sharing. */
export function removeLeftoverFiles(): void {
  // An interrupted scan's photo is still wanted. Recovering it calls this again.
  if (scanNote.get() !== null) return;
  for (const name of CACHE_FOLDERS) remove(new Directory(Paths.cache, name));
  // On iOS the scanner writes among the app's documents.
  for (const entry of Paths.document.list()) if (entry.name.startsWith('DOCUMENT_SCAN_')) entry.delete();
}

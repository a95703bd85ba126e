import { removeLeftoverFiles } from '@/platform/save-file';
import { pendingPhoto, scanNote } from '@/platform/scan-note';
import { joinPages } from './join-pages';
import { preparePages, type ReadyFile } from './prepare-file';

interface Note {
  context: string;
  hasPages: boolean;
}

const WAIT_FOR_PHOTO_MS = 3000;

let isRecovering = false;

export function noteScan(note: Note): void {
  scanNote.set(JSON.stringify(note));
}

export function forgetScan(): void {
  scanNote.set(null);
}

function parseNote(text: string): Note | null {
  try {
    return JSON.parse(text) as Note;
  } catch {
    // The app was ended halfway through writing it.
    return null;
  }
}

async function pendingScan(): Promise<ReadyFile | null> {
  const tooLate = new Promise<null>((resolve) => setTimeout(resolve, WAIT_FOR_PHOTO_MS, null));
  const photo = await Promise.race([pendingPhoto(), tooLate]);
  const { ready } = await preparePages(photo ? [photo] : []);
  return ready.length > 0 ? joinPages(ready.map((page) => ({ ...page, turnDegrees: 0 }))) : null;
}

/** The scan that was under way when the app last ended, given once. With no file, it has to be taken again. */
export async function recoverInterruptedScan(): Promise<{ context: string; file: ReadyFile | null } | null> {
  const text = scanNote.get();
  if (text === null || isRecovering) return null;
  // The note stays meanwhile, since it keeps the photo from being swept up as a leftover.
  isRecovering = true;
  const file = await pendingScan().catch(() => null);
  isRecovering = false;
  forgetScan();
  removeLeftoverFiles();

  const note = parseNote(text);
  if (!note) return null;
  // Earlier pages were only in memory, and the last one alone must not pass for the whole document.
  return { context: note.context, file: note.hasPages ? null : file };
}

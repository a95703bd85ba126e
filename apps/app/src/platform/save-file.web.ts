/** Safari reads the file only after the person has agreed to download it. */
const READING_MS = 60_000;

export async function saveFile(name: string, mime: string, bytes: Uint8Array): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes as BlobPart], { type: mime }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), READING_MS);
}

/** A browser makes no copies. */
export function removeLeftoverFiles(): void {}

export const MAX_FILE_BYTES = 20 * 1024 * 1024;

/** Scans and photos are shrunk to this on their long edge. */
export const MAX_PICTURE_PX = 2000;

/** Real PDFs can have other bytes before their header, which readers look for this far in. */
export const FILE_HEAD_BYTES = 1024;

const EXTENSIONS = { 'application/pdf': 'pdf', 'image/jpeg': 'jpg', 'image/png': 'png' } as const;

export type AcceptedMime = keyof typeof EXTENSIONS;
export const ACCEPTED_MIMES = Object.keys(EXTENSIONS) as AcceptedMime[];

/** A file's type by its first bytes, whatever its name or sender says. Null for any other type. */
export function typeOfContent(bytes: Uint8Array): AcceptedMime | 'image/heic' | null {
  const head = String.fromCharCode(...bytes.subarray(0, FILE_HEAD_BYTES));
  if (head.startsWith('\xff\xd8\xff')) return 'image/jpeg';
  if (head.startsWith('\x89PNG\r\n\x1a\n')) return 'image/png';
  if (/^ftyp(hei[cxms]|hev[cx]|mif1|msf1)/.test(head.slice(4))) return 'image/heic';
  // A ZIP file that begins with a PDF is not one.
  return /%PDF-(\d|$)/.test(head) && !head.startsWith('PK\x03\x04') ? 'application/pdf' : null;
}

/** Why a file of this size cannot be taken, or null if it can. */
export function sizeProblem(sizeBytes: number): string | null {
  if (sizeBytes === 0) return 'This file is empty.';
  if (sizeBytes <= MAX_FILE_BYTES) return null;
  const megabytes = Math.ceil((sizeBytes / 1024 / 1024) * 10) / 10;
  return `This file is ${megabytes} MB. The most we can take is 20 MB.`;
}

/** Why a file of a type that is not accepted is refused. */
export function typeProblem(type: 'image/heic' | null): string {
  return type
    ? 'This is a HEIC photo. Convert it to JPEG, or send it through the app, which does that for you.'
    : 'This file is not a PDF, JPEG or PNG. Save it as a PDF and try again.';
}

/** "840 kB", "2.4 MB". */
export function formatSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  return kilobytes < 1000 ? `${kilobytes} kB` : `${(kilobytes / 1024).toFixed(1)} MB`;
}

/** Text made into a name that every file system takes. */
export function safeName(text: string): string {
  const plain = text.replace(/[\\/:*?"<>|\p{Cc}\p{Cf}\p{Cs}]+/gu, '-').replace(/^[.\s]+/, '');
  // File systems allow 255 bytes, and a character can take four.
  const short = [...plain]
    .slice(0, 60)
    .join('')
    .replace(/[.\s]+$/, '');
  // Windows keeps these names for devices, whatever follows a dot.
  return short.replace(/^(con|prn|aux|nul|com\d|lpt\d)(?= *(\.|$))/i, '$1-') || 'Document';
}

/** A safe name with the ending that suits the content. */
export function fileNameFor(title: string, mime: AcceptedMime): string {
  return `${safeName(title.replace(/\.(pdf|jpe?g|png)$/i, ''))}.${EXTENSIONS[mime]}`;
}

/** A first title for a picked file: its name, less the ending. */
export function titleFromFileName(name: string): string {
  const words = name.replace(/\.[a-z][a-z\d]{1,4}$/i, '').replace(/[_\s\p{Cc}]+/gu, ' ');
  // The cut may fall inside an emoji.
  return (
    words
      .trim()
      .slice(0, 160)
      .replace(/\p{Cs}/gu, '') || 'Document'
  );
}

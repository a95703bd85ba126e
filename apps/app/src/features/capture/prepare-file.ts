import { type AcceptedMime, sizeProblem, typeOfContent, typeProblem } from '@portal/domain';
import { imageMeta } from 'image-meta';
import type { LocalFile } from '@/platform/pick-files';
import { redrawPicture } from '@/platform/picture';
import type { Picture, PictureType } from '@/platform/picture.types';

export interface ReadyFile {
  name: string;
  mime: AcceptedMime;
  bytes: Uint8Array;
}

interface Sorted<Ready> {
  ready: Ready[];
  refused: { name: string; problem: string }[];
}

/** Opening a picture takes four bytes a pixel, and a phone ends an app that asks for much more than this. */
const MAX_MEGAPIXELS = 70;

/** A long screenshot or till roll keeps this much width, or its figures could not be read. */
const READABLE_PX = 800;

const DAMAGED =
  'This picture could not be opened, and may be damaged. Take it again, or choose another copy.';
/** Older Android cannot decode HEIC, and a browser may not have fetched its decoder yet. */
const NOT_CONVERTED =
  'This HEIC photo could not be converted. Try again while online, or save it as a JPEG first.';

class Refusal extends Error {}

function megapixels(bytes: Uint8Array): number {
  try {
    const { width, height } = imageMeta(bytes);
    return Math.round((width * height) / 1e6);
  } catch {
    // Some cameras write odd headers on good photos, so the decoder is the judge of damage.
    return 0;
  }
}

async function redraw(
  bytes: Uint8Array,
  from: PictureType,
  to: Picture['mime'],
  leastPx = 0,
): Promise<Picture> {
  const size = megapixels(bytes);
  if (size > MAX_MEGAPIXELS) {
    throw new Refusal(
      `This picture is ${size} megapixels. The most we can take is ${MAX_MEGAPIXELS}. Scan the page instead, or send a smaller copy.`,
    );
  }
  return redrawPicture(bytes, from, to, leastPx).catch(() => {
    throw new Refusal(from === 'image/heic' ? NOT_CONVERTED : DAMAGED);
  });
}

/** One at a time, so that only one photo is ever decoded in memory. */
async function sort<Ready>(
  files: LocalFile[],
  prepare: (file: LocalFile) => Promise<Ready>,
): Promise<Sorted<Ready>> {
  const sorted: Sorted<Ready> = { ready: [], refused: [] };
  for (const file of files) {
    try {
      sorted.ready.push(await prepare(file));
    } catch (error) {
      const unreadable =
        'This could not be read. Check that it is a file on this device, and choose it again.';
      sorted.refused.push({
        name: file.name,
        problem: error instanceof Refusal ? error.message : unreadable,
      });
    } finally {
      file.discard();
    }
  }
  return sorted;
}

async function prepareFile(file: LocalFile): Promise<ReadyFile> {
  const problem = sizeProblem(file.sizeBytes);
  if (problem) throw new Refusal(problem);
  const original = await file.read();
  const type = typeOfContent(original);
  if (!type) throw new Refusal(typeProblem(type));
  if (type === 'application/pdf') return { name: file.name, mime: type, bytes: original };

  const { mime, bytes } = await redraw(
    original,
    type,
    type === 'image/png' ? type : 'image/jpeg',
    READABLE_PX,
  );
  const stem = file.name.replace(/\.(jpe?g|png|hei[cf]|pdf)$/i, '');
  return { name: `${stem}.${mime === 'image/png' ? 'png' : 'jpg'}`, mime, bytes };
}

/** PDFs pass untouched, and pictures are drawn afresh. One bad file does not hold up the others. */
export function prepareFiles(files: LocalFile[]): Promise<Sorted<ReadyFile>> {
  return sort(files, prepareFile);
}

/** The camera's photos as JPEG pages. The limit on size applies later, to the PDF that they make. */
export function preparePages(photos: LocalFile[]): Promise<Sorted<Picture>> {
  return sort(photos, async (photo) => redraw(await photo.read(), 'image/jpeg', 'image/jpeg'));
}

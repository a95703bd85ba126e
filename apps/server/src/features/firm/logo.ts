import { randomUUID } from 'node:crypto';
import { type FirmDetails, MAX_LOGO_BYTES } from '@portal/contract';
import { FILE_HEAD_BYTES, typeOfContent } from '@portal/domain';
import { ApiError } from '../../core/errors';
import { MAX_PICTURE_WIDTH_PX } from '../../core/pictures';
import type { Tx } from '../../core/transaction';
import { changeFirmRow } from './details';

/** Sharp in print at the size that an invoice shows it. */
const FRAME_PX = { width: 720, height: 240 };
const MAX_PIXELS = 50_000_000;

async function readWithinLimit(body: AsyncIterable<Buffer>): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let sizeBytes = 0;
  for await (const chunk of body) {
    sizeBytes += chunk.length;
    if (sizeBytes > MAX_LOGO_BYTES) throw new ApiError('too_large', 'A logo can be up to 5 MB.');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** An upright PNG on white, as paper is. With no transparency, a PDF takes it in without decoding it. */
export async function prepareLogo(body: AsyncIterable<Buffer>): Promise<Buffer> {
  const bytes = await readWithinLimit(body);
  const type = typeOfContent(bytes.subarray(0, FILE_HEAD_BYTES));
  if (type !== 'image/png' && type !== 'image/jpeg') {
    throw new ApiError('unsupported_file', 'A logo must be a PNG or JPEG picture.');
  }
  const { default: sharp } = await import('sharp');
  try {
    const picture = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_PIXELS });
    if ((await picture.metadata()).width > MAX_PICTURE_WIDTH_PX) throw new RangeError('Too wide');
    return await picture
      .resize({ ...FRAME_PX, fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .png()
      .toBuffer();
  } catch {
    throw new ApiError(
      'unsupported_file',
      'This picture is damaged, or has more than 50 million pixels or 20,000 across.',
    );
  }
}

export async function saveLogo(tx: Tx, firmId: string, png: Buffer): Promise<FirmDetails> {
  const id = randomUUID();
  const sealedPng = tx.keys.seal('invoices', id, png.toString('base64'));
  await tx.db.insertInto('firmLogos').values({ id, firmId, sealedPng }).execute();
  return changeFirmRow(tx, firmId, 'firm.logo_changed', { logoId: id });
}

export async function readLogo({ db, keys }: Pick<Tx, 'db' | 'keys'>, id: string): Promise<Buffer> {
  const row = await db
    .selectFrom('firmLogos')
    .select('sealedPng')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return Buffer.from(keys.unseal(id, row.sealedPng), 'base64');
}

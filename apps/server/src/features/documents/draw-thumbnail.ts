import type { AcceptedMime } from '@portal/domain';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { SECOND_MS } from '../../core/clock';
import { MAX_PICTURE_WIDTH_PX } from '../../core/pictures';
import { workerThread } from '../../core/worker-thread';
import type { FirstPage } from './pdf-worker';

const LONG_EDGE_PX = 320;
const TIME_LIMIT_S = 20;

/** A progressive picture cannot be shrunk as it is read, so all of it would have to be in memory. */
const MAX_PROGRESSIVE_PIXELS = 50_000_000;

sharp.cache(false);

export type Drawing = { jpeg: Buffer; pageCount: number } | 'locked';

function shrink(image: Sharp): Promise<Buffer> {
  return image
    .timeout({ seconds: TIME_LIMIT_S })
    .resize(LONG_EDGE_PX, LONG_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 78 })
    .toBuffer();
}

async function drawPicture(bytes: Uint8Array): Promise<Drawing> {
  // Ordinary phones write JPEGs that a strict decoder warns about.
  const image = sharp(bytes, { autoOrient: true, failOn: 'none' });
  const { width, height, isProgressive } = await image.metadata();
  if (width > MAX_PICTURE_WIDTH_PX || (isProgressive && width * height > MAX_PROGRESSIVE_PIXELS)) {
    throw new Error('the picture is too large');
  }
  return { jpeg: await shrink(image), pageCount: 1 };
}

/** Pictures are decoded on sharp's threads, and PDFs in a worker thread that ends when idle. */
export class ThumbnailDrawer {
  readonly #pool = workerThread<{ bytes: Uint8Array; longEdgePx: number }, FirstPage | 'locked'>(
    new URL('./pdf-worker.js', import.meta.url),
  );

  /** A worker holds about 70 MB, so there is one. PDFs queue here, where their time limit has not begun. */
  readonly #inTurn = pLimit(1);

  async draw(bytes: Uint8Array, mime: AcceptedMime): Promise<Drawing> {
    if (mime !== 'application/pdf') return drawPicture(bytes);
    const page = await this.#inTurn(() =>
      this.#pool.run(
        // Drawn large and then shrunk, small print looks like print.
        { bytes, longEdgePx: 2 * LONG_EDGE_PX },
        { signal: AbortSignal.timeout(TIME_LIMIT_S * SECOND_MS) },
      ),
    );
    if (page === 'locked') return page;
    const { rgba, width, height, pageCount } = page;
    return { jpeg: await shrink(sharp(rgba, { raw: { width, height, channels: 4 } })), pageCount };
  }

  close(): Promise<void> {
    return this.#pool.destroy();
  }
}

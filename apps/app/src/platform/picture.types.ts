import { MAX_PICTURE_PX } from '@portal/domain';

export type PictureType = 'image/jpeg' | 'image/png' | 'image/heic';

export interface Size {
  width: number;
  height: number;
}

export interface Picture extends Size {
  mime: 'image/jpeg' | 'image/png';
  bytes: Uint8Array;
}

/** Small print stays sharp at this, and a full page takes about half a megabyte. */
export const JPEG_QUALITY = 0.8;

/** The same shape within the limit on its long edge, unless that takes its short edge below `leastPx`. Never enlarged. */
export function shrunk({ width, height }: Size, leastPx: number): Size {
  const fitting = MAX_PICTURE_PX / Math.max(width, height);
  const scale = Math.min(1, Math.max(fitting, leastPx / Math.min(width, height)));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

import type { Facing } from './types';

/** Each of these is a wish, which a camera meets as nearly as it can. */
export function cameraConstraints(facingMode: Facing): {
  facingMode: Facing;
  width: number;
  height: number;
  frameRate: number;
} {
  return { facingMode, width: 1280, height: 720, frameRate: 30 };
}

/** A drawn signature lives in this box, whatever size the pad had on screen. Its origin is the top left. */
export const SIGNATURE_BOX = { width: 600, height: 200, penWidth: 3 } as const;

export const MAX_SIGNATURE_STROKES = 100;
export const MAX_SIGNATURE_POINTS = 3000;
export const MIN_SIGNER_NAME_LENGTH = 2;

/** The least that the pen must travel, in the box's units. A stray tap is not a signature. */
const MIN_INK = 20;

export type SignaturePoint = [x: number, y: number];
export type SignatureStroke = SignaturePoint[];
export type Signature = { method: 'drawn'; strokes: SignatureStroke[] } | { method: 'typed' };

type Strokes = readonly (readonly SignaturePoint[])[];

function toTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** A touch on a pad of any size, as a point in the box. One that has left the pad is held at its edge. */
export function signaturePoint(x: number, y: number, pad: { width: number; height: number }): SignaturePoint {
  const within = (share: number, size: number): number => toTenth(Math.min(Math.max(share, 0), 1) * size);
  return [within(x / pad.width, SIGNATURE_BOX.width), within(y / pad.height, SIGNATURE_BOX.height)];
}

function inkOf(stroke: readonly SignaturePoint[]): number {
  return stroke.reduce((total, [x, y], at) => {
    const [fromX, fromY] = stroke[at - 1] ?? [x, y];
    return total + Math.hypot(x - fromX, y - fromY);
  }, 0);
}

/** Why these strokes will not do as a signature, or null if they will. */
export function signatureProblem(strokes: Strokes): string | null {
  const pointCount = strokes.reduce((total, stroke) => total + stroke.length, 0);
  if (strokes.length > MAX_SIGNATURE_STROKES || pointCount > MAX_SIGNATURE_POINTS) {
    return 'This signature has too much in it. Clear it and draw it again.';
  }
  const ink = strokes.reduce((total, stroke) => total + inkOf(stroke), 0);
  return ink >= MIN_INK ? null : 'Draw your signature, or choose to type it.';
}

/** Counts letters, so that spaces, dots and invisible characters cannot stand in for a name. */
export function isSignerName(name: string): boolean {
  // Half of a surrogate pair could not be stored as it was typed.
  return !/\p{Cs}/u.test(name) && (name.match(/\p{L}/gu)?.length ?? 0) >= MIN_SIGNER_NAME_LENGTH;
}

/** Curves from midpoint to midpoint, which takes the corners off a finger's samples. */
function strokePath(stroke: readonly SignaturePoint[]): string {
  const [first, last] = [stroke[0], stroke.at(-1)];
  if (!first || !last) return '';
  const curves = stroke.slice(1, -1).map(([x, y], at) => {
    const [nextX, nextY] = stroke[at + 2] as SignaturePoint;
    return `Q${x} ${y} ${toTenth((x + nextX) / 2)} ${toTenth((y + nextY) / 2)}`;
  });
  // Not every renderer draws a line of no length, and the dot of an i is one.
  const end = inkOf(stroke) > 0 ? last : [toTenth(last[0] + 0.1), last[1]];
  return `M${first.join(' ')}${curves.join('')}L${end.join(' ')}`;
}

/** An SVG path in the box, to be stroked at its pen width with round caps and joins. */
export function signaturePath(strokes: Strokes): string {
  return strokes.map(strokePath).join('');
}

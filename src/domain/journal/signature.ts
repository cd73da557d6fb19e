// A signature is SVG path data in whole units of a fixed view box, so it draws the same on every screen and page.
import { FIELD_LIMITS } from '../../types/fieldLimits';

const WIDTH = 600;
const HEIGHT = 300;
const STROKE_PATTERN = /M\d+ \d+(?:L\d+ \d+)+/g;

export const SIGNATURE_VIEW_BOX = `0 0 ${WIDTH} ${HEIGHT}`;
export const SIGNATURE_ASPECT_RATIO = WIDTH / HEIGHT;

interface PadTouch {
  x: number;
  y: number;
  padWidth: number;
  startsStroke: boolean;
}

/** Returns path extended to touch, or unchanged when that would exceed the stored length. */
export function extendSignature(path: string, { x, y, padWidth, startsStroke }: PadTouch): string {
  const scale = WIDTH / padWidth;
  const point = `${clampCoordinate(x * scale, WIDTH)} ${clampCoordinate(y * scale, HEIGHT)}`;
  if (!startsStroke && path.endsWith(`L${point}`)) {
    return path;
  }
  // A stroke starts with a line of zero length, so that a tap draws a dot.
  const extendedPath = startsStroke ? `${path}M${point}L${point}` : `${path}L${point}`;
  return extendedPath.length > FIELD_LIMITS.JournalPayload.signature ? path : extendedPath;
}

/** Keeps the well-formed strokes. The native SVG parser throws on anything else, which an altered payload can hold. */
export function sanitizeSignature(path: string): string {
  return path.match(STROKE_PATTERN)?.join('') ?? '';
}

function clampCoordinate(value: number, maximum: number): number {
  return Math.round(Math.min(maximum, Math.max(0, value)));
}

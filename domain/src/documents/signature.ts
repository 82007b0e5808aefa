import {sumBy} from '../collections';

/** A signature has its own coordinate space, so it scales to any screen or page. */
export const SIGNATURE_WIDTH = 1000;
export const SIGNATURE_HEIGHT = 450;
export const SIGNATURE_STROKE_WIDTH = 6;
export const MAX_SIGNATURE_POINT_COUNT = 4000;
const MIN_POINT_DISTANCE = 4;
const MIN_SIGNATURE_LENGTH = 60;

export type SignaturePoint = [x: number, y: number];
export type SignatureStroke = SignaturePoint[];
export type Signature = SignatureStroke[];

function calculateDistance(from: SignaturePoint, to: SignaturePoint): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

function calculateStrokeLength(stroke: SignatureStroke): number {
  return stroke.reduce(
    (length, point, index) =>
      length + calculateDistance(stroke[index - 1] ?? point, point),
    0,
  );
}

export function countSignaturePoints(signature: Signature): number {
  return sumBy(signature, stroke => stroke.length);
}

/** An accidental tap is not a signature. */
export function hasMinSignatureLength(signature: Signature): boolean {
  return sumBy(signature, calculateStrokeLength) >= MIN_SIGNATURE_LENGTH;
}

/** Converts a position on a pad of `padWidth` to the nearest point within the signature's bounds. */
export function convertToSignaturePoint(
  position: {x: number; y: number},
  padWidth: number,
): SignaturePoint {
  const scaleCoordinate = (coordinate: number, max: number): number =>
    Math.min(
      max,
      Math.max(0, Math.round((coordinate * SIGNATURE_WIDTH) / padWidth)),
    );
  return [
    scaleCoordinate(position.x, SIGNATURE_WIDTH),
    scaleCoordinate(position.y, SIGNATURE_HEIGHT),
  ];
}

/** Skips `point` when it is next to the previous one, or would exceed `MAX_SIGNATURE_POINT_COUNT`. */
export function extendStroke(
  stroke: SignatureStroke,
  point: SignaturePoint,
  completedStrokes: Signature,
): SignatureStroke {
  const previousPoint = stroke.at(-1);
  const isRedundant =
    previousPoint !== undefined &&
    calculateDistance(previousPoint, point) < MIN_POINT_DISTANCE;
  const isAtLimit =
    countSignaturePoints(completedStrokes) + stroke.length >=
    MAX_SIGNATURE_POINT_COUNT;
  return isRedundant || isAtLimit ? stroke : [...stroke, point];
}

/** Returns SVG path data. Each point controls a curve that ends halfway to the next point. */
export function buildSignaturePath(signature: Signature): string {
  const commands = signature.flatMap(stroke =>
    stroke.map(([x, y], index) => {
      const [nextX, nextY] = stroke[index + 1] ?? [x, y];
      const curve = `Q${x} ${y} ${(x + nextX) / 2} ${(y + nextY) / 2}`;
      return index === 0 ? `M${x} ${y}${curve}` : curve;
    }),
  );
  return commands.join('');
}

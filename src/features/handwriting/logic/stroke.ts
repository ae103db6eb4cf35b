/** Side of the square canvas, in the units of every handwriting coordinate and distance. */
export const CANVAS_SIZE = 1000;

export interface Vector {
  readonly x: number;
  readonly y: number;
}

/** The positions of a finger from touch to lift. The origin is the canvas's top left corner. */
export type Stroke = readonly Vector[];

export function calculateDistance(start: Vector, end: Vector): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Returns the direction from `start` to `end` in radians. */
export function calculateAngle(start: Vector, end: Vector): number {
  return Math.atan2(end.y - start.y, end.x - start.x);
}

export function calculateMeanVector(vectors: readonly Vector[]): Vector {
  let sumX = 0;
  let sumY = 0;
  for (const {x, y} of vectors) {
    sumX += x;
    sumY += y;
  }
  return {x: sumX / vectors.length, y: sumY / vectors.length};
}

/** Returns points at intervals of `spacing` along `stroke`. The last interval can be half as long. */
export function resampleStroke(stroke: Stroke, spacing: number): Stroke {
  const points = stroke.slice(0, 1);
  let offset = spacing;
  stroke.forEach((end, index) => {
    const start = stroke[index - 1] ?? end;
    const segmentLength = calculateDistance(start, end);
    for (; offset <= segmentLength; offset += spacing) {
      const fraction = offset / segmentLength;
      points.push({
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
      });
    }
    offset -= segmentLength;
  });
  const remainingLength = spacing - offset;
  return remainingLength < spacing / 2
    ? points
    : [...points, ...stroke.slice(-1)];
}

/** Applies a moving average. The window narrows towards the end points, so they do not move. */
export function smoothStroke(stroke: Stroke, windowRadius: number): Stroke {
  return stroke.map((_, index) => {
    const radius = Math.min(windowRadius, index, stroke.length - 1 - index);
    return calculateMeanVector(
      stroke.slice(index - radius, index + radius + 1),
    );
  });
}

/** Returns SVG path data: quadratic curves that join at the midpoints of the segments of `stroke`. */
export function formatStrokePath(stroke: Stroke): string {
  return stroke
    .map((point, index) => {
      const end = calculateMeanVector(stroke.slice(index, index + 2));
      const curve = `Q${point.x} ${point.y} ${end.x} ${end.y}`;
      return index === 0 ? `M${point.x} ${point.y}${curve}` : curve;
    })
    .join('');
}

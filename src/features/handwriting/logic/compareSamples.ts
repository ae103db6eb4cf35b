import {fitAffineTransform} from './fitAffineTransform';
import {
  calculateAngle,
  calculateDistance,
  calculateMeanVector,
  resampleStroke,
  smoothStroke,
  type Stroke,
  type Vector,
} from './stroke';

const SAMPLE_SPACING = 20;
/** A shorter stroke is an accidental tap. */
const MIN_STROKE_SAMPLE_COUNT = 3;
const SMOOTHING_WINDOW_RADIUS = 2;
const SMOOTHING_PASS_COUNT = 2;
/** Alignment needs only a mean offset, which every third sample gives as well as all. */
const ALIGNMENT_SAMPLE_STRIDE = 3;
const ALIGNMENT_ITERATION_COUNT = 3;
const MAX_ALIGNMENT_STEP = 25;
const AFFINE_ITERATION_COUNT = 5;
/** Few enough that one missing tail or loop determines `peakDistance`. */
const PEAK_SAMPLE_COUNT = 3;
/** A perpendicular line counts as this fraction further away, so it cannot cover a missing part. */
const CROSSING_PENALTY = 0.5;

export interface Sample extends Vector {
  /** Direction of the stroke at this point, in radians. */
  readonly angle: number;
}

interface Comparison {
  /** Distance of the most remote missing or surplus part from the other shape. */
  peakDistance: number;
  /** 1 when the trace is parallel to the template everywhere, 0.5 for random directions. */
  parallelism: number;
}

interface SamplePair {
  source: Sample;
  nearest: Sample;
}

/** Returns evenly spaced samples without tremor. A tap gives none. */
export function sampleStroke(stroke: Stroke): Sample[] {
  let points = resampleStroke(stroke, SAMPLE_SPACING);
  // Tremor lengthens a stroke, so each pass resamples the shorter result of the previous one.
  for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass++) {
    const smoothedPoints = smoothStroke(points, SMOOTHING_WINDOW_RADIUS);
    points = resampleStroke(smoothedPoints, SAMPLE_SPACING);
  }
  if (points.length < MIN_STROKE_SAMPLE_COUNT) {
    return [];
  }
  return points.map((point, index) => ({
    x: point.x,
    y: point.y,
    angle: calculateAngle(
      points[index - 1] ?? point,
      points[index + 1] ?? point,
    ),
  }));
}

/** Aligns `trace` with `template` and measures their difference. Neither may be empty. */
export function compareSamples(
  trace: Sample[],
  template: Sample[],
): Comparison {
  let alignedTrace = trace;
  for (let iteration = 0; iteration < ALIGNMENT_ITERATION_COUNT; iteration++) {
    alignedTrace = translateTowardsTemplate(alignedTrace, template);
  }
  const tracePairs = pairWithNearest(alignedTrace, template);
  const surplusDistances = tracePairs.map(calculatePairDistance);
  const missingDistances = pairWithNearest(template, alignedTrace).map(
    calculatePairDistance,
  );
  return {
    peakDistance: Math.max(
      calculatePeak(surplusDistances),
      calculatePeak(missingDistances),
    ),
    parallelism: calculateMean(tracePairs.map(calculateParallelism)),
  };
}

/** Returns the mean squared distance that remains once position, size and slant are corrected. */
export function calculateShapeError(
  trace: Sample[],
  template: Sample[],
): number {
  let fittedTrace = trace;
  let pairs = pairBothWays(fittedTrace, template);
  for (let iteration = 0; iteration < AFFINE_ITERATION_COUNT; iteration++) {
    const transformPoint = fitAffineTransform(
      pairs.map(({source, nearest}) => [source, nearest]),
    );
    fittedTrace = fittedTrace.map(sample => {
      const {x, y} = transformPoint(sample);
      return {x, y, angle: sample.angle};
    });
    pairs = pairBothWays(fittedTrace, template);
  }
  return calculateMean(pairs.map(pair => calculatePairDistance(pair) ** 2));
}

/** Pairs every sample of both shapes with the nearest of the other. `source` is always of `trace`. */
function pairBothWays(trace: Sample[], template: Sample[]): SamplePair[] {
  return [
    ...pairWithNearest(trace, template),
    ...pairWithNearest(template, trace).map(({source, nearest}) => ({
      source: nearest,
      nearest: source,
    })),
  ];
}

/** One step of iterative closest point alignment, restricted to a bounded translation. */
function translateTowardsTemplate(
  trace: Sample[],
  template: Sample[],
): Sample[] {
  const subset = trace.filter(
    (_, index) => index % ALIGNMENT_SAMPLE_STRIDE === 0,
  );
  const offset = calculateMeanVector(
    pairWithNearest(subset, template).map(({source, nearest}) => ({
      x: nearest.x - source.x,
      y: nearest.y - source.y,
    })),
  );
  const scale = Math.min(
    1,
    MAX_ALIGNMENT_STEP / Math.hypot(offset.x, offset.y),
  );
  return trace.map(({x, y, angle}) => ({
    x: x + offset.x * scale,
    y: y + offset.y * scale,
    angle,
  }));
}

function pairWithNearest(sources: Sample[], targets: Sample[]): SamplePair[] {
  return sources.map(source => {
    const {x, y} = source;
    let nearest = source;
    let minSquaredDistance = Infinity;
    // Hermes has no JIT to inline calls, so this innermost loop makes none.
    for (const target of targets) {
      const deltaX = target.x - x;
      const deltaY = target.y - y;
      const squaredDistance = deltaX * deltaX + deltaY * deltaY;
      if (squaredDistance < minSquaredDistance) {
        minSquaredDistance = squaredDistance;
        nearest = target;
      }
    }
    return {source, nearest};
  });
}

function calculateParallelism({source, nearest}: SamplePair): number {
  return Math.cos(source.angle - nearest.angle) ** 2;
}

function calculatePairDistance(pair: SamplePair): number {
  const weight = 1 + CROSSING_PENALTY * (1 - calculateParallelism(pair));
  return calculateDistance(pair.source, pair.nearest) * weight;
}

function calculatePeak(distances: number[]): number {
  const descendingDistances = [...distances].sort(
    (left, right) => right - left,
  );
  return calculateMean(descendingDistances.slice(0, PEAK_SAMPLE_COUNT));
}

function calculateMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

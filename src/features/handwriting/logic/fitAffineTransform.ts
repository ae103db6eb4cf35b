import {calculateMeanVector, type Vector} from './stroke';

/**
 * Returns the affine transform that maps each source closest to its target, by least squares.
 * The sources must not be collinear.
 */
export function fitAffineTransform(
  pairs: readonly (readonly [source: Vector, target: Vector])[],
): (point: Vector) => Vector {
  const center = calculateMeanVector(pairs.map(([source]) => source));
  /** The covariance of a value with the sources' x and with their y. */
  const calculateCovariance = (
    getValue: (source: Vector, target: Vector) => number,
  ): Vector =>
    calculateMeanVector(
      pairs.map(([source, target]) => ({
        x: (source.x - center.x) * getValue(source, target),
        y: (source.y - center.y) * getValue(source, target),
      })),
    );
  const {x: varianceX, y: covarianceXY} = calculateCovariance(({x}) => x);
  const {y: varianceY} = calculateCovariance(({y}) => y);
  const determinant = varianceX * varianceY - covarianceXY ** 2;
  const targetCenter = calculateMeanVector(pairs.map(([, target]) => target));

  const fitAxis = (axis: keyof Vector): ((point: Vector) => number) => {
    const {x, y} = calculateCovariance((_, target) => target[axis]);
    const slopeX = (x * varianceY - y * covarianceXY) / determinant;
    const slopeY = (y * varianceX - x * covarianceXY) / determinant;
    return point =>
      targetCenter[axis] +
      slopeX * (point.x - center.x) +
      slopeY * (point.y - center.y);
  };
  const transformX = fitAxis('x');
  const transformY = fitAxis('y');
  return point => ({x: transformX(point), y: transformY(point)});
}

import {clamp} from 'react-native-reanimated';

import {
  calculateFitScale,
  type Point,
  type Region,
  type Size,
} from './blockLayout';

export const MAX_ZOOM_SCALE = 6;
const MAX_INITIAL_SCALE = 1.6;
/** The share of the viewport that a fitted region fills. */
const REGION_FILL_RATIO = 0.86;

/** A scale about the centre of the viewport, followed by a translation in dp. */
export type ZoomTransform = {scale: number; x: number; y: number};

/** Multiplies the scale while `focus`, measured from the centre of the viewport, stays in position. */
export function scaleAboutPoint(
  transform: ZoomTransform,
  factor: number,
  focus: Point,
): ZoomTransform {
  'worklet';
  const scale = clamp(transform.scale * factor, 1, MAX_ZOOM_SCALE);
  const ratio = scale / transform.scale;
  return {
    scale,
    x: focus.x - (focus.x - transform.x) * ratio,
    y: focus.y - (focus.y - transform.y) * ratio,
  };
}

function centerOnPoint(
  scale: number,
  point: Point,
  content: Size,
): ZoomTransform {
  return {
    scale,
    x: (content.width / 2 - point.x) * scale,
    y: (content.height / 2 - point.y) * scale,
  };
}

/** Limits the translation so that no edge of `content` is dragged into `viewport`. */
export function constrainTransform(
  {scale, x, y}: ZoomTransform,
  viewport: Size,
  content: Size,
): ZoomTransform {
  'worklet';
  const maxX = Math.max(0, (content.width * scale - viewport.width) / 2);
  const maxY = Math.max(0, (content.height * scale - viewport.height) / 2);
  return {scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY)};
}

export function fitRegion(
  region: Region,
  viewport: Size,
  content: Size,
): ZoomTransform {
  const scale = clamp(
    calculateFitScale(region, viewport) * REGION_FILL_RATIO,
    1,
    MAX_INITIAL_SCALE,
  );
  return constrainTransform(
    centerOnPoint(scale, region.center, content),
    viewport,
    content,
  );
}

/** Centres `point` of the content, unless it is already well inside the viewport. */
export function panToPoint(
  transform: ZoomTransform,
  point: Point,
  viewport: Size,
  content: Size,
): ZoomTransform {
  const centered = centerOnPoint(transform.scale, point, content);
  const isVisible =
    Math.abs(centered.x - transform.x) <
      (viewport.width * REGION_FILL_RATIO) / 2 &&
    Math.abs(centered.y - transform.y) <
      (viewport.height * REGION_FILL_RATIO) / 2;
  return isVisible ? transform : centered;
}

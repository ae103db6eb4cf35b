import {clamp} from 'react-native-reanimated';

import type {Point, Size} from './blockLayout';

export const MAX_ZOOM_SCALE = 6;

/** A scale about the centre of the viewport, followed by a translation in dp. */
export type ZoomTransform = {scale: number; x: number; y: number};

export const IDENTITY_TRANSFORM: ZoomTransform = {scale: 1, x: 0, y: 0};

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

export function centerOnPoint(
  {scale}: ZoomTransform,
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

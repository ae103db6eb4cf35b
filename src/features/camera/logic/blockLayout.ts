import {clamp} from 'react-native-reanimated';

import type {TextBlock} from '@core/api';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Region extends Size {
  center: Point;
}

/** A rectangle that is rotated about its centre, clockwise in radians. Text runs along its width. */
export interface BlockFrame extends Region {
  angle: number;
}

/** A block that is this many times taller than wide is a vertical line of text. */
const VERTICAL_ASPECT_RATIO = 2.5;
/** The distance of a badge's centre from the frame, in badge diameters. */
const BADGE_OFFSET_RATIO = 0.65;

function measureDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function scaleSize({width, height}: Size, scale: number): Size {
  return {width: width * scale, height: height * scale};
}

/** Returns the largest scale at which `content` fits inside `container`. */
export function calculateFitScale(content: Size, container: Size): number {
  return Math.min(
    container.width / content.width,
    container.height / content.height,
  );
}

/** Returns the frame of `block` on a photo that is drawn at `scale`. */
export function calculateBlockFrame(
  {corners}: Pick<TextBlock, 'corners'>,
  scale: number,
): BlockFrame {
  const [topLeft, topRight, bottomRight] = corners.map(({x, y}) => ({
    x: x * scale,
    y: y * scale,
  })) as [Point, Point, Point];
  const center = {
    x: (topLeft.x + bottomRight.x) / 2,
    y: (topLeft.y + bottomRight.y) / 2,
  };
  const width = measureDistance(topLeft, topRight);
  const height = measureDistance(topRight, bottomRight);
  const angle = Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x);
  return height > width * VERTICAL_ASPECT_RATIO
    ? {center, width: height, height: width, angle: angle + Math.PI / 2}
    : {center, width, height, angle};
}

/** Returns the region that encloses all `blocks` on a photo that is drawn at `scale`. */
export function calculateTextRegion(
  blocks: Pick<TextBlock, 'box'>[],
  scale: number,
): Region {
  const left = Math.min(...blocks.map(({box}) => box.x)) * scale;
  const top = Math.min(...blocks.map(({box}) => box.y)) * scale;
  const right = Math.max(...blocks.map(({box}) => box.x + box.w)) * scale;
  const bottom = Math.max(...blocks.map(({box}) => box.y + box.h)) * scale;
  return {
    center: {x: (left + right) / 2, y: (top + bottom) / 2},
    width: right - left,
    height: bottom - top,
  };
}

export function calculateMedianHeight(frames: Size[]): number {
  const heights = frames
    .map(frame => frame.height)
    .sort((first, second) => first - second);
  return heights[Math.floor(heights.length / 2)] ?? 0;
}

/** Positions a badge before the start of the text, without leaving `canvas`. */
export function calculateBadgeCenter(
  {center, width, angle}: BlockFrame,
  diameter: number,
  canvas: Size,
): Point {
  const distance = width / 2 + diameter * BADGE_OFFSET_RATIO;
  const radius = diameter / 2;
  return {
    x: clamp(
      center.x - distance * Math.cos(angle),
      radius,
      canvas.width - radius,
    ),
    y: clamp(
      center.y - distance * Math.sin(angle),
      radius,
      canvas.height - radius,
    ),
  };
}

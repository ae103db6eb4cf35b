import {
  Circle,
  Group,
  Path,
  type Transforms3d,
} from '@shopify/react-native-skia';
import {type ReactElement, useMemo} from 'react';
import {type SharedValue, useDerivedValue} from 'react-native-reanimated';

import type {Theme} from '@ui/theme';

import {calculateAngle, resampleStroke, type Stroke} from '../logic/stroke';

const INNER_RADIUS = 40;
const OUTER_RADIUS = 46;
const ARROW_PATH = 'M-18 0H18M3 -16L19 0L3 16';
const KEYFRAME_SPACING = 4;
/** The arrow's direction is measured across this many keyframes on each side. */
const TANGENT_WINDOW_RADIUS = 4;

interface StartMarkProps {
  centerLine: Stroke;
  progress: SharedValue<number>;
  colors: Theme['colors'];
}

/** An arrow at the start of `centerLine`, which follows the line as `progress` goes from 0 to 1. */
export function StartMark({
  centerLine,
  progress,
  colors,
}: StartMarkProps): ReactElement {
  const keyframes = useMemo(() => createKeyframes(centerLine), [centerLine]);
  const transform = useDerivedValue(
    () => keyframes[Math.round(progress.get() * (keyframes.length - 1))] ?? [],
  );
  return (
    <Group transform={transform}>
      <Circle color={colors.accentShadow} cx={0} cy={0} r={OUTER_RADIUS} />
      <Circle color={colors.accent} cx={0} cy={0} r={INNER_RADIUS} />
      <Path
        color={colors.onAccent}
        path={ARROW_PATH}
        strokeCap="round"
        strokeJoin="round"
        strokeWidth={9}
        style="stroke"
      />
    </Group>
  );
}

function createKeyframes(centerLine: Stroke): Transforms3d[] {
  const points = resampleStroke(centerLine, KEYFRAME_SPACING);
  return points.map((point, index) => {
    const previous = points[index - TANGENT_WINDOW_RADIUS] ?? point;
    const next = points[index + TANGENT_WINDOW_RADIUS] ?? point;
    return [
      {translateX: point.x},
      {translateY: point.y},
      {rotate: calculateAngle(previous, next)},
    ];
  });
}

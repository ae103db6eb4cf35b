import {Path} from '@shopify/react-native-skia';
import {type ReactElement, useMemo} from 'react';
import type {SharedValue} from 'react-native-reanimated';

import {formatStrokePath, type Stroke} from '../logic/stroke';

const INK_WIDTH = 58;

interface InkPathProps {
  stroke: Stroke;
  color: string;
  /** The fraction of `stroke` to draw. */
  progress?: SharedValue<number>;
}

export function InkPath({stroke, color, progress}: InkPathProps): ReactElement {
  const path = useMemo(() => formatStrokePath(stroke), [stroke]);
  return (
    <Path
      color={color}
      end={progress ?? 1}
      path={path}
      strokeCap="round"
      strokeJoin="round"
      strokeWidth={INK_WIDTH}
      style="stroke"
    />
  );
}

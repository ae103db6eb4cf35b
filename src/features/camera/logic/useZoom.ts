import type {ViewStyle} from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {durationMs} from '@ui/theme';

import type {Point, Region, Size} from './blockLayout';
import {
  constrainTransform,
  fitRegion,
  panToPoint,
  scaleAboutPoint,
  type ZoomTransform,
} from './zoomTransform';

export interface Zoom {
  gesture: ReturnType<typeof useSimultaneousGestures>;
  contentStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  multiplyScale(factor: number): void;
  /** Pans to `point` of the content at the current scale. */
  revealPoint(point: Point): void;
}

/** Pinch and pan for `content`, which is centred in `viewport` and fits it at a scale of 1. */
export function useZoom(
  viewport: Size,
  content: Size,
  initialRegion: Region,
): Zoom {
  const transform = useSharedValue(fitRegion(initialRegion, viewport, content));

  const pinch = usePinchGesture({
    onUpdate: ({scaleChange, focalX, focalY}) => {
      'worklet';
      const focus = {
        x: focalX - viewport.width / 2,
        y: focalY - viewport.height / 2,
      };
      const target = scaleAboutPoint(transform.get(), scaleChange, focus);
      transform.set(constrainTransform(target, viewport, content));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({changeX, changeY}) => {
      'worklet';
      const {scale, x, y} = transform.get();
      const target = {scale, x: x + changeX, y: y + changeY};
      transform.set(constrainTransform(target, viewport, content));
    },
  });
  const contentStyle = useAnimatedStyle<ViewStyle>(() => {
    const {scale, x, y} = transform.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  const animateTransform = (target: ZoomTransform): void =>
    transform.set(
      withTiming(constrainTransform(target, viewport, content), {
        duration: durationMs.transition,
      }),
    );

  return {
    gesture: useSimultaneousGestures(pinch, pan),
    contentStyle,
    multiplyScale: factor =>
      animateTransform(scaleAboutPoint(transform.get(), factor, {x: 0, y: 0})),
    revealPoint: point =>
      animateTransform(panToPoint(transform.get(), point, viewport, content)),
  };
}

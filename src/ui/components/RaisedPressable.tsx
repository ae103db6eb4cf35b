import type {ReactElement, ReactNode} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {
  BORDER_WIDTH,
  type ColorName,
  depth,
  durationMs,
  radius,
  useTheme,
} from '@ui/theme';

export interface SurfaceColors {
  face: ColorName;
  shadow: ColorName;
  /** Defaults to the face colour. */
  border?: ColorName;
}

export const CARD_COLORS: SurfaceColors = {
  face: 'surface',
  shadow: 'border',
  border: 'border',
};

export interface RaisedPressableProps extends Omit<
  PressableProps,
  'children' | 'style'
> {
  children: ReactNode;
  surfaceColors?: SurfaceColors;
  shadowDepth?: number;
  borderRadius?: number;
  /** Positions the control in its parent. */
  style?: StyleProp<ViewStyle>;
  /** Lays out the children. */
  contentStyle?: StyleProp<ViewStyle>;
}

/** A surface on a solid shadow that sinks while pressed: the base of buttons and tappable cards. */
export function RaisedPressable({
  children,
  surfaceColors = CARD_COLORS,
  shadowDepth = depth.card,
  borderRadius = radius.card,
  style,
  contentStyle,
  onPressIn,
  onPressOut,
  ...pressableProps
}: RaisedPressableProps): ReactElement {
  const {colors} = useTheme();
  const {face, shadow, border = face} = surfaceColors;
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));
  const animateOffset = (value: number): void =>
    offset.set(withTiming(value, {duration: durationMs.press}));

  return (
    <Pressable
      accessibilityRole="button"
      onPressIn={event => {
        animateOffset(shadowDepth);
        onPressIn?.(event);
      }}
      onPressOut={event => {
        animateOffset(0);
        onPressOut?.(event);
      }}
      style={[{paddingBottom: shadowDepth}, style]}
      {...pressableProps}
    >
      <View
        style={[
          StyleSheet.absoluteFill,
          {backgroundColor: colors[shadow], borderRadius, top: shadowDepth},
        ]}
      />
      <Animated.View
        style={[
          styles.face,
          {
            backgroundColor: colors[face],
            borderColor: colors[border],
            borderRadius,
          },
          contentStyle,
          offsetStyle,
        ]}
      >
        {children}
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  face: {borderWidth: BORDER_WIDTH, flexGrow: 1},
});

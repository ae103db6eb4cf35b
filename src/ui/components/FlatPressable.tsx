import type {ReactElement} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import {PRESSED_OPACITY} from '@ui/theme';

export interface FlatPressableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A control without a shadow that dims while pressed: the base of rows and chips. */
export function FlatPressable({
  style,
  ...props
}: FlatPressableProps): ReactElement {
  return (
    <Pressable
      accessibilityRole="button"
      style={({pressed}) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: PRESSED_OPACITY},
});

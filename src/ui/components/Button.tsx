import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {
  type ColorName,
  depth,
  DISABLED_OPACITY,
  radius,
  spacing,
  TOUCH_TARGET,
  useTheme,
} from '@ui/theme';

import {Icon, type IconName} from './Icon';
import {
  RaisedPressable,
  type RaisedPressableProps,
  type SurfaceColors,
} from './RaisedPressable';
import {Text} from './Text';

const VARIANTS = {
  primary: {face: 'primary', shadow: 'primaryShadow', content: 'onPrimary'},
  accent: {face: 'accent', shadow: 'accentShadow', content: 'onAccent'},
  secondary: {face: 'surfaceMuted', shadow: 'border', content: 'primary'},
  danger: {
    face: 'dangerSoft',
    shadow: 'danger',
    border: 'danger',
    content: 'danger',
  },
} satisfies Record<string, SurfaceColors & {content: ColorName}>;

export interface ButtonProps extends Omit<RaisedPressableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  isCompact?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  style,
  ...pressableProps
}: ButtonProps): ReactElement {
  const {colors} = useTheme();
  const {content} = VARIANTS[variant];
  return (
    <RaisedPressable
      accessibilityLabel={label}
      aria-busy={isLoading}
      borderRadius={radius.card + spacing.xs}
      contentStyle={[styles.content, isCompact && styles.compactContent]}
      needsOffscreenAlphaCompositing={Boolean(pressableProps.disabled)}
      shadowDepth={depth.button}
      style={[styles.button, pressableProps.disabled && styles.disabled, style]}
      surfaceColors={VARIANTS[variant]}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator color={colors[content]} size={22} />}
      {!isLoading && icon && <Icon name={icon} size={22} color={content} />}
      <Text
        variant={isCompact ? 'body' : 'subheading'}
        isBold
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  button: {maxWidth: '100%'},
  content: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  compactContent: {
    minHeight: TOUCH_TARGET - depth.button,
    paddingHorizontal: 14,
  },
  disabled: {opacity: DISABLED_OPACITY},
  label: {flexShrink: 1},
});

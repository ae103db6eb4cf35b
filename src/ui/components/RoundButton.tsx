import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';

import {
  BORDER_WIDTH,
  type ColorName,
  createStyleHook,
  depth,
  DISABLED_OPACITY,
  radius,
  TOUCH_TARGET,
  useTheme,
} from '@ui/theme';

import {FlatPressable, type FlatPressableProps} from './FlatPressable';
import {Icon, type IconName} from './Icon';

export type RoundButtonVariant =
  'plain' | 'soft' | 'raised' | 'accent' | 'primary' | 'hero';

const VARIANTS: Record<
  RoundButtonVariant,
  {face?: ColorName; content: ColorName}
> = {
  plain: {content: 'textMuted'},
  soft: {face: 'primarySoft', content: 'primary'},
  raised: {face: 'surface', content: 'primary'},
  accent: {face: 'accent', content: 'onAccent'},
  primary: {face: 'primary', content: 'onPrimary'},
  hero: {face: 'heroOverlay', content: 'onHero'},
};

interface RoundButtonProps extends Omit<FlatPressableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  variant?: RoundButtonVariant;
  iconColor?: ColorName;
  isLoading?: boolean;
}

export function RoundButton({
  icon,
  label,
  variant = 'plain',
  iconColor = VARIANTS[variant].content,
  isLoading = false,
  style,
  ...pressableProps
}: RoundButtonProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const {face} = VARIANTS[variant];
  return (
    <FlatPressable
      accessibilityLabel={label}
      aria-busy={isLoading}
      style={[
        styles.button,
        face && {backgroundColor: colors[face]},
        variant === 'raised' && styles.raised,
        pressableProps.disabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[iconColor]} />
      ) : (
        <Icon name={icon} color={iconColor} />
      )}
    </FlatPressable>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  button: {
    alignItems: 'center',
    borderRadius: radius.pill,
    height: TOUCH_TARGET,
    justifyContent: 'center',
    width: TOUCH_TARGET,
  },
  raised: {
    borderColor: colors.border,
    borderWidth: BORDER_WIDTH,
    boxShadow: `0 ${depth.card}px 0 ${colors.border}`,
  },
  disabled: {opacity: DISABLED_OPACITY},
}));

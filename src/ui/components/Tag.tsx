import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {type ColorName, radius, spacing, useTheme} from '@ui/theme';

import {Icon, type IconName} from './Icon';
import {Text} from './Text';

export const TONE_COLORS = {
  neutral: {background: 'surfaceMuted', content: 'textMuted'},
  primary: {background: 'primarySoft', content: 'primary'},
  accent: {background: 'accentSoft', content: 'text'},
  success: {background: 'successSoft', content: 'success'},
  danger: {background: 'dangerSoft', content: 'danger'},
  hero: {background: 'heroOverlay', content: 'onHero'},
} satisfies Record<string, {background: ColorName; content: ColorName}>;

export type ColorTone = keyof typeof TONE_COLORS;

interface TagProps {
  label: string;
  icon?: IconName;
  tone?: ColorTone;
  style?: StyleProp<ViewStyle>;
}

/** A short label that is not interactive. */
export function Tag({
  label,
  icon,
  tone = 'primary',
  style,
}: TagProps): ReactElement {
  const {colors} = useTheme();
  const {background, content} = TONE_COLORS[tone];
  return (
    <View style={[styles.tag, {backgroundColor: colors[background]}, style]}>
      {icon && <Icon name={icon} size={16} color={content} />}
      <Text variant="label" size={13} color={content} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    borderRadius: radius.tile,
    flexDirection: 'row',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: 26,
    paddingHorizontal: 10,
    paddingVertical: 2,
  },
  label: {flexShrink: 1},
});

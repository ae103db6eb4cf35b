import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import Animated, {ZoomIn} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';

import {STAR_THRESHOLDS} from '@features/progress';
import {durationMs, useTheme} from '@ui/theme';

const STAR_PATH =
  'M12 2.6L15 8.6L21.6 9.6L16.8 14.3L17.9 20.9L12 17.8L6.1 20.9L7.2 14.3L2.4 9.6L9 8.6Z';

interface StarProps {
  isEarned: boolean;
  size: number;
}

export function Star({isEarned, size}: StarProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={STAR_PATH}
        fill={isEarned ? colors.accent : colors.surfaceMuted}
        stroke={isEarned ? colors.accentShadow : colors.border}
        strokeLinejoin="round"
        strokeWidth={1.6}
      />
    </Svg>
  );
}

interface StarRowProps {
  /** The number of earned stars. */
  count: number;
  size: number;
  /** Makes the stars appear one after another. */
  isAnimated?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function StarRow({
  count,
  size,
  isAnimated = false,
  style,
}: StarRowProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      accessible
      accessibilityLabel={t('courses.stars', {
        earned: count,
        total: STAR_THRESHOLDS.length,
      })}
      accessibilityRole="image"
      style={[styles.row, style]}
    >
      {STAR_THRESHOLDS.map((threshold, index) => (
        <Animated.View
          key={threshold}
          entering={
            isAnimated
              ? ZoomIn.duration(durationMs.transition).delay(
                  (index + 1) * durationMs.transition,
                )
              : undefined
          }
        >
          <Star isEarned={index < count} size={size} />
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({row: {flexDirection: 'row'}});

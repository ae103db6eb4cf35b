import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {ZoomIn} from 'react-native-reanimated';

import {Star} from '@features/courses';
import {STAR_THRESHOLDS} from '@features/progress';
import {Tag} from '@ui/components';
import {durationMs, spacing} from '@ui/theme';

const STAR_SIZE = 56;

interface StarRatingProps {
  starCount: number;
  /** Set when the stars are those of an earlier, better attempt. */
  isEarlierBest: boolean;
}

/** A level's stars, which appear one after another. */
export function StarRating({
  starCount,
  isEarlierBest,
}: StarRatingProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.rating}>
      <View
        accessible
        accessibilityLabel={t('courses.stars', {
          earned: starCount,
          total: STAR_THRESHOLDS.length,
        })}
        accessibilityRole="image"
        style={styles.stars}
      >
        {STAR_THRESHOLDS.map((threshold, index) => (
          <Animated.View
            key={threshold}
            entering={ZoomIn.duration(durationMs.transition).delay(
              (index + 1) * durationMs.transition,
            )}
          >
            <Star isEarned={index < starCount} size={STAR_SIZE} />
          </Animated.View>
        ))}
      </View>
      {isEarlierBest && (
        <Tag
          icon="trophy"
          label={t('levels.bestResult')}
          tone="accent"
          style={styles.label}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rating: {alignItems: 'center', gap: spacing.xs},
  stars: {flexDirection: 'row', gap: spacing.md},
  label: {alignSelf: 'center'},
});

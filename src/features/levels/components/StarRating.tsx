import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {StarRow} from '@features/courses';
import {Tag} from '@ui/components';
import {spacing} from '@ui/theme';

const STAR_SIZE = 56;

interface StarRatingProps {
  starCount: number;
  /** Set when the stars are those of an earlier, better attempt. */
  isEarlierBest: boolean;
}

/** A level's stars on its result screen. */
export function StarRating({
  starCount,
  isEarlierBest,
}: StarRatingProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.rating}>
      <StarRow
        count={starCount}
        size={STAR_SIZE}
        isAnimated
        style={styles.stars}
      />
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
  stars: {gap: spacing.md},
  label: {alignSelf: 'center'},
});

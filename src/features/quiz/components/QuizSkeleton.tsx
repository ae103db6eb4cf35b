import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Skeleton} from '@ui/components';
import {radius, spacing} from '@ui/theme';

export function QuizSkeleton(): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      accessible
      accessibilityLabel={t('common.loading')}
      aria-busy
      style={styles.blocks}
      testID="quiz-loading"
    >
      <Skeleton height={34} width="50%" />
      <Skeleton height={320} borderRadius={radius.card} />
      <Skeleton height={110} borderRadius={radius.card} />
    </View>
  );
}

const styles = StyleSheet.create({blocks: {gap: spacing.lg}});

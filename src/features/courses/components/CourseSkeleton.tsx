import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Skeleton} from '@ui/components';
import {radius, spacing} from '@ui/theme';

const BLOCK_HEIGHTS = [84, 80, 150, 240];

export function CourseSkeleton(): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      accessible
      accessibilityLabel={t('common.loading')}
      style={styles.blocks}
    >
      {BLOCK_HEIGHTS.map(height => (
        <Skeleton key={height} height={height} borderRadius={radius.card} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({blocks: {gap: spacing.md}});

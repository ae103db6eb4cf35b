import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing, useIsSingleColumn} from '@ui/theme';

import {Card} from './Card';
import {Text} from './Text';

interface MetricTilesProps {
  metrics: {label: string; value: string}[];
}

/** A row of figures, such as accuracy and time. */
export function MetricTiles({metrics}: MetricTilesProps): ReactElement {
  const isSingleColumn = useIsSingleColumn();
  return (
    <View style={[styles.tiles, !isSingleColumn && styles.row]}>
      {metrics.map(({label, value}) => (
        <Card
          key={label}
          accessible
          style={isSingleColumn ? styles.wideTile : styles.narrowTile}
        >
          <Text variant="heading" size={24} color="primary" align="center">
            {value}
          </Text>
          <Text
            variant="caption"
            color="textMuted"
            align={isSingleColumn ? 'left' : 'center'}
            style={styles.label}
          >
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {gap: 10},
  row: {flexDirection: 'row'},
  narrowTile: {flex: 1, paddingHorizontal: spacing.xs, paddingVertical: 10},
  wideTile: {
    alignItems: 'center',
    flexDirection: 'row-reverse',
    gap: spacing.sm,
    justifyContent: 'space-between',
    paddingVertical: spacing.sm,
  },
  label: {flexShrink: 1},
});

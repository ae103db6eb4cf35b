import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {type ColorName, spacing, useIsSingleColumn} from '@ui/theme';

import {CategoryTile, type IllustrationName} from './Illustration';
import {RaisedPressable} from './RaisedPressable';
import {Text} from './Text';

const CELL_PADDING = spacing.md / 2;

/** Two columns, or one on a small screen and with large text. */
export function TileGrid({children}: {children: ReactNode}): ReactElement {
  const isSingleColumn = useIsSingleColumn();
  return (
    <View style={styles.grid}>
      {Children.map(children, child => (
        <View style={[styles.cell, isSingleColumn && styles.wideCell]}>
          {child}
        </View>
      ))}
    </View>
  );
}

interface LinkTileProps {
  illustration: IllustrationName;
  illustrationBackground?: ColorName;
  title: string;
  caption: string;
  onPress: () => void;
  /** Shown below the caption. */
  children?: ReactNode;
}

/** A cell of a `TileGrid` that opens a screen. */
export function LinkTile({
  illustration,
  illustrationBackground = 'primarySoft',
  title,
  caption,
  onPress,
  children,
}: LinkTileProps): ReactElement {
  const isSingleColumn = useIsSingleColumn();
  return (
    <RaisedPressable
      contentStyle={[
        styles.tileContent,
        isSingleColumn && styles.wideTileContent,
      ]}
      onPress={onPress}
      style={styles.tile}
    >
      <CategoryTile
        name={illustration}
        size={54}
        backgroundColor={illustrationBackground}
      />
      <View style={isSingleColumn && styles.wideTexts}>
        <Text variant="subheading">{title}</Text>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
        {children}
      </View>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING},
  cell: {padding: CELL_PADDING, width: '50%'},
  wideCell: {width: '100%'},
  tile: {flexGrow: 1},
  tileContent: {gap: spacing.sm, padding: spacing.md},
  wideTileContent: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
  },
  wideTexts: {flex: 1},
});

import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {IconCircle, type IconName, RaisedPressable, Text} from '@ui/components';
import {spacing, useIsSingleColumn} from '@ui/theme';

interface ActivityTileProps {
  icon: IconName;
  title: string;
  caption: string;
  isAccented?: boolean;
  onPress: () => void;
}

/** Opens one part of a unit, such as its video or word list. */
export function ActivityTile({
  icon,
  title,
  caption,
  isAccented = false,
  onPress,
}: ActivityTileProps): ReactElement {
  const isSingleColumn = useIsSingleColumn();
  return (
    <RaisedPressable
      contentStyle={[styles.content, isSingleColumn && styles.wideContent]}
      onPress={onPress}
      style={styles.tile}
    >
      <IconCircle
        name={icon}
        diameter={42}
        size={24}
        color={isAccented ? 'onAccent' : 'primary'}
        backgroundColor={isAccented ? 'accent' : 'primarySoft'}
      />
      <View style={[styles.texts, isSingleColumn && styles.inlineTexts]}>
        <Text size={15} isBold style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      </View>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1},
  content: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 6,
    paddingLeft: 10,
    paddingRight: spacing.xs,
    paddingVertical: 10,
  },
  wideContent: {
    gap: spacing.md,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  title: {maxWidth: '100%'},
  texts: {flex: 1},
  inlineTexts: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});

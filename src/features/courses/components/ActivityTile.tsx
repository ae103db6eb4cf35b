import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Icon, type IconName, RaisedPressable, Text} from '@ui/components';
import {createStyleHook, radius, spacing} from '@ui/theme';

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
  const styles = useStyles();
  return (
    <RaisedPressable
      contentStyle={styles.content}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={[styles.iconCircle, isAccented && styles.accentCircle]}>
        <Icon name={icon} color={isAccented ? 'onAccent' : 'primary'} />
      </View>
      <View style={styles.texts}>
        <Text size={15} isBold>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      </View>
    </RaisedPressable>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  tile: {flexGrow: 1},
  content: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 6,
    paddingLeft: 10,
    paddingRight: spacing.xs,
    paddingVertical: 10,
  },
  iconCircle: {
    backgroundColor: colors.primarySoft,
    borderRadius: radius.pill,
    padding: 9,
  },
  accentCircle: {backgroundColor: colors.accent},
  texts: {flex: 1},
}));

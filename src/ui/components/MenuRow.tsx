import type {ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';

import {
  createStyleHook,
  radius,
  spacing,
  useIsSingleColumn,
  useTheme,
} from '@ui/theme';

import {FlatPressable} from './FlatPressable';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface MenuRowProps {
  icon: IconName;
  label: string;
  /** The current value or a count. */
  detail?: string;
  isLoading?: boolean;
  onPress: () => void;
}

/** A row of a `CardList` that opens a screen or starts an action. */
export function MenuRow({
  icon,
  label,
  detail,
  isLoading = false,
  onPress,
}: MenuRowProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const isSingleColumn = useIsSingleColumn();
  return (
    <FlatPressable
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.iconCircle}>
        <Icon name={icon} size={22} color="primary" />
      </View>
      <View style={[styles.texts, !isSingleColumn && styles.inlineTexts]}>
        <Text size={17}>{label}</Text>
        {detail ? (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        ) : null}
      </View>
      {isLoading ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Icon name="chevron-right" color="textMuted" />
      )}
    </FlatPressable>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 10,
    minHeight: 60,
    paddingVertical: spacing.sm,
  },
  iconCircle: {
    alignItems: 'center',
    backgroundColor: colors.primarySoft,
    borderRadius: radius.pill,
    height: 42,
    justifyContent: 'center',
    width: 42,
  },
  texts: {flex: 1},
  inlineTexts: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
}));

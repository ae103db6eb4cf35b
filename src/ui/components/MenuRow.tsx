import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {spacing, useIsSingleColumn, useTheme} from '@ui/theme';

import {FlatPressable} from './FlatPressable';
import {Icon, IconCircle, type IconName} from './Icon';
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
  const {colors} = useTheme();
  const isSingleColumn = useIsSingleColumn();
  return (
    <FlatPressable
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
      style={styles.row}
    >
      <IconCircle
        name={icon}
        size={22}
        diameter={42}
        color="primary"
        backgroundColor="primarySoft"
      />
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

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 10,
    minHeight: 60,
    paddingVertical: spacing.sm,
  },
  texts: {flex: 1},
  inlineTexts: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});

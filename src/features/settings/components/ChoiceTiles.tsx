import type {ReactElement} from 'react';
import {View} from 'react-native';

import {FlatPressable, Icon, Text} from '@ui/components';
import {
  BORDER_WIDTH,
  createStyleHook,
  radius,
  spacing,
  useIsSingleColumn,
} from '@ui/theme';

interface ChoiceTilesProps<Value> {
  choices: {value: Value; label: string; picture: ReactElement}[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A single choice among a few pictured options, in one row or, with large text, one column. */
export function ChoiceTiles<Value extends string>({
  choices,
  selectedValue,
  onSelect,
}: ChoiceTilesProps<Value>): ReactElement {
  const styles = useStyles();
  const isSingleColumn = useIsSingleColumn();
  return (
    <View
      accessibilityRole="radiogroup"
      style={[styles.options, !isSingleColumn && styles.row]}
    >
      {choices.map(({value, label, picture}) => (
        <FlatPressable
          key={value}
          accessibilityRole="radio"
          aria-checked={value === selectedValue}
          onPress={() => onSelect(value)}
          style={[
            styles.option,
            isSingleColumn ? styles.wideOption : styles.narrowOption,
            value === selectedValue && styles.selectedOption,
          ]}
        >
          {picture}
          <Text
            variant="caption"
            isBold
            align={isSingleColumn ? 'left' : 'center'}
            style={styles.label}
          >
            {label}
          </Text>
          {value === selectedValue && (
            <View style={styles.checkMark}>
              <Icon name="check-circle" size={20} color="primary" />
            </View>
          )}
        </FlatPressable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  options: {gap: spacing.sm},
  row: {flexDirection: 'row'},
  option: {
    alignItems: 'center',
    borderColor: colors.border,
    borderRadius: radius.tile,
    borderWidth: BORDER_WIDTH,
    gap: spacing.sm,
    padding: spacing.sm,
  },
  narrowOption: {
    flex: 1,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.md,
  },
  wideOption: {flexDirection: 'row', minHeight: 52, paddingRight: spacing.xl},
  selectedOption: {
    backgroundColor: colors.primarySoft,
    borderColor: colors.primary,
  },
  label: {flexShrink: 1},
  checkMark: {position: 'absolute', right: spacing.xs, top: spacing.xs},
}));

import type {ReactElement} from 'react';
import {View} from 'react-native';

import {
  BORDER_WIDTH,
  createStyleHook,
  radius,
  spacing,
  TOUCH_TARGET,
} from '@ui/theme';

import {FlatPressable} from './FlatPressable';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChoiceChipsProps<Value> {
  choices: Choice<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A single choice among a few options, as chips that wrap. */
export function ChoiceChips<Value extends string | number>({
  choices,
  selectedValue,
  onSelect,
}: ChoiceChipsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View accessibilityRole="radiogroup" style={styles.group}>
      {choices.map(({value, label, icon}) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? 'onPrimary' : 'text';
        return (
          <FlatPressable
            key={value}
            accessibilityRole="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={styles.touchTarget}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              {icon && <Icon name={icon} size={18} color={color} />}
              <Text
                variant="caption"
                size={15}
                isBold
                color={color}
                style={styles.label}
              >
                {label}
              </Text>
            </View>
          </FlatPressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  group: {columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap'},
  touchTarget: {maxWidth: '100%', paddingVertical: spacing.xs},
  chip: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.card,
    borderWidth: BORDER_WIDTH,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET - 2 * spacing.xs,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
  },
  selectedChip: {backgroundColor: colors.primary, borderColor: colors.primary},
  label: {flexShrink: 1},
}));

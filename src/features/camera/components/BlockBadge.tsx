import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {FixedSizeText} from '@ui/components';
import {radius, useTheme} from '@ui/theme';

const FONT_SIZE_RATIO = 0.5;

interface BlockBadgeProps {
  index: number;
  diameter: number;
  isSelected: boolean;
}

/** The number that links a box on the photo to its row in the list. */
export function BlockBadge({
  index,
  diameter,
  isSelected,
}: BlockBadgeProps): ReactElement {
  const {colors} = useTheme();
  const backgroundColor = isSelected ? colors.primary : colors.accent;
  return (
    <View
      style={[
        styles.badge,
        {backgroundColor, height: diameter, minWidth: diameter},
      ]}
    >
      <FixedSizeText
        size={diameter * FONT_SIZE_RATIO}
        color={isSelected ? 'onPrimary' : 'onAccent'}
      >
        {String(index + 1)}
      </FixedSizeText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: radius.pill,
    justifyContent: 'center',
  },
});

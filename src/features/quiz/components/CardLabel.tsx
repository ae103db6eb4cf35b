import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {Text} from '@ui/components';
import {
  BORDER_WIDTH,
  type ColorName,
  SCREEN_GUTTER,
  spacing,
  useTextScale,
} from '@ui/theme';

import {calculateMaxLabelSize} from '../logic/labelSize';

const CARD_INSET = 2 * (spacing.sm + BORDER_WIDTH);

interface CardLabelProps {
  children: string;
  size: number;
  color?: ColorName;
  columnGap: number;
}

/** The text of a card in one of two columns. It shrinks only as far as its longest word requires. */
export function CardLabel({
  children,
  size,
  color,
  columnGap,
}: CardLabelProps): ReactElement {
  const window = useWindowDimensions();
  const textScale = useTextScale();
  const width = (window.width - 2 * SCREEN_GUTTER - columnGap) / 2 - CARD_INSET;
  return (
    <Text
      size={Math.min(size, calculateMaxLabelSize(children, width) / textScale)}
      isBold
      color={color}
      align="center"
      style={styles.label}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({label: {maxWidth: '100%'}});

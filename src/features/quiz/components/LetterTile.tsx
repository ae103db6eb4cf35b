import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {
  CARD_COLORS,
  RaisedPressable,
  type SurfaceColors,
  Text,
} from '@ui/components';
import {DISABLED_OPACITY, radius, useIsSingleColumn} from '@ui/theme';

import {formatLetter} from '../logic/spelling';

const USED_COLORS: SurfaceColors = {
  face: 'surfaceMuted',
  shadow: 'surfaceMuted',
};

interface LetterTileProps {
  letter: string;
  /** Pressing a used tile takes its letter out of the answer. */
  isUsed: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function LetterTile({
  letter,
  isUsed,
  isDisabled,
  onPress,
}: LetterTileProps): ReactElement {
  const isSingleColumn = useIsSingleColumn();
  return (
    <RaisedPressable
      aria-selected={isUsed}
      borderRadius={radius.tile}
      contentStyle={[styles.face, isSingleColumn && styles.narrowFace]}
      disabled={isDisabled}
      onPress={onPress}
      surfaceColors={isUsed ? USED_COLORS : CARD_COLORS}
      testID="letter-tile"
    >
      <Text
        size={isSingleColumn ? 21 : 27}
        isBold
        style={isUsed && styles.usedLetter}
      >
        {formatLetter(letter)}
      </Text>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  face: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 62,
    minWidth: 62,
  },
  narrowFace: {minWidth: 50},
  usedLetter: {opacity: DISABLED_OPACITY},
});

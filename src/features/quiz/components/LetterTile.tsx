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

export type TileStatus = 'unused' | 'used' | 'missing';

const TILE_COLORS: Record<TileStatus, SurfaceColors> = {
  unused: CARD_COLORS,
  used: {face: 'surfaceMuted', shadow: 'surfaceMuted'},
  missing: {face: 'accentSoft', shadow: 'accentShadow', border: 'accentShadow'},
};

interface LetterTileProps {
  letter: string;
  status: TileStatus;
  isDisabled: boolean;
  onPress: () => void;
}

export function LetterTile({
  letter,
  status,
  isDisabled,
  onPress,
}: LetterTileProps): ReactElement {
  const isSingleColumn = useIsSingleColumn();
  const isUsed = status === 'used';
  return (
    <RaisedPressable
      aria-selected={isUsed}
      borderRadius={radius.tile}
      contentStyle={[styles.face, isSingleColumn && styles.narrowFace]}
      disabled={isDisabled}
      onPress={onPress}
      surfaceColors={TILE_COLORS[status]}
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

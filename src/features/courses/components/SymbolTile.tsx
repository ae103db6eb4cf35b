import type {ReactElement} from 'react';
import {View} from 'react-native';

import {FixedSizeText} from '@ui/components';
import {createStyleHook, spacing} from '@ui/theme';

interface SymbolTileProps {
  symbol: string;
  size: number;
}

/** A letter, vowel or number in the position of an illustration, so it ignores the font scale. */
export function SymbolTile({symbol, size}: SymbolTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.tile,
        {borderRadius: size / 3, minHeight: size, minWidth: size},
      ]}
    >
      <FixedSizeText size={size * 0.4} color="primary" align="center">
        {symbol}
      </FixedSizeText>
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  tile: {
    backgroundColor: colors.primarySoft,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
}));

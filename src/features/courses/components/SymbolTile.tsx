import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from '@ui/components';
import {createStyleHook, spacing, useTheme} from '@ui/theme';

interface SymbolTileProps {
  symbol: string;
  size: number;
}

/** A letter, vowel or number in the position of an illustration, so it ignores the font scale. */
export function SymbolTile({symbol, size}: SymbolTileProps): ReactElement {
  const styles = useStyles();
  const {fontScale} = useTheme();
  return (
    <View
      style={[
        styles.tile,
        {borderRadius: size / 3, minHeight: size, minWidth: size},
      ]}
    >
      <Text
        allowFontScaling={false}
        size={(size * 0.4) / fontScale}
        isBold
        color="primary"
        align="center"
      >
        {symbol}
      </Text>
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

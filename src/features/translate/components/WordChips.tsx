import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {FlatPressable, Text} from '@ui/components';
import {createStyleHook, radius, spacing, TOUCH_TARGET} from '@ui/theme';
import type {AlignedToken} from '@core/api';

/** More chips than this fill several screens. */
const MAX_CHIP_COUNT = 24;

/** The words of a result beside their source words. A chip opens its dictionary entry. */
export function WordChips({
  tokens,
}: {
  tokens: AlignedToken[];
}): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const translatedTokens = tokens.filter(
    ({source, target}) => target && source !== target,
  );
  if (translatedTokens.length > MAX_CHIP_COUNT) {
    return null;
  }

  return (
    <View style={styles.chips} testID="word-chips">
      {translatedTokens.map(({source, target, entryId}, index) => {
        const label = (
          <Text variant="caption" size={15} color="onHero">
            {`${target} ${source}`.trim()}
          </Text>
        );
        return entryId ? (
          <FlatPressable
            key={index}
            onPress={() => navigation.navigate('DictionaryEntry', {entryId})}
            style={styles.touchTarget}
          >
            <View style={[styles.chip, styles.filledChip]}>{label}</View>
          </FlatPressable>
        ) : (
          <View key={index} style={styles.touchTarget}>
            <View style={[styles.chip, styles.outlinedChip]}>{label}</View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  chips: {columnGap: 6, flexDirection: 'row', flexWrap: 'wrap'},
  touchTarget: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    paddingVertical: 3,
  },
  chip: {
    borderRadius: radius.small,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs + 2,
  },
  filledChip: {backgroundColor: colors.heroOverlay},
  outlinedChip: {borderColor: colors.heroOverlay, borderWidth: 1},
}));

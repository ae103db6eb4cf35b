import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '@ui/theme';
import {type Direction, getSourceLanguage, getTargetLanguage} from '@core/text';

import {RoundButton} from './RoundButton';
import {Text} from './Text';

interface DirectionToggleProps {
  direction: Direction;
  onSwap: () => void;
}

export function DirectionToggle({
  direction,
  onSwap,
}: DirectionToggleProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <Text
        isBold
        align="center"
        style={styles.language}
        testID="source-language"
      >
        {t(`common.language_${getSourceLanguage(direction)}`)}
      </Text>
      <RoundButton
        icon="swap-horiz"
        label={t('common.swapLanguages')}
        variant="accent"
        onPress={onSwap}
      />
      <Text isBold align="center" style={styles.language}>
        {t(`common.language_${getTargetLanguage(direction)}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', padding: spacing.xs},
  language: {flex: 1},
});

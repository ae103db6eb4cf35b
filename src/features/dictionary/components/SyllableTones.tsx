import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {Text} from '@ui/components';
import {createStyleHook, radius, spacing, useTheme} from '@ui/theme';
import type {DictionaryEntry, LaoTone} from '@core/dictionary';

/** Pitch over time in a 48 × 32 box. */
const CONTOUR_PATHS: Record<LaoTone, string> = {
  lowRising: 'M4 27Q28 30 44 14',
  highRising: 'M4 15Q26 15 44 4',
  midLevel: 'M4 15H44',
  highFalling: 'M4 5Q26 2 44 21',
  lowFalling: 'M4 15Q26 15 44 28',
};

export function SyllableTones({
  syllables,
}: Pick<DictionaryEntry, 'syllables'>): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View style={styles.syllables}>
      {syllables.map(([lao, roman, tone], index) => (
        <View key={index} accessible style={styles.syllable}>
          <Text variant="heading">{lao}</Text>
          <Text variant="caption" isPhonetic>
            {roman}
          </Text>
          <Svg width={48} height={32}>
            <Path
              d="M0 4H48M0 15H48M0 28H48"
              stroke={colors.border}
              strokeWidth={1}
            />
            <Path
              d={CONTOUR_PATHS[tone]}
              fill="none"
              stroke={colors.primary}
              strokeLinecap="round"
              strokeWidth={4}
            />
          </Svg>
          <Text variant="label" color="textMuted">
            {t(`dictionary.tone_${tone}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  syllables: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  syllable: {
    alignItems: 'center',
    backgroundColor: colors.surfaceMuted,
    borderRadius: radius.tile,
    flexGrow: 1,
    gap: 2,
    minWidth: 84,
    padding: spacing.sm,
  },
}));

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {FlatPressable, Text, TitledCard} from '@ui/components';
import {createStyleHook, FONT_SCALES, radius, spacing} from '@ui/theme';

import {useSettings} from '../logic/settingsStore';

const SAMPLE_LETTER_SIZE = 16;
const SAMPLE_PHRASE = 'ສະບາຍດີ 你好';

export function FontScaleSetting(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {fontScale, changeSetting} = useSettings(state => state);
  return (
    <TitledCard icon="format-size" title={t('settings.fontScale')}>
      <View accessibilityRole="radiogroup" style={styles.track}>
        {FONT_SCALES.map(scale => (
          <FlatPressable
            key={scale}
            accessibilityLabel={`${scale}×`}
            accessibilityRole="radio"
            aria-checked={scale === fontScale}
            onPress={() => changeSetting('fontScale', scale)}
            style={[styles.step, scale === fontScale && styles.selectedStep]}
          >
            <Text
              // Each step shows its own scale, whichever one is in force.
              size={(SAMPLE_LETTER_SIZE * scale) / fontScale}
              isBold
              color={scale === fontScale ? 'onPrimary' : 'text'}
            >
              {t('settings.sampleLetter')}
            </Text>
          </FlatPressable>
        ))}
      </View>
      <Text size={18} color="textMuted" align="center">
        {SAMPLE_PHRASE}
      </Text>
    </TitledCard>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  track: {
    backgroundColor: colors.surfaceMuted,
    borderRadius: radius.pill,
    flexDirection: 'row',
    padding: spacing.xs,
  },
  step: {
    alignItems: 'center',
    borderRadius: radius.pill,
    flex: 1,
    justifyContent: 'center',
    minHeight: 48,
  },
  selectedStep: {backgroundColor: colors.primary},
}));

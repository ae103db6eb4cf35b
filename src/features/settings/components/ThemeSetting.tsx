import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Flower, TitledCard} from '@ui/components';
import {
  createTheme,
  radius,
  spacing,
  THEME_NAMES,
  type ThemeName,
} from '@ui/theme';

import {useSettings} from '../logic/settingsStore';
import {ChoiceTiles} from './ChoiceTiles';

function ThemeSwatch({name}: {name: ThemeName}): ReactElement {
  const {colors} = createTheme(name, false, 1);
  return (
    <View style={[styles.swatch, {backgroundColor: colors.primary}]}>
      <Flower
        size={32}
        petalColor={colors.onPrimary}
        centerColor={colors.accent}
      />
    </View>
  );
}

export function ThemeSetting(): ReactElement {
  const {t} = useTranslation();
  const {theme, changeSetting} = useSettings(state => state);
  return (
    <TitledCard icon="palette" title={t('settings.theme')}>
      <ChoiceTiles
        choices={THEME_NAMES.map(value => ({
          value,
          label: t(`settings.theme_${value}`),
          picture: <ThemeSwatch name={value} />,
        }))}
        selectedValue={theme}
        onSelect={value => changeSetting('theme', value)}
      />
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  swatch: {borderRadius: radius.pill, padding: spacing.sm},
});

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {FlatPressable, Flower, Icon, Text, TitledCard} from '@ui/components';
import {
  BORDER_WIDTH,
  createStyleHook,
  createTheme,
  radius,
  spacing,
  THEME_NAMES,
  useIsSingleColumn,
} from '@ui/theme';

import {useSettings} from '../logic/settingsStore';

export function ThemeSetting(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const isSingleColumn = useIsSingleColumn();
  const {theme, changeSetting} = useSettings(state => state);
  return (
    <TitledCard icon="palette" title={t('settings.theme')}>
      <View
        accessibilityRole="radiogroup"
        style={[styles.options, !isSingleColumn && styles.row]}
      >
        {THEME_NAMES.map(name => {
          const swatchColors = createTheme(name, false, 1).colors;
          return (
            <FlatPressable
              key={name}
              accessibilityRole="radio"
              aria-checked={name === theme}
              onPress={() => changeSetting('theme', name)}
              style={[
                styles.option,
                isSingleColumn ? styles.wideOption : styles.narrowOption,
                name === theme && styles.selectedOption,
              ]}
            >
              <View
                style={[styles.swatch, {backgroundColor: swatchColors.primary}]}
              >
                <Flower
                  size={32}
                  petalColor={swatchColors.onPrimary}
                  centerColor={swatchColors.accent}
                />
              </View>
              <Text
                variant="caption"
                isBold
                align={isSingleColumn ? 'left' : 'center'}
                style={styles.label}
              >
                {t(`settings.theme_${name}`)}
              </Text>
              {name === theme && (
                <View style={styles.checkMark}>
                  <Icon name="check-circle" size={20} color="primary" />
                </View>
              )}
            </FlatPressable>
          );
        })}
      </View>
    </TitledCard>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  options: {gap: spacing.sm},
  row: {flexDirection: 'row'},
  option: {
    alignItems: 'center',
    borderColor: colors.border,
    borderRadius: radius.tile,
    borderWidth: BORDER_WIDTH,
    gap: spacing.sm,
    padding: spacing.sm,
  },
  narrowOption: {flex: 1, paddingTop: spacing.md},
  wideOption: {flexDirection: 'row', paddingRight: spacing.xl},
  selectedOption: {
    backgroundColor: colors.primarySoft,
    borderColor: colors.primary,
  },
  swatch: {borderRadius: radius.pill, padding: spacing.sm},
  label: {flexShrink: 1},
  checkMark: {position: 'absolute', right: spacing.xs, top: spacing.xs},
}));

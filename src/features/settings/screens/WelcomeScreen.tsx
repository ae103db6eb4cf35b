import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Button, HeroCard, IllustrationTile, Screen, Text} from '@ui/components';
import {spacing, useIsSingleColumn} from '@ui/theme';

import {FontScaleSetting} from '../components/FontScaleSetting';
import {LanguageSetting} from '../components/LanguageSetting';
import {useSettings} from '../logic/settingsStore';

export function WelcomeScreen(): ReactElement {
  const {t} = useTranslation();
  const changeSetting = useSettings(state => state.changeSetting);
  // A shorter hero keeps the text size control in view when large text is chosen.
  const isSingleColumn = useIsSingleColumn();
  return (
    <Screen
      footer={
        <Button
          label={t('settings.start')}
          onPress={() => changeSetting('hasCompletedWelcome', true)}
        />
      }
    >
      <HeroCard style={styles.hero}>
        {!isSingleColumn && (
          <IllustrationTile
            name="elephant"
            size={128}
            backgroundColor="accent"
            isRound
          />
        )}
        <Text
          accessibilityRole="header"
          variant={isSingleColumn ? 'heading' : 'title'}
          color="onHero"
          align="center"
        >
          {t('settings.welcomeTitle')}
        </Text>
        {!isSingleColumn && (
          <Text color="onHero" align="center">
            {t('settings.welcomeHint')}
          </Text>
        )}
      </HeroCard>
      <LanguageSetting />
      <FontScaleSetting />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    marginTop: spacing.md,
  },
});

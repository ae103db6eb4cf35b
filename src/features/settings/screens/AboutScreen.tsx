import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Logo, Screen, Text, TitledCard, TopBar} from '@ui/components';
import {spacing} from '@ui/theme';
import {APP_VERSION} from '@core/appVersion';

import {CREDITS} from '../logic/credits';

export function AboutScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen header={<TopBar title={t('about.title')} />}>
      <View style={styles.identity}>
        <Logo size={88} />
        <Text variant="title">{t('common.appName')}</Text>
        <Text variant="caption" color="textMuted">
          {t('about.version', {version: APP_VERSION})}
        </Text>
      </View>
      <TitledCard icon="menu-book" title={t('about.contentTitle')}>
        <Text color="textMuted">{t('about.contentText')}</Text>
      </TitledCard>
      <TitledCard icon="volume-up" title={t('about.voiceTitle')}>
        <Text color="textMuted">{t('about.voiceText')}</Text>
      </TitledCard>
      <TitledCard icon="lock" title={t('about.privacyTitle')}>
        <Text color="textMuted">{t('about.privacyText')}</Text>
      </TitledCard>
      <TitledCard icon="favorite" title={t('about.creditsTitle')}>
        {CREDITS.map(({names, licence}) => (
          <View key={names}>
            <Text variant="caption">{names}</Text>
            <Text variant="label" color="textMuted">
              {licence}
            </Text>
          </View>
        ))}
      </TitledCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
});

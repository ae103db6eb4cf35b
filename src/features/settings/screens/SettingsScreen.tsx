import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Screen, TopBar} from '@ui/components';

import {FontScaleSetting} from '../components/FontScaleSetting';
import {LanguageSetting} from '../components/LanguageSetting';
import {ModeSetting} from '../components/ModeSetting';
import {ThemeSetting} from '../components/ThemeSetting';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen header={<TopBar title={t('settings.title')} />}>
      <FontScaleSetting />
      <ThemeSetting />
      <ModeSetting />
      <LanguageSetting />
    </Screen>
  );
}

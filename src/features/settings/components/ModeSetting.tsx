import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Icon, type IconName, TitledCard} from '@ui/components';

import {COLOR_MODES, type ColorMode, useSettings} from '../logic/settingsStore';
import {ChoiceTiles} from './ChoiceTiles';

const ICONS: Record<ColorMode, IconName> = {
  day: 'light-mode',
  night: 'dark-mode',
  system: 'contrast',
};

export function ModeSetting(): ReactElement {
  const {t} = useTranslation();
  const {mode, changeSetting} = useSettings(state => state);
  return (
    <TitledCard icon="routine" title={t('settings.mode')}>
      <ChoiceTiles
        choices={COLOR_MODES.map(value => ({
          value,
          label: t(`settings.mode_${value}`),
          picture: <Icon name={ICONS[value]} size={28} color="primary" />,
        }))}
        selectedValue={mode}
        onSelect={value => changeSetting('mode', value)}
      />
    </TitledCard>
  );
}

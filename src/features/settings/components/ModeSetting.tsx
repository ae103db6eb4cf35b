import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ChoiceChips, type IconName, TitledCard} from '@ui/components';

import {COLOR_MODES, type ColorMode, useSettings} from '../logic/settingsStore';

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
      <ChoiceChips
        choices={COLOR_MODES.map(value => ({
          value,
          label: t(`settings.mode_${value}`),
          icon: ICONS[value],
        }))}
        selectedValue={mode}
        onSelect={value => changeSetting('mode', value)}
      />
    </TitledCard>
  );
}

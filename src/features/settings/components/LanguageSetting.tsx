import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {type Choice, ChoiceChips, TitledCard} from '@ui/components';
import type {UiLanguage} from '@core/i18n';

import {useSettings} from '../logic/settingsStore';

/** Each language is named in itself, so that it is recognisable from any interface language. */
const CHOICES: Choice<UiLanguage>[] = [
  {value: 'zh', label: '中文'},
  {value: 'en', label: 'English'},
  {value: 'lo', label: 'ລາວ'},
];

export function LanguageSetting(): ReactElement {
  const {t} = useTranslation();
  const {uiLanguage, changeSetting} = useSettings(state => state);
  return (
    <TitledCard icon="language" title={t('settings.uiLanguage')}>
      <ChoiceChips
        choices={CHOICES}
        selectedValue={uiLanguage}
        onSelect={value => changeSetting('uiLanguage', value)}
      />
    </TitledCard>
  );
}

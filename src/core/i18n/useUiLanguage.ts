import {useTranslation} from 'react-i18next';

import type {Direction} from '@core/text';

import type {UiLanguage} from './stringTable';

export function useUiLanguage(): UiLanguage {
  return useTranslation().i18n.language as UiLanguage;
}

/** From the language that the user reads to the other one: lo→zh in the Lao interface, else zh→lo. */
export function useDefaultDirection(): Direction {
  return useUiLanguage() === 'lo' ? 'lo-zh' : 'zh-lo';
}

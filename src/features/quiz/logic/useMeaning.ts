import type {Sentence} from '@core/api';
import {useUiLanguage} from '@core/i18n';

/** Returns the English meaning in the English interface, and otherwise the Chinese one. */
export function useMeaning({zh, en}: Sentence): string {
  return useUiLanguage() === 'en' ? en : zh;
}

import {getLocales} from 'react-native-localize';

export function getDeviceLanguageCodes(): string[] {
  return getLocales().map(locale => locale.languageCode);
}

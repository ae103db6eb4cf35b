import {createInstance, type i18n, type ParseKeys} from 'i18next';

import * as stringTables from './strings';
import type {StringTable, UiLanguage} from './stringTable';

type StringTables = typeof stringTables;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {
      translation: {
        [Name in keyof StringTables]: Record<keyof StringTables[Name], string>;
      };
    };
  }
}

export type StringKey = ParseKeys;

function selectStrings(language: UiLanguage): Record<string, string> {
  return Object.fromEntries(
    Object.entries<StringTable>(stringTables).flatMap(([tableName, table]) =>
      Object.entries(table).map(([key, texts]) => [
        `${tableName}.${key}`,
        texts[language],
      ]),
    ),
  );
}

export function createI18n(language: UiLanguage): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    resources: {[language]: {translation: selectStrings(language)}},
    // React renders interpolated values as text.
    interpolation: {escapeValue: false},
  });
  return instance;
}

export const UI_LANGUAGES = ['zh', 'en', 'lo'] as const;
export type UiLanguage = (typeof UI_LANGUAGES)[number];

/**
 * One feature's interface text. A counted string has both an `_one` and an `_other` key in every
 * language, because Hermes has no `Intl.PluralRules`.
 */
export type StringTable = Record<string, Record<UiLanguage, string>>;

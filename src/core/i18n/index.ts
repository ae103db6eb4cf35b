export * from './createI18n';
export * from './formatDateTime';
export * from './stringTable';
export * from './useUiLanguage';

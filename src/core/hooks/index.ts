export * from './useFileUri';
export * from './useIsAppActive';
export * from './useIsKeyboardVisible';

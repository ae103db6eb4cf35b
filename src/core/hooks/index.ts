export * from './useIsAppActive';
export * from './useIsKeyboardVisible';

export * from './bilingualText';
export * from './inputText';
export * from './language';
export * from './normalize';

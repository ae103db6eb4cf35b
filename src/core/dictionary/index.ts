export * from './dictionary';
export * from './dictionaryFile';
export * from './loadDictionary';

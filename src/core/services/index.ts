export * from './audio';
export * from './context';
export * from './fileSystem';
export * from './keyValueStorage';
export * from './services';
export * from './sharing';

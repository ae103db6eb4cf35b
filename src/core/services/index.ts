export * from './audio';
export * from './context';
export * from './fileSystem';
export * from './keyValueStorage';
export * from './pushGateway';
export * from './services';
export * from './sharing';

export * from './routes';
export * from './useOpenTab';

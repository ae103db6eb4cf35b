export * from './apiError';
export * from './courses';
export * from './httpTranslationApi';
export {REQUEST_TIMEOUT_MS} from './sendRequest';
export * from './translationApi';

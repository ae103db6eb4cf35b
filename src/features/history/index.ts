export {
  getHistoryStore,
  type NewTranslation,
  type TranslatedPhoto,
  type Translation,
  useHistory,
} from './logic/historyStore';
export {HistoryScreen} from './screens/HistoryScreen';

export {
  getHistoryStore,
  type NewTranslation,
  type Translation,
  useHistory,
} from './logic/historyStore';
export {HistoryScreen} from './screens/HistoryScreen';

export {EntryRow} from './components/EntryRow';
export {PhraseSection} from './components/PhraseRow';
export {SyllableTones} from './components/SyllableTones';
export {getRecentLookupsStore} from './logic/recentLookupsStore';
export {useStarterPhrases} from './logic/useStarterPhrases';
export {DictionaryEntryScreen} from './screens/DictionaryEntryScreen';
export {DictionaryScreen} from './screens/DictionaryScreen';
export {PhraseTopicScreen} from './screens/PhraseTopicScreen';

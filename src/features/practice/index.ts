export {PracticeScreen} from './screens/PracticeScreen';

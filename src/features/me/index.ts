export {MeScreen} from './screens/MeScreen';
export {ProgressScreen} from './screens/ProgressScreen';

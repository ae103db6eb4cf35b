export {MeScreen} from './screens/MeScreen';

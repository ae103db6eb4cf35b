export {LevelPlayScreen} from './screens/LevelPlayScreen';

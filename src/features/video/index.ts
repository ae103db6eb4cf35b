export {VideoScreen} from './screens/VideoScreen';

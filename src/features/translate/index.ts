export {FullScreenTextScreen} from './screens/FullScreenTextScreen';
export {TranslateScreen} from './screens/TranslateScreen';

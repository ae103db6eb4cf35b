export {markUnknownWords} from './logic/markUnknownWords';
export {translateText} from './logic/translateText';
export {CorrectionScreen} from './screens/CorrectionScreen';
export {FullScreenTextScreen} from './screens/FullScreenTextScreen';
export {TranslateScreen} from './screens/TranslateScreen';

export {TracingPad} from './components/TracingPad';
export {getLetterTemplate, hasLetterTemplate} from './logic/letterTemplate';
export {MIN_TRACE_SIMILARITY, scoreTrace} from './logic/scoreTrace';
export {CANVAS_SIZE, type Stroke} from './logic/stroke';

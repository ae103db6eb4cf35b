import {CAMERA_SCENES} from './camera';
import {CONVERSATION_SCENES} from './conversation';
import {COURSE_SCENES} from './courses';
import {DICTIONARY_SCENES} from './dictionary';
import {LEVEL_SCENES} from './levels';
import {ME_SCENES} from './me';
import {TRANSLATE_SCENES} from './translate';

export const SCENES = [
  ...TRANSLATE_SCENES,
  ...CAMERA_SCENES,
  ...CONVERSATION_SCENES,
  ...COURSE_SCENES,
  ...DICTIONARY_SCENES,
  ...LEVEL_SCENES,
  ...ME_SCENES,
];

import {COURSE_SCENES} from './courses';
import {DICTIONARY_SCENES} from './dictionary';
import {ME_SCENES} from './me';
import {TRANSLATE_SCENES} from './translate';

export const SCENES = [
  ...TRANSLATE_SCENES,
  ...COURSE_SCENES,
  ...DICTIONARY_SCENES,
  ...ME_SCENES,
];

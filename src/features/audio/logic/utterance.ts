import type {Language} from '@core/text';

export interface Clip {
  /** Absolute path of an `.m4a` file. */
  path: string;
  isRecorded: boolean;
}

/** A text to be heard. */
export interface Utterance {
  language: Language;
  text: string;
  /** The text's clip in a downloaded course package. */
  packageClip?: Clip;
}

export function getUtteranceKey({language, text}: Utterance): string {
  return `${language}:${text}`;
}

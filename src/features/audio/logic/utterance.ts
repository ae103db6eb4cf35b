import type {Language} from '@core/text';

export interface Clip {
  /** Absolute path of an `.m4a` file. */
  path: string;
  isRecorded: boolean;
  /** Set for a clip of a course package, which only a package update replaces. */
  isPackaged?: boolean;
}

/** A text to be heard. */
export interface Utterance {
  language: Language;
  text: string;
}

export function createLaoUtterance({lao}: {lao: string}): Utterance {
  return {language: 'lo', text: lao};
}

export function getUtteranceKey({language, text}: Utterance): string {
  return `${language}:${text}`;
}

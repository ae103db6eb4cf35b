import type {Language} from '@core/text';

import type {Utterance} from './utterance';

/** About 15 s of speech, whose clip takes about 7 s to download at 100 kbit/s. */
export const MAX_SEGMENT_LENGTHS: Record<Language, number> = {zh: 30, lo: 100};
/** The server rejects a segment of closing punctuation alone. */
const MIN_REMAINDER_LENGTH = 4;

/** Each matches up to the last boundary of its kind. None divides a number such as 25.000. */
const PREFIX_PATTERNS = [
  // A sentence.
  /^.+(?:[。！？；\n]|[.!?;]\s)/s,
  // A clause.
  /^.+[，、：\s]/s,
  // A syllable: after a Han character, or before a Lao leading vowel.
  /^.+(?:[\u4E00-\u9FFF]|(?=[\u0EC0-\u0EC4]))/s,
];

function findSegmentLength(text: string): number {
  const prefix = PREFIX_PATTERNS.map(pattern => text.match(pattern)?.[0]).find(
    Boolean,
  );
  return (prefix ?? text).length;
}

/** Splits a long text into segments that each have their own clip. */
export function splitUtterance({language, text}: Utterance): Utterance[] {
  const maxLength = MAX_SEGMENT_LENGTHS[language];
  const segments: Utterance[] = [];
  let remainder = text;
  while (remainder.length > maxLength) {
    const length = findSegmentLength(
      remainder.slice(0, -MIN_REMAINDER_LENGTH).slice(0, maxLength),
    );
    segments.push({language, text: remainder.slice(0, length).trim()});
    remainder = remainder.slice(length).trim();
  }
  return [...segments, {language, text: remainder}];
}

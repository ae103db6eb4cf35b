export const LANGUAGES = ['zh', 'lo'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DIRECTIONS = ['zh-lo', 'lo-zh'] as const;
export type Direction = (typeof DIRECTIONS)[number];

const LAO_LETTER = /[\u0E81-\u0ECF\u0EDC-\u0EDF]/g;
const HAN_LETTER = /[\u3400-\u4DBF\u4E00-\u9FFF]/g;
const LATIN_OR_THAI_LETTER = /[A-Za-z\u00C0-\u024F\u0E01-\u0E4E]/g;

export function getSourceLanguage(direction: Direction): Language {
  return direction === 'zh-lo' ? 'zh' : 'lo';
}

export function getTargetLanguage(direction: Direction): Language {
  return direction === 'zh-lo' ? 'lo' : 'zh';
}

export function getDirectionFrom(sourceLanguage: Language): Direction {
  return sourceLanguage === 'zh' ? 'zh-lo' : 'lo-zh';
}

export function reverseDirection(direction: Direction): Direction {
  return getDirectionFrom(getTargetLanguage(direction));
}

/** Returns the language of more than half of the letters; digits, spaces and punctuation do not count. */
export function detectLanguage(text: string): Language | undefined {
  const countMatches = (pattern: RegExp): number =>
    text.match(pattern)?.length ?? 0;
  const laoCount = countMatches(LAO_LETTER);
  const hanCount = countMatches(HAN_LETTER);
  const halfCount =
    (laoCount + hanCount + countMatches(LATIN_OR_THAI_LETTER)) / 2;
  if (laoCount > halfCount) {
    return 'lo';
  }
  return hanCount > halfCount ? 'zh' : undefined;
}

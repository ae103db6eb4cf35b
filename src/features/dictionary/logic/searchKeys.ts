// Each fold keeps `|` and line breaks, so one call folds a whole `KeyColumn`.

const LATIN_DIACRITIC = /[\u0300-\u036F]/g;
const NON_LETTER = /[^a-z|\n]/g;
/** The combining marks of pinyin tones 1 to 4. */
const PINYIN_TONE_MARKS = '\u0304\u0301\u030C\u0300';

/** Merges the spellings that common romanisations of Lao use for one sound. The order matters. */
const LOOSE_SPELLINGS: [RegExp, string][] = [
  [/([kpt])h/g, '$1'],
  [/ch/g, 'j'],
  [/x/g, 's'],
  [/v/g, 'w'],
  [/aw|or(?![aeiou])/g, 'o'],
  [/ae|oe|er(?![aeiou])/g, 'e'],
  [/ue|eu|ou|w/g, 'u'],
  [/([aei])u/g, '$1o'],
  [/n+y|y/g, 'i'],
  [/b/g, 'p'],
  [/d/g, 't'],
  [/r/g, 'l'],
  [/([a-z])\1+/g, '$1'],
];

export function foldLetters(text: string): string {
  return text.toLowerCase().normalize('NFD').replace(NON_LETTER, '');
}

export function foldEnglish(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(LATIN_DIACRITIC, '')
    .replace(/[ -]+/g, ' ')
    .replace(/[^a-z0-9 |\n]/g, '');
}

/** Removes tones and spaces, and writes ü as v, as pinyin keyboards do. */
export function foldPinyin(text: string): string {
  return foldLetters(text.normalize('NFD').replace(/u[\u0308:]/gi, 'v'))
    .replace(/([jqxy])v/g, '$1u')
    .replace(/([ln])ue/g, '$1ve');
}

export function foldRomanLoosely(text: string): string {
  return LOOSE_SPELLINGS.reduce(
    (folded, [pattern, replacement]) => folded.replace(pattern, replacement),
    foldLetters(text),
  );
}

/** English speakers write "ee" and "oo" for the vowels that the dictionary writes "ii" and "uu". */
export function replaceEnglishVowels(text: string): string {
  return foldLetters(text).replaceAll('ee', 'i').replaceAll('oo', 'u');
}

export function removeLaoToneMarks(text: string): string {
  return text.replace(/[\u0EC8-\u0ECB]/g, '');
}

/** Returns the tones of pinyin with marks or digits: "13" for both duōshǎo and duo1shao3. */
export function getPinyinTones(text: string): string {
  return text
    .normalize('NFD')
    .replace(LATIN_DIACRITIC, mark =>
      String(PINYIN_TONE_MARKS.indexOf(mark) + 1),
    )
    .replace(/[^1-4]/g, '');
}

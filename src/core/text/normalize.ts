// The server implements the same rules; server/tests/fixtures/normalization.json tests both.

/** A zero-width joiner before an emoji is part of that emoji and stays. */
const INVISIBLE_CHARACTER =
  /[\r\u00AD\u200B\u200C\u200E\u200F\u2060\uFEFF]|\u200D(?![\u2190-\u2BFF\uD83C-\uD83E])/g;
const SPACE_VARIANT = /[\t\u00A0\u3000]/g;
const FULL_WIDTH_CHARACTER = /[\uFF01-\uFF5E]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
const HAN_CHARACTER = /[\u3400-\u4DBF\u4E00-\u9FFF]/g;
const LAO_DIGIT = /[\u0ED0-\u0ED9]/g;
const LAO_ZERO_CODE = 0x0ed0;
const FINAL_PUNCTUATION = /[.,?!;:~。、…]+$/;

const NIGGAHITA = '\u0ECD';
const VOWEL_AM = '\u0EB3';
/** ຳ typed as its two parts, possibly with a tone mark between them. */
const SPLIT_VOWEL_AM = /\u0ECD([\u0EC8-\u0ECB]*)າ/g;
/** The marks of one consonant. */
const LAO_MARK_RUN = /[\u0EB1\u0EB3-\u0EBC\u0EC8-\u0ECB\u0ECD]{2,}/g;
/** Semivowel, vowels, tones, ຳ. */
const MARK_ORDER = [
  /\u0EBC/,
  /[\u0EB1\u0EB4-\u0EBB\u0ECD]/,
  /[\u0EC8-\u0ECB]/,
  /\u0EB3/,
];

function getMarkRank(mark: string): number {
  return MARK_ORDER.findIndex(pattern => pattern.test(mark));
}

function normalizeMarkRun(run: string): string {
  const marks = new Set(run);
  if (marks.has(VOWEL_AM)) {
    marks.delete(NIGGAHITA);
  }
  return Array.from(marks)
    .sort((first, second) => getMarkRank(first) - getMarkRank(second))
    .join('');
}

/** Maps the different ways to type the same text to one string. */
export function normalizeText(
  text: string,
  simplifiedCharacters: Record<string, string> = {},
): string {
  return text
    .replace(INVISIBLE_CHARACTER, '')
    .normalize('NFC')
    .replace(SPACE_VARIANT, ' ')
    .replace(FULL_WIDTH_CHARACTER, character =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(LAO_DIGIT, digit => String(digit.charCodeAt(0) - LAO_ZERO_CODE))
    .replace(
      HAN_CHARACTER,
      character => simplifiedCharacters[character] ?? character,
    )
    .replaceAll('ເເ', 'ແ')
    .replaceAll('ຫນ', 'ໜ')
    .replaceAll('ຫມ', 'ໝ')
    .replaceAll('ຫລ', 'ຫຼ')
    .replace(SPLIT_VOWEL_AM, `$1${VOWEL_AM}`)
    .replace(LAO_MARK_RUN, normalizeMarkRun);
}

/** Returns a key that is equal for texts that count as an exact match. */
export function createMatchKey(
  text: string,
  simplifiedCharacters: Record<string, string> = {},
): string {
  return (
    normalizeText(text, simplifiedCharacters)
      .toLowerCase()
      .replace(/\s/g, '')
      .replace(FINAL_PUNCTUATION, '')
      // The final question particle is written with or without its tone mark.
      .replace(/ບໍ$/, 'ບໍ່')
  );
}

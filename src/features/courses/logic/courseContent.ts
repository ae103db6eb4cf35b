import type {CourseManifest, Word} from '@core/api';

const LAO_WORD = /([\u0E80-\u0EFF]+)/;

/** Returns the words in the order of `wordIds`. */
export function selectWords(
  manifest: CourseManifest,
  wordIds: string[],
): Word[] {
  return wordIds.flatMap(
    wordId => manifest.words.find(({id}) => id === wordId) ?? [],
  );
}

/** Lao is written without spaces between words, which a beginner needs in order to read it. */
function insertWordSpaces({exampleLao, exampleWords}: Word): string {
  let spacedText = '';
  let offset = 0;
  for (const exampleWord of exampleWords) {
    const startIndex = exampleLao.indexOf(exampleWord, offset);
    spacedText += (exampleLao.slice(offset, startIndex) || ' ') + exampleWord;
    offset = startIndex + exampleWord.length;
  }
  return (spacedText + exampleLao.slice(offset)).trimStart();
}

/** Splits a word's example, with spaces at its word boundaries, around each use of the word. */
export function splitExample(
  word: Word,
): {text: string; isHeadword: boolean}[] {
  // Some examples write the word as several words, or inside a compound.
  const isHeadword = (text: string): boolean =>
    word.exampleWords.includes(word.lao)
      ? text === word.lao
      : text.includes(word.lao) || (text !== ' ' && word.lao.includes(text));
  return insertWordSpaces(word)
    .split(LAO_WORD)
    .filter(text => text !== '')
    .map(text => ({text, isHeadword: isHeadword(text)}));
}

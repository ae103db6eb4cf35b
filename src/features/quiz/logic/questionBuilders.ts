import {distance} from 'fastest-levenshtein';

import {hasLetterTemplate} from '@features/handwriting';
import type {QuestionType} from '@core/api';
import type {RandomSource} from '@core/services';

import type {BoardCard, Question} from './question';
import {areConfusable, type QuizWord, selectDistinctWords} from './quizWord';
import {shuffleItems, sortByKey} from './random';
import {splitLetters} from './spelling';

const OPTION_COUNT = 4;
const PAIR_COUNT = 4;
/** Fewer options or pairs leave nothing to choose. */
const MIN_CHOICE_COUNT = 2;
const DISTRACTOR_TILE_COUNT = 3;
const EXAMPLE_PROBABILITY = 0.5;

interface BuilderInput {
  word: QuizWord;
  /** Every word of the quiz, the least asked first. */
  quizWords: QuizWord[];
  distractors: QuizWord[];
  random: RandomSource;
}

function buildListenPick({
  word,
  quizWords,
  distractors,
  random,
}: BuilderInput): Question | undefined {
  const candidates = [
    ...shuffleItems(quizWords, random),
    ...shuffleItems(distractors, random),
  ].filter(candidate => !areConfusable(word, candidate));
  // The closest sound is always an option, so that minimal pairs are contrasted.
  const closest = sortByKey(candidates, ({roman}) =>
    distance(roman, word.roman),
  ).slice(0, 1);
  const options = selectDistinctWords(
    [word, ...closest, ...candidates],
    OPTION_COUNT,
  );
  return options.length < MIN_CHOICE_COUNT
    ? undefined
    : {
        type: 'listenPick',
        word,
        words: [word],
        options: shuffleItems(options, random),
      };
}

function buildRepeat({word, quizWords, random}: BuilderInput): Question {
  const {example, familiarity} = word;
  if (!example || familiarity !== 'known' || random() >= EXAMPLE_PROBABILITY) {
    return {type: 'repeat', word, words: [word], target: word};
  }
  const otherWords = quizWords.filter(
    other =>
      other !== word &&
      other.familiarity !== 'new' &&
      example.segments.includes(other.lao),
  );
  return {type: 'repeat', word, words: [word, ...otherWords], target: example};
}

function selectBoardWords({
  word,
  quizWords,
  random,
}: BuilderInput): QuizWord[] | undefined {
  const words = selectDistinctWords([word, ...quizWords], PAIR_COUNT);
  return words.length < MIN_CHOICE_COUNT
    ? undefined
    : shuffleItems(words, random);
}

function buildMatch(input: BuilderInput): Question | undefined {
  const words = selectBoardWords(input);
  if (!words) {
    return undefined;
  }
  const meanings = shuffleItems(words, input.random);
  const isAligned = meanings.every((word, index) => word === words[index]);
  return {
    type: 'match',
    words,
    meanings: isAligned ? meanings.reverse() : meanings,
  };
}

function buildMemory(input: BuilderInput): Question | undefined {
  const words = selectBoardWords(input);
  if (!words) {
    return undefined;
  }
  const cards = words.flatMap<BoardCard>(word => [
    {word, side: 'lao'},
    {word, side: 'meaning'},
  ]);
  return {type: 'memory', words, cards: shuffleItems(cards, input.random)};
}

function buildSpell({word, quizWords, random}: BuilderInput): Question {
  const letters = splitLetters(word.lao);
  const otherLetters = [
    ...new Set(quizWords.flatMap(({lao}) => splitLetters(lao))),
  ].filter(letter => !letters.includes(letter));
  const distractorTiles = shuffleItems(otherLetters, random).slice(
    0,
    DISTRACTOR_TILE_COUNT,
  );
  return {
    type: 'spell',
    word,
    words: [word],
    tiles: shuffleItems([...letters, ...distractorTiles], random),
  };
}

function buildHandwrite({word}: BuilderInput): Question | undefined {
  const {teaches, lao} = word;
  const taughtSymbols = teaches && 'symbol' in teaches ? [teaches.symbol] : [];
  const letter = [...taughtSymbols, ...splitLetters(lao)].find(
    hasLetterTemplate,
  );
  return letter ? {type: 'handwrite', word, words: [word], letter} : undefined;
}

/** A builder returns `undefined` when its type does not suit the word. Any word can be spelt. */
export const QUESTION_BUILDERS: Record<
  QuestionType,
  (input: BuilderInput) => Question | undefined
> = {
  listenPick: buildListenPick,
  repeat: buildRepeat,
  match: buildMatch,
  spell: buildSpell,
  memory: buildMemory,
  handwrite: buildHandwrite,
};

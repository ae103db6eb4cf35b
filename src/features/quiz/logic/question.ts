import type {StudySubject, WordAnswer} from '@features/progress';
import type {QuestionType} from '@core/api';

import type {QuizWord, SpokenText} from './quizWord';

/** What a level or a practice session asks. */
export interface QuizPlan {
  /** In order of priority. */
  words: QuizWord[];
  /** Further words that may serve as wrong options. */
  distractors: QuizWord[];
  questionTypes: QuestionType[];
  questionCount: number;
  subject: StudySubject;
}

export interface Availability {
  /** False without the microphone or the server's speech recognition. */
  canSpeak: boolean;
  /** The Lao texts that cannot be played. */
  inaudibleTexts: string[];
}

type CardSide = 'lao' | 'meaning';

export interface BoardCard {
  word: QuizWord;
  side: CardSide;
}

/** The player's progress on a match or memory board. */
export interface Board {
  selectedCard?: BoardCard;
  /** The two cards of the last move if they do not match, and otherwise empty. */
  wrongPair: BoardCard[];
  matchedWordIds: string[];
  mistakenWordIds: string[];
}

export const INITIAL_BOARD: Board = {
  wrongPair: [],
  matchedWordIds: [],
  mistakenWordIds: [],
};

interface QuestionFields {
  listenPick: {word: QuizWord; options: QuizWord[]};
  /** `target` is the word or its example. */
  repeat: {word: QuizWord; target: SpokenText};
  /** `meanings` is `words` in the order of the second column. */
  match: {meanings: QuizWord[]};
  spell: {word: QuizWord; tiles: string[]};
  memory: {cards: BoardCard[]};
  handwrite: {word: QuizWord; letter: string};
}

export type Question<Type extends QuestionType = QuestionType> = {
  [Name in Type]: QuestionFields[Name] & {
    type: Name;
    /** The words that the answer counts for. */
    words: QuizWord[];
  };
}[Type];

export interface Outcome {
  isCorrect: boolean;
  wordAnswers: WordAnswer[];
  /** Interface text that says why, such as the missing mark. */
  explanation?: string;
  /** Follow the explanation as their own text: after another script, a mark can slip off its dotted circle. */
  explainedLetters?: string[];
}

/** A board is one question, which is correct when none of its words was mistaken. */
export function gradeBoard(
  words: QuizWord[],
  mistakenWordIds: string[],
): Outcome {
  return {
    isCorrect: mistakenWordIds.length === 0,
    wordAnswers: words.map(({id}) => ({
      wordId: id,
      isCorrect: !mistakenWordIds.includes(id),
    })),
  };
}

export function gradeWord({id}: QuizWord, isCorrect: boolean): Outcome {
  return {isCorrect, wordAnswers: [{wordId: id, isCorrect}]};
}

/** Returns the right answer to show. For a board, that is its mistaken words. */
export function listSolutions(
  question: Question,
  {wordAnswers}: Outcome,
): SpokenText[] {
  if (question.type === 'repeat') {
    return [question.target];
  }
  return 'word' in question
    ? [question.word]
    : question.words.filter(({id}) =>
        wordAnswers.some(answer => answer.wordId === id && !answer.isCorrect),
      );
}

export function isAnswerable(
  question: Question,
  {canSpeak, inaudibleTexts}: Availability,
): boolean {
  switch (question.type) {
    case 'listenPick':
      return !inaudibleTexts.includes(question.word.lao);
    case 'repeat':
      return canSpeak && !inaudibleTexts.includes(question.target.lao);
    default:
      return true;
  }
}

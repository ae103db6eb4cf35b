import type {WordAnswer} from '@features/progress';

import type {Outcome} from './question';
import type {QuizWord} from './quizWord';

export interface WeakWord {
  word: QuizWord;
  pronScore?: number;
}

export interface QuizResult {
  correctCount: number;
  /** In percent. */
  accuracy: number;
  durationSec: number;
  weakWords: WeakWord[];
}

/** Returns one answer per word: correct only if all its answers were, with its lowest score. */
export function mergeWordAnswers(outcomes: Outcome[]): WordAnswer[] {
  const allAnswers = outcomes.flatMap(({wordAnswers}) => wordAnswers);
  return [...new Set(allAnswers.map(({wordId}) => wordId))].map(wordId => {
    const answers = allAnswers.filter(answer => answer.wordId === wordId);
    const scores = answers.flatMap(({pronScore}) => pronScore ?? []);
    return {
      wordId,
      isCorrect: answers.every(({isCorrect}) => isCorrect),
      pronScore: scores.length > 0 ? Math.min(...scores) : undefined,
    };
  });
}

export function summarizeQuiz(
  words: QuizWord[],
  outcomes: Outcome[],
  durationSec: number,
): QuizResult {
  const correctCount = outcomes.filter(({isCorrect}) => isCorrect).length;
  const weakWords = mergeWordAnswers(outcomes)
    .filter(({isCorrect}) => !isCorrect)
    .map(({wordId, pronScore}) => ({
      word: words.find(({id}) => id === wordId)!,
      pronScore,
    }));
  return {
    correctCount,
    accuracy: Math.round((100 * correctCount) / outcomes.length),
    durationSec,
    weakWords,
  };
}

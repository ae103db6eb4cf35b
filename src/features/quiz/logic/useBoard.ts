import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {type Board, type BoardCard, gradeBoard, type Outcome} from './question';
import type {QuizWord} from './quizWord';
import {useQuizAudio} from './useQuizAudio';

/** A wrong pair is shown for this long, unless the player moves first. */
const WRONG_PAIR_TIMEOUT_MS = 1400;

/** Holds a match or memory board: speaks its cards, clears a wrong pair and grades the last move. */
export function useBoard<State extends Board>(
  initialBoard: State,
  words: QuizWord[],
  onAnswer: (outcome: Outcome) => void,
): [State, (nextBoard: State, movedCard: BoardCard) => void] {
  const {t} = useTranslation();
  const {playText} = useQuizAudio();
  const [board, setBoard] = useState(initialBoard);

  useEffect(() => {
    if (board.wrongPair.length === 0) {
      return undefined;
    }
    const timer = setTimeout(
      () => setBoard({...board, wrongPair: []}),
      WRONG_PAIR_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [board]);

  const applyMove = (nextBoard: State, {word, side}: BoardCard): void => {
    const {matchedWordIds, mistakenWordIds} = nextBoard;
    setBoard(nextBoard);
    if (matchedWordIds.length === words.length) {
      const outcome = gradeBoard(words, mistakenWordIds);
      onAnswer({
        ...outcome,
        explanation: outcome.isCorrect ? undefined : t('quiz.mismatched'),
      });
    } else if (side === 'lao' || matchedWordIds.includes(word.id)) {
      playText(word);
    }
  };
  return [board, applyMove];
}

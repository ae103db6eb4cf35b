import type {QuestionType} from '@core/api';

import type {Outcome, Question} from '../logic/question';

export interface QuestionProps<Type extends QuestionType = QuestionType> {
  question: Question<Type>;
  /** Set once the question is answered. */
  outcome?: Outcome;
  onAnswer: (outcome: Outcome) => void;
  /** These replace this question, and later ones like it, without penalty. */
  onCannotListen: () => void;
  onCannotSpeak: () => void;
}

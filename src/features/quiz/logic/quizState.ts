import {generateQuestions} from './generateQuestions';
import {
  type Availability,
  isAnswerable,
  type Outcome,
  type Question,
  type QuizPlan,
} from './question';
import type {QuizWord} from './quizWord';

/** New words come in groups, so that a question is not simply about the word just shown. */
const INTRODUCTION_GROUP_SIZE = 2;

export interface QuizSetup {
  plan: QuizPlan;
  availability: Availability;
  seed: number;
}

export interface QuizState extends QuizSetup {
  questions: Question[];
  questionIndex: number;
  /** Increases whenever the current question is replaced. */
  replacementCount: number;
  /** One for each answered question. */
  outcomes: Outcome[];
  /** The words to show before the current question. */
  pendingIntroductions: QuizWord[];
  introducedWords: QuizWord[];
}

export type QuizAction =
  | {type: 'finishIntroduction'}
  | {type: 'answerQuestion'; question: Question; outcome: Outcome}
  | {type: 'showNextQuestion'}
  | {type: 'restrictAvailability'; restriction: Partial<Availability>};

function queueIntroductions(state: QuizState): QuizState {
  const {questions, questionIndex, introducedWords} = state;
  const listNewWords = (endIndex?: number): QuizWord[] =>
    [
      ...new Set(
        questions.slice(questionIndex, endIndex).flatMap(({words}) => words),
      ),
    ].filter(
      word => word.familiarity === 'new' && !introducedWords.includes(word),
    );
  const requiredCount = listNewWords(questionIndex + 1).length;
  const count =
    requiredCount > 0 ? Math.max(requiredCount, INTRODUCTION_GROUP_SIZE) : 0;
  return {...state, pendingIntroductions: listNewWords().slice(0, count)};
}

export function createQuizState(setup: QuizSetup): QuizState {
  return queueIntroductions({
    ...setup,
    questions: generateQuestions(setup.plan, setup.availability, setup.seed),
    questionIndex: 0,
    replacementCount: 0,
    outcomes: [],
    pendingIntroductions: [],
    introducedWords: [],
  });
}

/** Replaces the remaining questions, from the first one that can no longer be answered. */
function restrictAvailability(
  state: QuizState,
  {canSpeak = true, inaudibleTexts = []}: Partial<Availability>,
): QuizState {
  const {plan, seed, questions, outcomes, questionIndex} = state;
  const availability = {
    canSpeak: canSpeak && state.availability.canSpeak,
    inaudibleTexts: [...state.availability.inaudibleTexts, ...inaudibleTexts],
  };
  const replacedIndex = questions.findIndex(
    (question, index) =>
      index >= outcomes.length && !isAnswerable(question, availability),
  );
  if (replacedIndex === -1) {
    return {...state, availability};
  }
  const nextState = {
    ...state,
    availability,
    questions: generateQuestions(
      plan,
      availability,
      seed,
      questions.slice(0, replacedIndex),
    ),
  };
  return replacedIndex === questionIndex
    ? queueIntroductions({
        ...nextState,
        replacementCount: state.replacementCount + 1,
      })
    : nextState;
}

/** Ignores a second answer or a second Continue, as a double tap sends them. */
export function reduceQuiz(state: QuizState, action: QuizAction): QuizState {
  const {questions, questionIndex, outcomes, pendingIntroductions} = state;
  const isAnswered = outcomes.length > questionIndex;
  switch (action.type) {
    case 'finishIntroduction':
      return {
        ...state,
        introducedWords: [
          ...state.introducedWords,
          ...pendingIntroductions.slice(0, 1),
        ],
        pendingIntroductions: pendingIntroductions.slice(1),
      };
    case 'answerQuestion':
      return isAnswered || action.question !== questions[questionIndex]
        ? state
        : {...state, outcomes: [...outcomes, action.outcome]};
    case 'showNextQuestion':
      return isAnswered
        ? queueIntroductions({...state, questionIndex: questionIndex + 1})
        : state;
    case 'restrictAvailability':
      return restrictAvailability(state, action.restriction);
  }
}

/** Returns the number of correct answers since the last wrong one. */
export function countConsecutiveCorrect(outcomes: Outcome[]): number {
  return outcomes.reduce(
    (count, {isCorrect}) => (isCorrect ? count + 1 : 0),
    0,
  );
}

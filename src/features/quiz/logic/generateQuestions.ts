import type {QuestionType} from '@core/api';
import type {RandomSource} from '@core/services';

import {
  type Availability,
  isAnswerable,
  type Question,
  type QuizPlan,
} from './question';
import {QUESTION_BUILDERS} from './questionBuilders';
import type {QuizWord} from './quizWord';
import {createSeededRandom, shuffleItems, sortByKey} from './random';

/** From the easiest to the hardest. */
export const QUESTION_TYPES: QuestionType[] = [
  'listenPick',
  'match',
  'repeat',
  'memory',
  'handwrite',
  'spell',
];

/** Relative frequency. Quick questions come more often than slow ones. */
const TYPE_WEIGHTS: Record<QuestionType, number> = {
  listenPick: 4,
  match: 2,
  repeat: 3,
  memory: 1,
  handwrite: 2,
  spell: 3,
};

/** These need no audio, microphone or server. */
const SUBSTITUTE_TYPES: QuestionType[] = ['match', 'memory', 'spell'];
/** Substitutes are added while fewer of a plan's types than this are available. */
const MIN_TYPE_COUNT = 3;

/** What makes a word a worse choice for the next question. */
const WORD_COSTS = {
  askedOnBoard: 1,
  askedAlone: 3,
  askedWithSameType: 3,
  tooLongToSpell: 20,
};
const MAX_SPELLING_LENGTH = 9;

interface GenerationContext {
  plan: QuizPlan;
  availability: Availability;
  random: RandomSource;
  previousQuestions: Question[];
}

function calculateWordCost(
  word: QuizWord,
  type: QuestionType,
  previousQuestions: Question[],
): number {
  const isTooLong = type === 'spell' && word.lao.length > MAX_SPELLING_LENGTH;
  let cost = isTooLong ? WORD_COSTS.tooLongToSpell : 0;
  for (const question of previousQuestions) {
    if (question.words.includes(word)) {
      cost +=
        'word' in question ? WORD_COSTS.askedAlone : WORD_COSTS.askedOnBoard;
      cost += question.type === type ? WORD_COSTS.askedWithSameType : 0;
    }
  }
  return cost;
}

/** Returns an answerable question of `type` on the least asked word that has one. */
function buildCandidate(
  type: QuestionType,
  {plan, availability, random, previousQuestions}: GenerationContext,
): Question | undefined {
  const {words, distractors} = plan;
  const quizWords = sortByKey(words, word =>
    calculateWordCost(word, type, previousQuestions),
  );
  for (const word of quizWords) {
    const question = QUESTION_BUILDERS[type]({
      word,
      quizWords,
      distractors,
      random,
    });
    if (question && isAnswerable(question, availability)) {
      return question;
    }
  }
  return undefined;
}

/** Returns one question for each available type. */
function buildCandidates(context: GenerationContext): Question[] {
  const {questionTypes} = context.plan;
  const candidates = QUESTION_TYPES.filter(type =>
    questionTypes.includes(type),
  ).flatMap(type => buildCandidate(type, context) ?? []);
  const missingCount =
    Math.min(questionTypes.length, MIN_TYPE_COUNT) - candidates.length;
  if (missingCount <= 0) {
    return candidates;
  }
  const substitutes = SUBSTITUTE_TYPES.filter(
    type => !questionTypes.includes(type),
  ).flatMap(type => buildCandidate(type, context) ?? []);
  return [...candidates, ...substitutes.slice(0, missingCount)];
}

/** Starts with the easiest type, then takes the least used one that differs from the previous one. */
function selectNextQuestion(context: GenerationContext): Question {
  const {previousQuestions, random} = context;
  const candidates = buildCandidates(context);
  const previousType = previousQuestions.at(-1)?.type;
  if (!previousType || candidates.length === 1) {
    return candidates[0]!;
  }
  const calculateUsage = ({type}: Question): number =>
    previousQuestions.filter(question => question.type === type).length /
    TYPE_WEIGHTS[type];
  const alternatives = candidates.filter(({type}) => type !== previousType);
  return sortByKey(shuffleItems(alternatives, random), calculateUsage)[0]!;
}

/** Extends `keptQuestions` to the plan's question count. Equal arguments give equal questions. */
export function generateQuestions(
  plan: QuizPlan,
  availability: Availability,
  seed: number,
  keptQuestions: Question[] = [],
): Question[] {
  const random = createSeededRandom(seed);
  const questions = [...keptQuestions];
  while (questions.length < plan.questionCount) {
    questions.push(
      selectNextQuestion({
        plan,
        availability,
        random,
        previousQuestions: questions,
      }),
    );
  }
  return questions;
}

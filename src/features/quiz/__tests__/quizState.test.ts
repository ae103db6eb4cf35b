import fc from 'fast-check';

import {createPlan, FULL_AVAILABILITY, STARTER_WORDS} from '@test/quizFixtures';

import {gradeBoard, gradeWord} from '../logic/question';
import {mergeWordAnswers} from '../logic/quizResult';
import {
  countConsecutiveCorrect,
  createQuizState,
  type QuizState,
  reduceQuiz,
} from '../logic/quizState';
import {MAX_SEED} from '../logic/random';

const [WORD] = STARTER_WORDS;
const DISABLE_SPEAKING = {
  type: 'restrictAvailability',
  restriction: {canSpeak: false},
};

function startQuiz(planOverrides = {}, seed = 1) {
  return createQuizState({
    plan: createPlan(planOverrides),
    availability: FULL_AVAILABILITY,
    seed,
  });
}

function answerQuestion(
  state: QuizState,
  question = state.questions[state.questionIndex],
) {
  return reduceQuiz(state, {
    type: 'answerQuestion',
    question,
    outcome: gradeBoard(question.words, []),
  });
}

it('introduces each new word once before it is asked, also after a replacement', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 1, max: MAX_SEED}),
      fc.nat(9),
      (seed, replacementIndex) => {
        let state = startQuiz({}, seed);
        const shownIds = [];
        for (let index = 0; index < 10; index++) {
          state =
            index === replacementIndex
              ? reduceQuiz(state, DISABLE_SPEAKING)
              : state;
          while (state.pendingIntroductions.length > 0) {
            shownIds.push(state.pendingIntroductions[0].id);
            state = reduceQuiz(state, {type: 'finishIntroduction'});
          }
          expect(shownIds).toEqual(
            expect.arrayContaining(
              state.questions[index].words.map(({id}) => id),
            ),
          );
          state = reduceQuiz(answerQuestion(state), {type: 'showNextQuestion'});
        }
        expect(new Set(shownIds).size).toBe(shownIds.length);
      },
    ),
    {seed: 8, numRuns: 40},
  );
});

it('does not introduce a word that has been answered before', () => {
  const words = STARTER_WORDS.map(word => ({...word, familiarity: 'learning'}));

  expect(startQuiz({words}).pendingIntroductions).toEqual([]);
});

it('counts only the first answer to a question', () => {
  expect(answerQuestion(answerQuestion(startQuiz())).outcomes).toHaveLength(1);
});

it('does not skip an unanswered question', () => {
  expect(
    reduceQuiz(startQuiz(), {type: 'showNextQuestion'}).questionIndex,
  ).toBe(0);
});

it('replaces only the unanswered repeat questions', () => {
  const state = answerQuestion(startQuiz({questionTypes: ['repeat']}));

  const {questions} = reduceQuiz(state, DISABLE_SPEAKING);

  expect(questions).toHaveLength(10);
  expect(questions.filter(({type}) => type === 'repeat')).toEqual([
    state.questions[0],
  ]);
});

it('ignores a late answer to a replaced question', () => {
  const state = startQuiz({questionTypes: ['repeat']});

  expect(
    answerQuestion(reduceQuiz(state, DISABLE_SPEAKING), state.questions[0])
      .outcomes,
  ).toEqual([]);
});

it('restarts the combo after a wrong answer', () => {
  const outcomes = [true, false, true, true].map(isCorrect =>
    gradeWord(WORD, isCorrect),
  );

  expect(countConsecutiveCorrect(outcomes)).toBe(2);
});

it('gives a word one wrong answer when any of its questions was wrong', () => {
  const outcomes = [true, false, true].map(isCorrect =>
    gradeWord(WORD, isCorrect),
  );

  expect(mergeWordAnswers(outcomes)).toEqual([
    {wordId: WORD.id, isCorrect: false},
  ]);
});

it('keeps a word’s lowest pronunciation score of the run', () => {
  const outcomes = [40, 100].map(pronScore => ({
    wordAnswers: [{wordId: WORD.id, pronScore}],
  }));

  expect(mergeWordAnswers(outcomes)[0].pronScore).toBe(40);
});

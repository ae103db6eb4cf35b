import fc from 'fast-check';

import {STARTER_COURSE} from '@features/courses';
import {
  createPlan,
  FULL_AVAILABILITY,
  readCourseUnits,
  STARTER_WORDS,
} from '@test/quizFixtures';

import {generateQuestions} from '../logic/generateQuestions';
import type {Question, QuizPlan} from '../logic/question';
import {MAX_SEED} from '../logic/random';
import {splitLetters} from '../logic/spelling';

const PROPERTY_OPTIONS = {seed: 8, numRuns: 3};
const seeds = fc.integer({min: 1, max: MAX_SEED});

/** Every level of every course: three thirds of each unit, then the whole unit. */
let levelPlans: QuizPlan[];

beforeAll(async () => {
  levelPlans = (await readCourseUnits()).flatMap(words =>
    STARTER_COURSE.manifest.levels.map(({questionTypes}, index) =>
      createPlan({
        questionTypes,
        distractors: words,
        words:
          index < 3
            ? words.slice(
                (index * words.length) / 3,
                ((index + 1) * words.length) / 3,
              )
            : words,
      }),
    ),
  );
});

function assertForEveryLevel(
  assertLevel: (questions: Question[], plan: QuizPlan) => void,
  getAvailability = (_plan: QuizPlan) => FULL_AVAILABILITY,
) {
  expect(levelPlans.length).toBeGreaterThan(0);
  fc.assert(
    fc.property(seeds, seed => {
      for (const plan of levelPlans) {
        assertLevel(generateQuestions(plan, getAvailability(plan), seed), plan);
      }
    }),
    PROPERTY_OPTIONS,
  );
}

function collectTypes(questions: Question[]) {
  return new Set(questions.map(({type}) => type));
}

function generateFirstQuestion(overrides: Partial<QuizPlan>) {
  return generateQuestions(createPlan(overrides), FULL_AVAILABILITY, 1)[0];
}

describe('every level of every course', () => {
  it('has 10 questions that use exactly its types', () => {
    assertForEveryLevel((questions, plan) => {
      expect(questions).toHaveLength(10);
      expect(collectTypes(questions)).toEqual(new Set(plan.questionTypes));
    });
  });

  it('never asks one type twice in a row', () => {
    assertForEveryLevel(questions => {
      expect(
        questions.filter(
          ({type}, index) => type === questions[index - 1]?.type,
        ),
      ).toEqual([]);
    });
  });

  it('asks each of its words, or 10 different ones in a review', () => {
    assertForEveryLevel((questions, plan) => {
      const askedWords = new Set(questions.flatMap(({words}) => words));
      expect(askedWords.size).toBeGreaterThanOrEqual(
        Math.min(plan.words.length, 10),
      );
    });
  });

  it.each(['lao', 'roman', 'zh', 'en'])(
    'has four options or pairs that differ in %s',
    field => {
      assertForEveryLevel(questions => {
        const choiceLists = questions
          .filter(({type}) => ['listenPick', 'match', 'memory'].includes(type))
          .map(({options, words}) => options ?? words);
        for (const choices of choiceLists) {
          expect(new Set(choices.map(word => word[field])).size).toBe(4);
        }
      });
    },
  );

  it('offers a tile for each letter of a word to spell', () => {
    assertForEveryLevel(questions => {
      for (const {word, tiles} of questions.filter(
        ({type}) => type === 'spell',
      )) {
        const letters = splitLetters(word.lao);
        expect(tiles.filter(tile => letters.includes(tile)).sort()).toEqual(
          letters.sort(),
        );
      }
    });
  });

  it('has 10 questions of at least three silent types without audio', () => {
    assertForEveryLevel(
      questions => {
        const types = collectTypes(questions);
        expect(questions).toHaveLength(10);
        expect(types.size).toBeGreaterThanOrEqual(3);
        expect(types).not.toContain('listenPick');
        expect(types).not.toContain('repeat');
      },
      ({words}) => ({
        canSpeak: true,
        inaudibleTexts: words.map(({lao}) => lao),
      }),
    );
  });
});

it('generates the same questions from the same seed', () => {
  expect(generateQuestions(createPlan(), FULL_AVAILABILITY, 42)).toEqual(
    generateQuestions(createPlan(), FULL_AVAILABILITY, 42),
  );
});

it('generates other questions from another seed', () => {
  expect(generateQuestions(createPlan(), FULL_AVAILABILITY, 42)).not.toEqual(
    generateQuestions(createPlan(), FULL_AVAILABILITY, 43),
  );
});

it.each([
  ['sound', {roman: STARTER_WORDS[0].roman}],
  ['Chinese meaning', {zh: STARTER_WORDS[0].zh}],
  ['English sense', {en: `greetings; ${STARTER_WORDS[0].en}`}],
  ['picture', {illustration: STARTER_WORDS[0].illustration}],
])('offers no option that shares the answer’s %s', (_, sharedFields) => {
  const confusableWord = {...STARTER_WORDS[1], ...sharedFields};

  const {options} = generateFirstQuestion({
    words: [STARTER_WORDS[0], confusableWord],
  });

  expect(options).toHaveLength(4);
  expect(options).not.toContain(confusableWord);
});

it('offers the word that differs only in tone as an option', () => {
  const comeWord = {...STARTER_WORDS[0], lao: 'ມາ', roman: 'máa'};
  const horseWord = {...STARTER_WORDS[1], lao: 'ມ້າ', roman: 'mâa'};

  const {options} = generateFirstQuestion({
    words: [comeWord],
    distractors: [...STARTER_WORDS, horseWord],
  });

  expect(options).toContain(horseWord);
});

it('traces the letter that a word teaches', () => {
  const word = {
    ...STARTER_WORDS[0],
    lao: 'ທາງ',
    teaches: {kind: 'final', symbol: 'ງ'},
  };

  expect(
    generateFirstQuestion({words: [word], questionTypes: ['handwrite']}).letter,
  ).toBe('ງ');
});

it.each([
  ['new', false],
  ['known', true],
])(
  'for %s words, asking to repeat an example is %s',
  (familiarity, expected) => {
    const plan = createPlan({
      words: STARTER_WORDS.map(word => ({...word, familiarity})),
      questionTypes: ['repeat'],
    });

    const questions = generateQuestions(plan, FULL_AVAILABILITY, 42);

    expect(questions.some(({word, target}) => target === word.example)).toBe(
      expected,
    );
  },
);

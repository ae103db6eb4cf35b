import fc from 'fast-check';

import {
  MAX_NEW_WORD_COUNT,
  MIN_WORD_COUNT,
  PRACTICE_QUESTION_COUNT,
  selectPracticeWords,
} from '../logic/selectPracticeWords';

const NOW_MS = Date.parse('2027-01-09T12:00Z');
const DAY_MS = 86_400_000;
const UNIT_WORD_IDS = Array.from({length: 20}, (_, index) => `word${index}`);

function createStat(wordId: string, dueInDays: number, correct = 1, wrong = 0) {
  return {
    wordId,
    correct,
    wrong,
    intervalDays: 1,
    dueAt: new Date(NOW_MS + dueInDays * DAY_MS).toISOString(),
  };
}

it('takes the first words of the unit on day one', () => {
  expect(selectPracticeWords([], UNIT_WORD_IDS, NOW_MS)).toEqual(
    UNIT_WORD_IDS.slice(0, MAX_NEW_WORD_COUNT),
  );
});

it('orders due words, then words with wrong > correct, then new words', () => {
  const stats = [
    createStat('weak', 1, 1, 2),
    createStat('even', 1, 2, 2),
    createStat('due', 0),
    createStat('overdue', -3),
  ];

  expect(
    selectPracticeWords(stats, ['even', 'new1', 'new2', 'new3'], NOW_MS),
  ).toEqual(['overdue', 'due', 'weak', 'new1', 'new2', 'new3']);
});

it('adds no new word while due words fill the session', () => {
  const stats = UNIT_WORD_IDS.map(wordId => createStat(wordId, -1));

  expect(selectPracticeWords(stats, ['new'], NOW_MS)).toEqual(
    UNIT_WORD_IDS.slice(0, PRACTICE_QUESTION_COUNT),
  );
});

it('reviews the words that are due next when nothing is due, weak or new', () => {
  const stats = UNIT_WORD_IDS.map((wordId, index) =>
    createStat(wordId, 30 - index),
  );

  expect(selectPracticeWords(stats, UNIT_WORD_IDS, NOW_MS)).toEqual(
    UNIT_WORD_IDS.slice(-MIN_WORD_COUNT).reverse(),
  );
});

it('selects 6 to 15 different words for any history', () => {
  const histories = fc.array(
    fc.tuple(fc.integer({min: -60, max: 60}), fc.nat(5), fc.nat(5)),
    {maxLength: 60, size: 'max'},
  );
  fc.assert(
    fc.property(histories, history => {
      const stats = history.map((fields, index) =>
        createStat(`word${index}`, ...fields),
      );

      const wordIds = selectPracticeWords(stats, UNIT_WORD_IDS, NOW_MS);

      expect(new Set(wordIds).size).toBe(wordIds.length);
      expect(wordIds.length).toBeGreaterThanOrEqual(MIN_WORD_COUNT);
      expect(wordIds.length).toBeLessThanOrEqual(PRACTICE_QUESTION_COUNT);
    }),
    {seed: 8},
  );
});

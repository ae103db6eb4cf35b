import starterUnit from '../../src/features/courses/generated/starterUnit.json';

const WEAK_WORD_COUNT = 3;

/** Makes every word of the bundled unit overdue, and the first few weak. */
export const DUE_WORD_RECORDS = Object.fromEntries(
  starterUnit.words.map(({id}, index) => [
    `wordStats/${id}`,
    {
      wordId: id,
      correct: 1,
      wrong: index < WEAK_WORD_COUNT ? 2 : 0,
      intervalDays: 1,
      dueAt: '2020-01-01T00:00:00.000Z',
    },
  ]),
);

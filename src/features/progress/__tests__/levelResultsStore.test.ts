import {createTestServices} from '@test/createTestServices';

import {
  calculateStarCount,
  getLevelResultsStore,
} from '../logic/levelResultsStore';

function recordScores(...scores) {
  const {recordAttempt} = getLevelResultsStore(createTestServices()).getState();
  return scores.map(score => recordAttempt('level', score)).at(-1);
}

it.each([
  [59, 0],
  [60, 1],
  [79, 1],
  [80, 2],
  [94, 2],
  [95, 3],
])('gives a score of %i exactly %i stars', (score, expectedCount) => {
  expect(calculateStarCount(score)).toBe(expectedCount);
});

it('keeps bestStars when a replay scores lower', () => {
  expect(recordScores(90, 50)).toMatchObject({
    bestStars: 2,
    lastScore: 50,
    attempts: 2,
  });
});

it('does not clear a level without a star', () => {
  expect(recordScores(50).clearedAt).toBeUndefined();
});

it('keeps a level cleared after a failed replay', () => {
  expect(recordScores(60, 0).clearedAt).toEqual(expect.any(String));
});

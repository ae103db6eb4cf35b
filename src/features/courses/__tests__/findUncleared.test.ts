import {findUncleared} from '../logic/findUncleared';

const UNITS = ['a', 'b', 'c'].map(id => ({id, levelIds: [id]}));

it.each([
  ['stays at an uncleared start', 'b', '', 'b'],
  ['skips cleared units', 'a', 'ab', 'c'],
  ['continues from the beginning after the last unit', 'c', 'ac', 'b'],
  ['finds nothing when every unit is cleared', 'b', 'abc', undefined],
])('%s', (_, startId, clearedIds, expectedId) => {
  const unit = findUncleared(UNITS, startId, ([levelId]) =>
    clearedIds.includes(levelId),
  );

  expect(unit?.id).toBe(expectedId);
});

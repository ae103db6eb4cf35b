import {arrangeCatalogue} from '../logic/arrangeCatalogue';

const COURSES = [
  'travel',
  'business',
  'business',
  'medical',
  'pronunciation',
].map(category => ({category}));

it.each([
  [2, [['travel'], ['business'], ['medical', 'pronunciation']]],
  [1, [['travel'], ['business'], ['medical'], ['pronunciation']]],
])('keeps each category together in %i columns', (columnCount, expected) => {
  const rows = arrangeCatalogue(COURSES, columnCount);

  expect(rows.map(row => row.map(group => group.category))).toEqual(expected);
});

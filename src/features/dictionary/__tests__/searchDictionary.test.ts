import fc from 'fast-check';

import {loadDictionary} from '@core/dictionary';

import {createSearchIndex, searchDictionary} from '../logic/searchDictionary';

let searchIndex;

beforeAll(async () => {
  searchIndex = createSearchIndex(await loadDictionary());
});

function listTopResults(query, count) {
  return searchDictionary(searchIndex, query).slice(0, count);
}

it.each([
  '多少',
  'duoshao',
  'duo shao',
  'duo1shao3',
  'duōshǎo',
  ' DuoShao ',
  'ｄｕｏｓｈａｏ',
])('ranks 多少 first for "%s"', query => {
  expect(listTopResults(query, 1)).toMatchObject([{zh: '多少'}]);
});

it.each([
  ['sabaidee', 'ສະບາຍດີ'],
  ['sabaidi', 'ສະບາຍດີ'],
  ['sabaidy', 'ສະບາຍດີ'],
  ['khop jai', 'ຂອບໃຈ'],
  ['kop chai', 'ຂອບໃຈ'],
  ['khob jai', 'ຂອບໃຈ'],
  ['bor pen nyang', 'ບໍ່ເປັນຫຍັງ'],
  ['khao niao', 'ເຂົ້າໜຽວ'],
  ['mango', 'ໝາກມ່ວງ'],
  ['ຫມາກມ່ວງ', 'ໝາກມ່ວງ'],
  ['ໝາກມວງ', 'ໝາກມ່ວງ'],
  ['醫院', 'ໂຮງໝໍ'],
])('for "%s" ranks %s first', (query, lao) => {
  expect(listTopResults(query, 1)).toMatchObject([{lao}]);
});

it('reads v as ü', () => {
  expect(listTopResults('lvse', 1)).toMatchObject([{zh: '绿色'}]);
});

it.each([
  ['mai3', '买'],
  ['mai4', '卖'],
])('for %s ranks the word with that tone first', (query, zh) => {
  expect(listTopResults(query, 1)).toMatchObject([{zh}]);
});

it('keeps Lao words with different vowels apart', () => {
  expect(listTopResults('ປູ', 10).map(result => result.lao)).not.toContain('ປີ');
});

it.each(['|', '?', '123', '😀'])('finds nothing for "%s"', query => {
  expect(searchDictionary(searchIndex, query)).toEqual([]);
});

it('finds every entry by its Chinese and by its Lao headword', () => {
  const {entries} = searchIndex.dictionary;
  fc.assert(
    fc.property(
      fc.nat(entries.length - 1),
      fc.constantFrom('zh', 'lao'),
      (index, side) => {
        expect(searchDictionary(searchIndex, entries[index][side])).toContain(
          entries[index],
        );
      },
    ),
    {seed: 1, numRuns: 300},
  );
});

import * as stringTables from '../strings';

const STRINGS = Object.entries(stringTables).flatMap(([tableName, table]) =>
  Object.entries(table).map(([key, texts]) => ({
    key: `${tableName}.${key}`,
    ...texts,
  })),
);

function listKeysWhere(predicate) {
  return STRINGS.filter(predicate).map(({key}) => key);
}

function listPlaceholders(text) {
  return (text.match(/{{\w+}}/g) ?? []).sort().join();
}

it('has every string in all three languages', () => {
  expect(listKeysWhere(({zh, en, lo}) => !zh || !en || !lo)).toEqual([]);
});

it('uses the same placeholders in every language', () => {
  expect(
    listKeysWhere(
      ({zh, en, lo}) => new Set([zh, en, lo].map(listPlaceholders)).size > 1,
    ),
  ).toEqual([]);
});

it('has no Thai or Han character in a Lao string', () => {
  expect(
    listKeysWhere(({lo}) => /[\u0E00-\u0E7F\u4E00-\u9FFF]/.test(lo)),
  ).toEqual([]);
});

it('has both plural forms of a counted string', () => {
  const listStems = suffix =>
    listKeysWhere(({key}) => key.endsWith(suffix)).map(key =>
      key.replace(suffix, ''),
    );

  expect(listStems('_one')).toEqual(listStems('_other'));
});

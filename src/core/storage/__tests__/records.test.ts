import {z} from 'zod';

import {createTestServices} from '@test/createTestServices';
import {createMemoryStorage} from '@test/memoryStorage';

import {createId, getInstallId} from '../ids';
import {openRecordTable} from '../records';

const NEWER_VALUE = '{"version":2,"data":"newer"}';

function openTable(values) {
  const storage = createMemoryStorage({installId: 'install', ...values});
  const table = openRecordTable(createTestServices({storage}), {
    name: 'notes',
    version: 1,
    schema: z.string(),
  });
  return {storage, table};
}

it.each([
  ['broken JSON', '{"version":1,'],
  ['a wrong shape', '{"version":1,"data":7}'],
  ['a newer version', NEWER_VALUE],
])('reads the other records when one has %s', (_, json) => {
  const {table} = openTable({
    'install/notes/a': json,
    'install/notes/b': '{"version":1,"data":"intact"}',
  });

  expect(table.readAll()).toEqual(['intact']);
});

it('keeps a newer value under a backup key when its record is written', () => {
  const {storage, table} = openTable({'install/notes/a': NEWER_VALUE});

  table.write('a', 'replacement');

  expect(storage.getString('backup/install/notes/a/0')).toBe(NEWER_VALUE);
});

it('never overwrites an earlier backup', () => {
  const {storage, table} = openTable({
    'install/notes/a': 'second',
    'backup/install/notes/a/0': 'first',
  });

  table.read('a');

  expect(
    [0, 1].map(index => storage.getString(`backup/install/notes/a/${index}`)),
  ).toEqual(['first', 'second']);
});

it('keeps the install ID across starts', () => {
  const storage = createMemoryStorage();

  expect(getInstallId(createTestServices({storage}))).toBe(
    getInstallId(createTestServices({storage})),
  );
});

it('creates IDs that sort by time', () => {
  const ids = [35, 36, 1e12].map(timeMs =>
    createId(createTestServices({clock: {now: () => timeMs}})),
  );

  expect([...ids].sort()).toEqual(ids);
});

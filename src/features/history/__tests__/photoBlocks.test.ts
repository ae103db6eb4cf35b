import {CANNED_PHOTO} from '@dev/cannedResponses';
import {createTestServices} from '@test/createTestServices';
import fixture from '@test/fixtures/storage/photo.json';
import {createServicesFromFixture} from '@test/storageFixture';

import {getHistoryStore} from '../logic/historyStore';

const TRANSLATED_PHOTO = {
  photo: {path: '/cache/a.jpg', width: 800, height: 600},
  direction: 'zh-lo',
  blocks: CANNED_PHOTO.blocks,
};

async function savePhoto() {
  const services = createTestServices();
  const store = getHistoryStore(services);
  await services.files.writeBytes('/cache/a.jpg', new Uint8Array([1]));
  await store.getState().addPhoto(TRANSLATED_PHOTO);
  const history = store.getState();
  return {...services, history, id: history.translationIds[0]};
}

it('opens a stored photo whole', () => {
  const history = getHistoryStore(
    createServicesFromFixture(fixture),
  ).getState();

  expect(history.readPhoto('p1')).toEqual({
    photo: {path: '/files/photos/p1.jpg', width: 800, height: 600},
    direction: 'zh-lo',
    blocks: fixture['photoBlocks/p1'].data.blocks,
  });
});

it('links each block to its translation', async () => {
  const {history, id} = await savePhoto();

  expect(history.readPhoto(id).blocks).toEqual(
    CANNED_PHOTO.blocks.map(block => ({...block, translationId: id})),
  );
});

it('keeps the photo when the cache is emptied', async () => {
  const {files, history, id} = await savePhoto();
  await files.removePath('/cache');

  expect(await files.exists(history.readPhoto(id).photo.path)).toBe(true);
});

it.each(['deleteTranslation', 'clearTranslations'])(
  'removes the blocks and the file in %s',
  async action => {
    const {files, storage, history, id} = await savePhoto();
    history[action](id);

    expect(storage.getAllKeys()).toEqual(['installId']);
    expect(await files.listDirectory('/files/photos')).toEqual([]);
  },
);

it('adds no record when the photo cannot be copied', async () => {
  const store = getHistoryStore(createTestServices());

  await expect(store.getState().addPhoto(TRANSLATED_PHOTO)).rejects.toThrow();
  expect(store.getState().translationIds).toEqual([]);
});

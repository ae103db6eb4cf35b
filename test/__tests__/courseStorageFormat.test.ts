import {
  getCatalogueStore,
  getLatestUnitStore,
  getVideoProgressStore,
  loadCourse,
} from '@features/courses';
import {getDownloadsStore} from '@features/downloads';

import fixture from '../fixtures/storage/courses.json';
import {createServicesFromFixture} from '../storageFixture';

it.each([
  ['catalogue', getCatalogueStore, 'courses'],
  ['downloads/travel', getDownloadsStore, 'downloadsByCourseId.travel'],
  ['latestUnit', getLatestUnitStore, 'latestUnit'],
  ['videoProgress/v1', getVideoProgressStore, 'progressByVideoId.v1'],
])('opens the stored %s whole', (key, getStore, statePath) => {
  const store = getStore(createServicesFromFixture(fixture));

  expect(store.getState()).toHaveProperty(statePath, fixture[key].data);
});

it('opens the cached manifest whole', async () => {
  const {manifest} = await loadCourse(
    createServicesFromFixture(fixture),
    'travel',
  );

  expect(manifest).toEqual(fixture['manifests/travel'].data.manifest);
});

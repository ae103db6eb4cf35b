import {downloadCannedCourse, publishCannedCourse} from '@test/coursePackage';
import {createTestServices} from '@test/createTestServices';

import {getCatalogueStore} from '../logic/catalogueStore';
import {loadCourse, STARTER_COURSE} from '../logic/loadCourse';

let services;

const refreshCatalogue = () =>
  getCatalogueStore(services).getState().refreshCatalogue();
const loadVersion = async () =>
  (await loadCourse(services, 'travel')).manifest.version;

beforeEach(() => {
  services = createTestServices();
});

it('prefers the downloaded package to a newer server version', async () => {
  await downloadCannedCourse(services);
  publishCannedCourse(services, 2);

  expect(await loadVersion()).toBe(1);
});

it('sends no request while the cached copy matches the catalogue', async () => {
  const fetchCourse = jest.spyOn(services.api, 'fetchCourse');
  await refreshCatalogue();

  await loadVersion();
  await loadVersion();

  expect(fetchCourse).toHaveBeenCalledTimes(1);
});

it('replaces the cached copy when the catalogue has changed', async () => {
  await refreshCatalogue();
  await loadVersion();
  publishCannedCourse(services, 2);
  await refreshCatalogue();

  expect(await loadVersion()).toBe(2);
});

it('uses the cached copy when the server fails', async () => {
  await loadVersion();
  services.api.mode = '500';

  expect(await loadVersion()).toBe(1);
});

it('uses the bundled unit when the server fails on a fresh install', async () => {
  services.api.mode = '500';

  expect(await loadCourse(services, 'travel')).toBe(STARTER_COURSE);
});

it('rejects when the server fails and the course is not bundled', async () => {
  services.api.mode = '500';

  await expect(loadCourse(services, 'medical')).rejects.toMatchObject({
    code: 'internal_error',
  });
});

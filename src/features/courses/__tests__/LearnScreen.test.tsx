import {screen} from '@testing-library/react-native';

import {getLevelResultsStore} from '@features/progress';
import {CANNED_COURSE} from '@dev/cannedCourse';
import {FakeTranslationApi} from '@dev/FakeTranslationApi';
import {publishCannedCourse} from '@test/coursePackage';
import {createTestServices} from '@test/createTestServices';
import {advanceTime, pressControl, renderApp} from '@test/renderApp';
import {renderCourse} from '@test/renderCourse';

import {getCatalogueStore} from '../logic/catalogueStore';
import {PREPARING_POLL_INTERVAL_MS} from '../logic/useCatalogueRefresh';

it('shows the cached catalogue when the server is unreachable', async () => {
  const services = createTestServices();
  await getCatalogueStore(services).getState().refreshCatalogue();

  await renderApp({...services, api: new FakeTranslationApi('500')});
  await pressControl('Learn', 'tab');

  expect(screen.getByTestId('course-travel')).toBeVisible();
  expect(screen.getByText(/You’re offline/)).toBeVisible();
});

it('loads the catalogue on Retry', async () => {
  const {api} = await renderApp();
  api.mode = '500';
  await pressControl('Learn', 'tab');
  api.mode = 'success';

  await pressControl('Retry');

  expect(screen.getByTestId('course-travel')).toBeVisible();
});

it('offers the download once the server has prepared the course', async () => {
  const services = createTestServices();
  services.api.courses = [{...CANNED_COURSE, status: 'preparing'}];
  await renderCourse(services);
  expect(screen.queryByRole('button', {name: 'Download'})).toBeNull();

  publishCannedCourse(services);
  await advanceTime(PREPARING_POLL_INTERVAL_MS);

  expect(screen.getByRole('button', {name: 'Download'})).toBeVisible();
});

it('names the free space that a download needs', async () => {
  const {packageFiles} = await renderCourse();
  packageFiles.freeBytes = 0;

  await pressControl('Download');

  expect(screen.getByText(/needs 14\.4\sMB free/)).toBeVisible();
});

it('offers to continue after a unit was opened', async () => {
  await renderCourse();

  await pressControl(/^Word list/);
  await pressControl('Back');
  await pressControl('Back');

  expect(screen.getByRole('button', {name: 'Continue'})).toBeVisible();
});

it('sums the stars of each course on the Progress screen', async () => {
  const services = createTestServices();
  const {recordAttempt} = getLevelResultsStore(services).getState();
  recordAttempt('travel-greetings-level-1', 100);
  recordAttempt('travel-greetings-level-2', 80);
  recordAttempt('medical-body-level-1', 100);
  await renderApp(services);
  await pressControl('Learn', 'tab');

  await pressControl(/streak/);

  expect(screen.getByText('5 / 72')).toBeVisible();
});

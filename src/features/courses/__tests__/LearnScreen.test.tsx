import {screen} from '@testing-library/react-native';

import {getLevelResultsStore} from '@features/progress';
import {CANNED_COURSE, CANNED_MANIFEST} from '@dev/cannedCourse';
import {FakeTranslationApi} from '@dev/FakeTranslationApi';
import {publishCannedCourse} from '@test/coursePackage';
import {createTestServices} from '@test/createTestServices';
import {advanceTime, pressControl, renderApp} from '@test/renderApp';
import {renderCourse} from '@test/renderCourse';

import {getCatalogueStore} from '../logic/catalogueStore';
import {getLatestUnitStore} from '../logic/latestUnitStore';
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

it('names the free space that a download and its extraction need', async () => {
  const {packageFiles} = await renderCourse();
  packageFiles.freeBytes = 0;

  await pressControl('Download');

  expect(screen.getByText(/needs 26\.4\sMB free/)).toBeVisible();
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

describe('the continue card', () => {
  const [firstUnit] = CANNED_MANIFEST.units;

  async function renderLearn(services, clearedLevelIds: string[]) {
    const {recordAttempt} = getLevelResultsStore(services).getState();
    getLatestUnitStore(services).getState().markUnitStudied(firstUnit);
    clearedLevelIds.forEach(levelId => recordAttempt(levelId, 60));
    await renderApp(services);
    await pressControl('Learn', 'tab');
  }

  it('suggests the next unit once the latest one is cleared', async () => {
    const services = createTestServices();
    const secondUnit = {
      ...firstUnit,
      id: 'market',
      order: 2,
      levelIds: ['market-1'],
    };
    services.api.manifests = [
      {...CANNED_MANIFEST, units: [firstUnit, secondUnit]},
    ];

    await renderLearn(services, firstUnit.levelIds);

    expect(screen.getByText('Travel · Unit 2')).toBeVisible();
  });

  it('suggests the next course once the latest one is cleared', async () => {
    const services = createTestServices();
    services.api.courses = [
      CANNED_COURSE,
      {
        ...CANNED_COURSE,
        id: 'medical',
        titleEn: 'Medical',
        levelIds: ['body-1'],
      },
    ];

    await renderLearn(services, CANNED_COURSE.levelIds);

    expect(screen.getByText('Next: Medical')).toBeVisible();
  });

  it('suggests a review once every course is cleared', async () => {
    await renderLearn(createTestServices(), CANNED_COURSE.levelIds);

    expect(screen.getByRole('button', {name: 'Review words'})).toBeVisible();
  });
});

import {fireEvent, screen} from '@testing-library/react-native';

import {getLevelResultsStore} from '@features/progress';
import {downloadCannedCourse, publishCannedCourse} from '@test/coursePackage';
import {createTestServices} from '@test/createTestServices';
import {advanceTime, pressControl, renderApp} from '@test/renderApp';

async function openDownloads() {
  await pressControl('Me', 'tab');
  await pressControl(/^Downloads/);
}

it('links to Learn when nothing is downloaded', async () => {
  await renderApp();
  await openDownloads();

  await pressControl('Browse courses');

  expect(screen.getByRole('button', {name: 'Start learning'})).toBeVisible();
});

it('deletes a package and keeps its stars', async () => {
  const services = createTestServices();
  await downloadCannedCourse(services);
  getLevelResultsStore(services)
    .getState()
    .recordAttempt('travel-greetings-level-1', 90);
  await renderApp(services);
  await openDownloads();

  await pressControl('Delete');
  fireEvent.press(screen.getByText('Delete'));
  await advanceTime();

  expect(await services.files.exists('/files/packages')).toBe(false);
  await pressControl('Browse courses');
  await pressControl('Start learning');
  expect(screen.getByLabelText('2 of 3 stars')).toBeVisible();
});

it('updates a package that the catalogue has a newer version of', async () => {
  const services = createTestServices();
  await downloadCannedCourse(services);
  publishCannedCourse(services, 2);
  await renderApp(services);
  await pressControl('Learn', 'tab');
  await openDownloads();

  await pressControl('Update');

  expect(screen.getByText('Available offline')).toBeVisible();
});

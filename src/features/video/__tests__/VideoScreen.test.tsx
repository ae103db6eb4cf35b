import {fireEvent, screen} from '@testing-library/react-native';

import {getStudyStore} from '@features/progress';
import {CANNED_MANIFEST} from '@dev/cannedCourse';
import {downloadCannedCourse} from '@test/coursePackage';
import {createTestServices} from '@test/createTestServices';
import {advanceTime, pressControl} from '@test/renderApp';
import {renderCourse} from '@test/renderCourse';

const [video] = CANNED_MANIFEST.videos;
const getView = () => screen.getByTestId('video-view');

async function openLesson(services = createTestServices()) {
  await renderCourse(services);
  await pressControl(/^Narrated lesson/);
  reportStatus(0);
  return services;
}

async function reopenLesson() {
  await pressControl('Back');
  await pressControl(/^Narrated lesson/);
}

function reportStatus(positionSec, isPlaying = true) {
  fireEvent(getView(), 'status', {positionSec, isPlaying});
}

function getStudiedSeconds(services) {
  return (
    getStudyStore(services).getState().daysByDate['2027-01-09']?.seconds ?? 0
  );
}

it('streams a lesson that is not downloaded', async () => {
  const {api} = await openLesson();

  expect(getView().props.source.uri).toBe(api.resolveMediaUrl(video.url));
});

it('plays the file of a downloaded lesson', async () => {
  const services = createTestServices();
  const {packageSha256} = await downloadCannedCourse(services);

  await openLesson(services);

  expect(getView().props.source.uri).toBe(
    `file:///files/packages/travel/${packageSha256}${video.url}`,
  );
});

it('records background playback that sent no progress events', async () => {
  const services = await openLesson();

  await advanceTime(120_000);
  reportStatus(120);

  expect(getStudiedSeconds(services)).toBe(120);
});

it('records the last seconds when the screen closes', async () => {
  const services = await openLesson();
  await advanceTime(2000);
  reportStatus(2);

  await pressControl('Back');

  expect(getStudiedSeconds(services)).toBe(2);
});

it('seeks to a transcript line and counts nothing for it, also after a stall', async () => {
  const services = await openLesson();
  const {startSec} = video.captions[5];
  await advanceTime(120_000);

  fireEvent.press(screen.getAllByTestId('transcript-line')[5]);
  reportStatus(startSec);
  await pressControl('Back');

  expect(services.VideoView.handle.seekTo).toHaveBeenCalledWith(startSec);
  expect(getStudiedSeconds(services)).toBe(0);
});

it('marks the line that is being played', async () => {
  await openLesson();

  reportStatus(video.captions[3].startSec + 1);

  expect(screen.getAllByTestId('transcript-line')[3]).toBeSelected();
});

it.each([
  ['Next line', 1, 4],
  ['Previous line', 1, 2],
  ['Previous line', 4, 3],
])(
  'goes by %s from %i s into line 3 to line %i',
  async (name, offsetSec, expectedIndex) => {
    const {VideoView} = await openLesson();
    reportStatus(video.captions[3].startSec + offsetSec);

    await pressControl(name);

    expect(VideoView.handle.seekTo).toHaveBeenCalledWith(
      video.captions[expectedIndex].startSec,
    );
  },
);

it.each([
  [42, 42],
  [video.durationSec, 0],
])(
  'resumes a lesson that was left at %i s from %i s',
  async (positionSec, expectedSec) => {
    await openLesson();
    reportStatus(positionSec);

    await reopenLesson();

    expect(getView().props.source.startPositionSec).toBe(expectedSec);
  },
);

it('replays a finished lesson from its start', async () => {
  const {handle} = (await openLesson()).VideoView;
  reportStatus(video.durationSec, false);

  await pressControl('Watch again');

  expect(handle.seekTo).toHaveBeenCalledWith(0);
  expect(handle.resumePlayback).toHaveBeenCalled();
});

it('slows down with the speed button', async () => {
  await openLesson();

  await pressControl('Speed 1×');

  expect(getView().props.rate).toBe(0.75);
});

it('retries a failed stream from the position that it had reached', async () => {
  await openLesson();
  reportStatus(42);
  fireEvent(getView(), 'error');

  await pressControl('Retry');

  expect(getView().props.source.startPositionSec).toBe(42);
});

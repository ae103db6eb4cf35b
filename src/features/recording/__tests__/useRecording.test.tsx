import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';

import {createI18n} from '@core/i18n';
import {ServicesContext} from '@core/services';
import {changeAppState} from '@test/appState';
import {createTestServices} from '@test/createTestServices';
import {advanceTime} from '@test/renderApp';

import {LevelMeter, RecordingFailureNotice, TalkButton, useRecording} from '..';

function Recorder({onClip}) {
  const recording = useRecording({onClip});
  return (
    <>
      <TalkButton recording={recording} />
      {recording.status === 'recording' && <LevelMeter />}
      {recording.failure && (
        <RecordingFailureNotice failure={recording.failure} />
      )}
    </>
  );
}

/** Renders two recorders that share the microphone. */
async function renderRecorders(permissionStatus = 'granted') {
  jest.useFakeTimers();
  const services = createTestServices();
  services.permissions.statuses.microphone = permissionStatus;
  const onClip = jest.fn();
  render(
    <ServicesContext value={services}>
      <I18nextProvider i18n={createI18n('en')}>
        <Recorder onClip={onClip} />
        <Recorder onClip={onClip} />
      </I18nextProvider>
    </ServicesContext>,
  );
  await advanceTime();
  const listClips = () => services.files.listDirectory('/cache/recordings');
  return {...services, onClip, listClips};
}

async function fireButtonEvent(name, buttonIndex = 0) {
  fireEvent(screen.getAllByTestId('talk-button')[buttonIndex], name);
  await advanceTime();
}

async function pressTalkButton(durationMs = 0) {
  await fireButtonEvent('pressIn');
  await advanceTime(durationMs);
  await fireButtonEvent('pressOut');
  await fireButtonEvent('press');
}

it('delivers the clip when a hold ends', async () => {
  const {recorder, files, onClip} = await renderRecorders();
  await pressTalkButton(2000);

  expect(recorder.isRecording).toBe(false);
  expect(await files.exists(onClip.mock.calls[0][0].path)).toBe(true);
});

it('keeps recording after a tap', async () => {
  const {recorder} = await renderRecorders();
  await pressTalkButton();

  expect(recorder.isRecording).toBe(true);
  expect(screen.getByText('Tap to finish')).toBeVisible();
});

it('finishes on the second tap', async () => {
  const {recorder, onClip} = await renderRecorders();
  await pressTalkButton();
  await pressTalkButton();

  expect(recorder.isRecording).toBe(false);
  expect(onClip).toHaveBeenCalledTimes(1);
});

it('toggles for a screen reader, which sends no touch events', async () => {
  const {onClip} = await renderRecorders();
  await fireButtonEvent('press');
  await fireButtonEvent('press');

  expect(onClip).toHaveBeenCalledTimes(1);
});

it('stops and delivers the clip at 30 s', async () => {
  const {onClip} = await renderRecorders();
  await fireButtonEvent('pressIn');
  await advanceTime(29_999);
  expect(onClip).not.toHaveBeenCalled();

  await advanceTime(1);
  expect(onClip).toHaveBeenCalledTimes(1);
});

it('starts nothing when the finger lifts after the limit', async () => {
  const {recorder} = await renderRecorders();
  await pressTalkButton(31_000);

  expect(recorder.startCount).toBe(1);
});

it.each([
  [4000, '0:04'],
  [25_000, '0:25 / 0:30'],
])('shows %i ms as %s', async (elapsedMs, expectedText) => {
  const {recorder} = await renderRecorders();
  await fireButtonEvent('pressIn');
  await advanceTime(elapsedMs);
  act(() => recorder.listeners.onLevel(-20));

  expect(screen.getByRole('timer')).toHaveTextContent(expectedText);
});

it('waits for playback to stop before it records', async () => {
  const {audioPlayer, recorder} = await renderRecorders();
  audioPlayer.stopPlayback.mockReturnValue(
    new Promise(resolve => setTimeout(resolve, 100)),
  );
  await fireButtonEvent('pressIn');
  expect(recorder.isRecording).toBe(false);

  await advanceTime(100);
  expect(recorder.isRecording).toBe(true);
});

it('allows one recording at a time', async () => {
  const {recorder} = await renderRecorders();
  await fireButtonEvent('pressIn', 0);
  await fireButtonEvent('pressIn', 1);

  expect(recorder.startCount).toBe(1);
});

it('explains a denied microphone and records nothing', async () => {
  const {recorder} = await renderRecorders('denied');
  await pressTalkButton();

  expect(screen.getByRole('button', {name: 'Open Settings'})).toBeVisible();
  expect(recorder.startCount).toBe(0);
});

it('removes the explanation after a grant in Settings', async () => {
  const {permissions} = await renderRecorders('denied');
  await pressTalkButton();
  permissions.statuses.microphone = 'granted';
  await changeAppState('active');

  expect(screen.queryByText('Open Settings')).toBeNull();
});

it('starts nothing when permission is granted after the finger lifted', async () => {
  const {permissions, recorder} = await renderRecorders('undetermined');
  await pressTalkButton();
  permissions.answerPrompt('granted');
  await advanceTime();

  expect(recorder.startCount).toBe(0);
});

it('records when permission is granted while the finger is down', async () => {
  const {permissions, recorder} = await renderRecorders('undetermined');
  await fireButtonEvent('pressIn');
  permissions.answerPrompt('granted');
  await advanceTime();

  expect(recorder.isRecording).toBe(true);
});

it.each([
  ['backgrounding', () => changeAppState('background')],
  ['a call', recorder => act(async () => recorder.listeners.onInterruption())],
])('discards the recording on %s', async (_, interruptRecording) => {
  const {recorder, onClip, listClips} = await renderRecorders();
  await pressTalkButton();
  await interruptRecording(recorder);
  await advanceTime();

  expect(recorder.isRecording).toBe(false);
  expect(onClip).not.toHaveBeenCalled();
  expect(await listClips()).toEqual([]);
  expect(screen.getByText(/was interrupted/)).toBeVisible();
});

it('records again after the recorder failed to start', async () => {
  const {recorder} = await renderRecorders();
  jest
    .spyOn(recorder, 'startRecording')
    .mockRejectedValueOnce(new Error('microphone is busy'));
  await pressTalkButton();
  expect(screen.getByText(/Couldn’t record/)).toBeVisible();

  await pressTalkButton();
  expect(recorder.isRecording).toBe(true);
});

it('deletes the previous clip at the next attempt', async () => {
  const {listClips} = await renderRecorders();
  await pressTalkButton(1000);
  await pressTalkButton(1000);

  expect(await listClips()).toHaveLength(1);
});

it('stops the recorder and deletes its clip on unmount', async () => {
  const {recorder, listClips} = await renderRecorders();
  await pressTalkButton();
  screen.unmount();
  await advanceTime();

  expect(recorder.isRecording).toBe(false);
  expect(await listClips()).toEqual([]);
});

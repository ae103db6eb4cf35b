import BlobUtil from 'react-native-blob-util';
import {createSound} from 'react-native-nitro-sound';

import {createNativeRecorder, MIN_RECORDING_MS} from '../nativeRecorder';

jest.mock('react-native-blob-util', () => ({fs: {dirs: {}, mkdir: jest.fn()}}));
jest.mock('react-native-nitro-sound', () => ({
  AudioEncoderAndroidType: {AAC: 'AAC'},
  AudioSourceAndroidType: {VOICE_RECOGNITION: 'VOICE_RECOGNITION'},
  OutputFormatAndroidType: {MPEG_4: 'MPEG_4'},
  createSound: jest.fn(),
}));

async function startRecording() {
  jest.useFakeTimers();
  const sound = {
    addRecordBackListener: listener => (sound.reportProgress = listener),
    removeRecordBackListener: jest.fn(),
    setSubscriptionDuration: jest.fn(),
    startRecorder: jest.fn(),
    stopRecorder: jest.fn(),
  };
  createSound.mockReturnValue(sound);
  const recorder = createNativeRecorder();
  const listeners = {onLevel: jest.fn(), onInterruption: jest.fn()};
  await recorder.startRecording('/cache/recordings/a.m4a', listeners);
  return {sound, recorder, ...listeners};
}

it('records 16 kHz mono AAC to a plain path, with metering', async () => {
  const {sound} = await startRecording();

  expect(sound.startRecorder).toHaveBeenCalledWith(
    '/cache/recordings/a.m4a',
    expect.objectContaining({
      AudioChannels: 1,
      AudioEncoderAndroid: 'AAC',
      AudioSamplingRate: 16_000,
      AVFormatIDKeyIOS: 'aac',
      OutputFormatAndroid: 'MPEG_4',
    }),
    true,
  );
});

it('creates the directory of the clip', async () => {
  await startRecording();

  expect(BlobUtil.fs.mkdir).toHaveBeenCalledWith('/cache/recordings');
});

it('reports the input level', async () => {
  const {sound, onLevel} = await startRecording();
  sound.reportProgress({currentMetering: -20});

  expect(onLevel).toHaveBeenCalledWith(-20);
});

it('reports an interruption when the level updates end', async () => {
  const {sound, onInterruption} = await startRecording();
  sound.reportProgress({currentMetering: -20});
  jest.advanceTimersByTime(2000);

  expect(onInterruption).toHaveBeenCalled();
});

it('reports no interruption after it was stopped', async () => {
  const {sound, recorder, onInterruption} = await startRecording();
  sound.reportProgress({currentMetering: -20});
  recorder.stopRecording();
  await jest.advanceTimersByTimeAsync(2000);

  expect(sound.stopRecorder).toHaveBeenCalled();
  expect(onInterruption).not.toHaveBeenCalled();
});

it('delays a stop until the recording has its minimum duration', async () => {
  const {sound, recorder} = await startRecording();
  recorder.stopRecording();

  await jest.advanceTimersByTimeAsync(MIN_RECORDING_MS - 1);
  expect(sound.stopRecorder).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(sound.stopRecorder).toHaveBeenCalled();
});

import {createNativeAudioPlayer} from '../nativeAudioPlayer';

const mockSound = {
  addPlayBackListener: jest.fn(),
  addPlaybackEndListener: jest.fn(),
  setPlaybackSpeed: jest.fn(),
  startPlayer: jest.fn(),
  stopPlayer: jest.fn(),
};
jest.mock('react-native-nitro-sound', () => ({createSound: () => mockSound}));
beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
});

function emitPlaybackEnd() {
  mockSound.addPlaybackEndListener.mock.lastCall[0]();
}

it('resolves only when the file has ended', async () => {
  const handleEnd = jest.fn();
  createNativeAudioPlayer().playFile('/a.m4a', 'normal').then(handleEnd);
  await jest.runAllTimersAsync();
  expect(handleEnd).not.toHaveBeenCalled();

  emitPlaybackEnd();
  await jest.runAllTimersAsync();
  expect(handleEnd).toHaveBeenCalled();
});

it('does not cut off a file whose end was reported', async () => {
  mockSound.setPlaybackSpeed.mockImplementation(emitPlaybackEnd);
  await createNativeAudioPlayer().playFile('/a.m4a', 'normal');
  expect(mockSound.stopPlayer).not.toHaveBeenCalled();
});

it('restores the normal rate after a slow playback', async () => {
  mockSound.setPlaybackSpeed.mockImplementation(emitPlaybackEnd);
  const player = createNativeAudioPlayer();
  await player.playFile('/a.m4a', 'slow');
  await player.playFile('/a.m4a', 'normal');
  expect(mockSound.setPlaybackSpeed.mock.calls).toEqual([[0.65], [1]]);
});

it('defers a stop until a pending start has finished', async () => {
  let finishStart = () => {};
  mockSound.startPlayer.mockReturnValue(
    new Promise<void>(resolve => (finishStart = resolve)),
  );
  const player = createNativeAudioPlayer();
  const playback = player.playFile('/a.m4a', 'normal');
  await jest.runAllTimersAsync();

  player.stopPlayback();
  await jest.runAllTimersAsync();
  expect(mockSound.stopPlayer).not.toHaveBeenCalled();

  finishStart();
  await playback;
  expect(mockSound.stopPlayer).toHaveBeenCalledTimes(1);
});

it('starts only the last of two simultaneous requests', async () => {
  const player = createNativeAudioPlayer();
  player.playFile('/a.m4a', 'normal');
  player.playFile('/b.m4a', 'normal');
  await jest.runAllTimersAsync();
  expect(mockSound.startPlayer.mock.calls).toEqual([['/b.m4a']]);
});

it('plays the next file after a failed start', async () => {
  mockSound.startPlayer.mockRejectedValueOnce(new Error('missing file'));
  const player = createNativeAudioPlayer();
  await expect(player.playFile('/a.m4a', 'normal')).rejects.toThrow(
    'missing file',
  );

  player.playFile('/b.m4a', 'normal');
  await jest.runAllTimersAsync();
  expect(mockSound.startPlayer).toHaveBeenLastCalledWith('/b.m4a');
});

it('stops the sound when the rate is rejected', async () => {
  mockSound.setPlaybackSpeed.mockRejectedValue(new Error('unsupported rate'));
  await expect(
    createNativeAudioPlayer().playFile('/a.m4a', 'slow'),
  ).rejects.toThrow('unsupported rate');
  expect(mockSound.stopPlayer).toHaveBeenCalled();
});

import {act, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {AppState} from 'react-native';
import Video from 'react-native-video';

import {NativeVideoView} from '../NativeVideoView';

jest.mock('react-native-video', () => jest.fn(() => null));

const SOURCE = {
  uri: 'file:///lesson.mp4',
  posterUri: 'file:///lesson.jpg',
  title: 'Saying hello',
  subtitle: 'Travel',
  startPositionSec: 12.3456,
};

const getLibraryProps = () => screen.UNSAFE_getByType(Video).props;
const emitEvent = (name, event) =>
  act(async () => getLibraryProps()[name](event));

function renderView() {
  const props = {
    ref: createRef(),
    onStatus: jest.fn(),
    onBuffering: jest.fn(),
    onError: jest.fn(),
  };
  const player = {
    pause: jest.fn(),
    resume: jest.fn(),
    seek: jest.fn(),
    enterPictureInPicture: jest.fn(),
    getCurrentPosition: jest.fn(async () => 95),
  };
  render(<NativeVideoView {...props} source={SOURCE} rate={1} />);
  getLibraryProps().ref.current = player;
  return {...props, player};
}

beforeEach(() => {
  AppState.currentState = 'active';
});

it('enables background playback with lock-screen controls', () => {
  renderView();

  expect(getLibraryProps()).toMatchObject({
    playInBackground: true,
    playWhenInactive: true,
    showNotificationControls: true,
    ignoreSilentSwitch: 'ignore',
    source: {
      uri: SOURCE.uri,
      metadata: {title: 'Saying hello', artist: 'Travel'},
    },
  });
});

it('passes the start position in whole milliseconds', () => {
  renderView();

  expect(getLibraryProps().source.startPosition).toBe(12346);
});

it.each([
  ['resumePlayback', 'resume', []],
  ['pausePlayback', 'pause', []],
  ['seekTo', 'seek', [30]],
  ['enterPictureInPicture', 'enterPictureInPicture', []],
])('forwards %s to %s', (command, method, args) => {
  const {ref, player} = renderView();

  ref.current[command](...args);

  expect(player[method]).toHaveBeenCalledWith(...args);
});

it('reports progress with the playback state', async () => {
  const {onStatus} = renderView();
  await emitEvent('onPlaybackStateChanged', {isPlaying: true});

  await emitEvent('onProgress', {currentTime: 96});

  expect(onStatus).toHaveBeenLastCalledWith({positionSec: 96, isPlaying: true});
});

it('queries the position when playback stops without a progress event', async () => {
  const {onStatus} = renderView();

  await emitEvent('onPlaybackStateChanged', {isPlaying: false});

  expect(onStatus).toHaveBeenCalledWith({positionSec: 95, isPlaying: false});
});

it('reports the last known position when the player is released', async () => {
  const {onStatus, player} = renderView();
  player.getCurrentPosition.mockRejectedValue(
    new Error('PLAYER_NOT_AVAILABLE'),
  );

  await emitEvent('onPlaybackStateChanged', {isPlaying: false});

  expect(onStatus).toHaveBeenCalledWith({
    positionSec: SOURCE.startPositionSec,
    isPlaying: false,
  });
});

it.each([true, false])(
  'sets automatic picture-in-picture to isPlaying, %s',
  async isPlaying => {
    renderView();

    await emitEvent('onPlaybackStateChanged', {isPlaying});

    expect(getLibraryProps().enterPictureInPictureOnLeave).toBe(isPlaying);
  },
);

it.each([
  ['background', 1],
  ['active', 0],
])(
  'repeats a pause in the %s state %i times on iOS',
  async (appState, expectedCount) => {
    const {player} = renderView();
    AppState.currentState = appState;

    await emitEvent('onPlaybackStateChanged', {isPlaying: false});

    expect(player.pause).toHaveBeenCalledTimes(expectedCount);
  },
);

import {
  type ReactElement,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import {AppState, Platform, StyleSheet} from 'react-native';
import Video, {
  type OnPlaybackStateChangedData,
  type VideoRef,
} from 'react-native-video';

import type {VideoViewProps} from '@core/services';

export function NativeVideoView({
  ref,
  source,
  rate,
  onStatus,
  onBuffering,
  onError,
}: VideoViewProps): ReactElement {
  const player = useRef<VideoRef>(null);
  const status = useRef({
    positionSec: source.startPositionSec,
    isPlaying: false,
  });
  const [canAutoEnterPictureInPicture, setCanAutoEnterPictureInPicture] =
    useState(false);
  const librarySource = useMemo(
    () => ({
      uri: source.uri,
      startPosition: Math.round(source.startPositionSec * 1000),
      metadata: {
        title: source.title,
        artist: source.subtitle,
        imageUri: source.posterUri,
      },
    }),
    [source],
  );

  useImperativeHandle(ref, () => ({
    resumePlayback: () => player.current?.resume(),
    pausePlayback: () => player.current?.pause(),
    seekTo: positionSec => player.current?.seek(positionSec),
    enterPictureInPicture: () => player.current?.enterPictureInPicture(),
  }));

  const reportPosition = (positionSec: number): void => {
    status.current = {...status.current, positionSec};
    onStatus(status.current);
  };

  const reportPlaybackState = async ({
    isPlaying,
  }: OnPlaybackStateChangedData): Promise<void> => {
    status.current = {...status.current, isPlaying};
    setCanAutoEnterPictureInPicture(isPlaying);
    // On return to the foreground iOS reapplies the last command, which would undo the lock screen's.
    if (Platform.OS === 'ios' && AppState.currentState !== 'active') {
      player.current?.[isPlaying ? 'resume' : 'pause']();
    }
    // The last progress event can be minutes old. The query rejects once the player is released.
    const positionSec = await player.current
      ?.getCurrentPosition()
      .catch(() => undefined);
    reportPosition(positionSec ?? status.current.positionSec);
  };

  return (
    <Video
      ref={player}
      enterPictureInPictureOnLeave={canAutoEnterPictureInPicture}
      ignoreSilentSwitch="ignore"
      onBuffer={({isBuffering}) => onBuffering(isBuffering)}
      // Without the pause, the next seek would restart playback.
      onEnd={() => player.current?.pause()}
      onError={onError}
      onPlaybackStateChanged={reportPlaybackState}
      onProgress={({currentTime}) => reportPosition(currentTime)}
      onReadyForDisplay={() => onBuffering(false)}
      playInBackground
      playWhenInactive
      poster={{source: {uri: source.posterUri}, resizeMode: 'contain'}}
      rate={rate}
      resizeMode="contain"
      // Android starts its background playback service only with this property.
      showNotificationControls
      source={librarySource}
      style={StyleSheet.absoluteFill}
    />
  );
}

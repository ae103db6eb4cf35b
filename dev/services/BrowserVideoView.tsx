import {
  type ReactElement,
  type SyntheticEvent,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';

import type {VideoViewProps} from '@core/services';

const FILL_STYLE = {
  height: '100%',
  position: 'absolute',
  width: '100%',
} as const;

export function BrowserVideoView({
  ref,
  source,
  rate,
  ...listeners
}: VideoViewProps): ReactElement {
  const element = useRef<HTMLVideoElement>(null!);

  useEffect(() => {
    element.current.playbackRate = rate;
  }, [rate]);

  // A pause rejects a pending play request, and a video that has not loaded refuses its own window.
  useImperativeHandle(ref, () => ({
    resumePlayback: () => element.current.play().catch(() => {}),
    pausePlayback: () => element.current.pause(),
    seekTo: positionSec => (element.current.currentTime = positionSec),
    enterPictureInPicture: () =>
      element.current.requestPictureInPicture().catch(() => {}),
  }));

  const reportStatus = ({
    currentTarget,
  }: SyntheticEvent<HTMLVideoElement>): void =>
    listeners.onStatus({
      positionSec: currentTarget.currentTime,
      isPlaying: !currentTarget.paused,
    });

  return (
    <video
      ref={element}
      autoPlay
      onCanPlay={() => listeners.onBuffering(false)}
      onError={listeners.onError}
      onPause={reportStatus}
      onPlaying={reportStatus}
      onTimeUpdate={reportStatus}
      onWaiting={() => listeners.onBuffering(true)}
      playsInline
      poster={source.posterUri}
      src={`${source.uri}#t=${source.startPositionSec}`}
      style={FILL_STYLE}
    />
  );
}

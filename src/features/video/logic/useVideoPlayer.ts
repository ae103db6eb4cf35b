import {useCallback, useEffect, useRef, useState} from 'react';

import {getVideoProgressStore} from '@features/courses';
import type {Video} from '@core/api';
import {
  type Services,
  useServices,
  type VideoHandle,
  type VideoStatus,
  type VideoViewProps,
} from '@core/services';

import {type Lesson, useVideoSource} from './useVideoSource';
import {createViewingRecorder} from './viewingRecorder';

/** Learners slow a lesson down more often than they speed it up. */
const RATE_CYCLE = [1, 0.75, 0.5, 1.5, 1.25];
/** A position this close to `durationSec`, which is rounded, is the end. */
const END_MARGIN_SEC = 1.5;

export interface VideoPlayer extends VideoStatus {
  /** `undefined` while there is nothing to play. */
  viewProps?: VideoViewProps;
  rate: number;
  isBuffering: boolean;
  hasEnded: boolean;
  hasFailed: boolean;
  togglePlayback(): void;
  seekTo(positionSec: number): void;
  selectNextRate(): void;
  enterPictureInPicture(): void;
  retryPlayback(): void;
}

function isAtEnd(video: Video, positionSec: number): boolean {
  return positionSec >= video.durationSec - END_MARGIN_SEC;
}

function getResumePosition(services: Services, video: Video): number {
  const {progressByVideoId} = getVideoProgressStore(services).getState();
  const positionSec = progressByVideoId[video.id]?.positionSec ?? 0;
  return isAtEnd(video, positionSec) ? 0 : positionSec;
}

export function useVideoPlayer(lesson: Lesson): VideoPlayer {
  const {unit, video} = lesson;
  const services = useServices();
  const handle = useRef<VideoHandle>(null);
  const [recorder] = useState(() =>
    createViewingRecorder(services, unit, video),
  );
  const [status, setStatus] = useState(() => ({
    positionSec: getResumePosition(services, video),
    isPlaying: false,
  }));
  const [rate, setRate] = useState(1);
  const [isBuffering, setIsBuffering] = useState(true);
  const {source, hasFailed, loadSource, reportFailure} = useVideoSource(
    lesson,
    status.positionSec,
  );
  const hasEnded = !status.isPlaying && isAtEnd(video, status.positionSec);

  useEffect(() => recorder.saveViewing, [recorder]);

  const updateStatus = (newStatus: VideoStatus): void => {
    recorder.recordStatus(newStatus, rate);
    setStatus(newStatus);
  };
  const seekTo = useCallback(
    (positionSec: number): void => {
      recorder.recordSeek(positionSec);
      setStatus(({isPlaying}) => ({isPlaying, positionSec}));
      handle.current?.seekTo(positionSec);
    },
    [recorder],
  );
  const togglePlayback = (): void => {
    if (status.isPlaying) {
      handle.current?.pausePlayback();
      return;
    }
    if (hasEnded) {
      seekTo(0);
    }
    handle.current?.resumePlayback();
  };
  const showFailure = (): void => {
    updateStatus({...status, isPlaying: false});
    setIsBuffering(true);
    reportFailure();
  };

  return {
    ...status,
    viewProps: source && {
      ref: handle,
      source,
      rate,
      onStatus: updateStatus,
      onBuffering: setIsBuffering,
      onError: showFailure,
    },
    rate,
    isBuffering,
    hasEnded,
    hasFailed,
    togglePlayback,
    seekTo,
    selectNextRate: () =>
      setRate(RATE_CYCLE[RATE_CYCLE.indexOf(rate) + 1] ?? 1),
    enterPictureInPicture: () => handle.current?.enterPictureInPicture(),
    retryPlayback: () => loadSource(status.positionSec),
  };
}

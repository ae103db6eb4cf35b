import {getVideoProgressStore} from '@features/courses';
import {getStudyStore} from '@features/progress';
import {getTitles, type Unit, type Video} from '@core/api';
import type {Services, VideoStatus} from '@core/services';

import {calculateWatchedSeconds, type PlaybackSample} from './watchedSeconds';

/** At most this much viewing is lost when the app is killed. */
const SAVE_INTERVAL_SEC = 5;

interface ViewingRecorder {
  recordStatus(status: VideoStatus, rate: number): void;
  recordSeek(positionSec: number): void;
  saveViewing(): void;
}

/** Adds the seconds watched to the video and the daily goal, and keeps the resume position. */
export function createViewingRecorder(
  services: Services,
  unit: Unit,
  video: Video,
): ViewingRecorder {
  const subject = {
    type: 'video',
    refId: video.id,
    title: getTitles(unit),
  } as const;
  let lastSample: PlaybackSample | undefined;
  let unsavedSec = 0;

  const saveViewing = (): void => {
    if (lastSample) {
      getStudyStore(services)
        .getState()
        .recordStudy(subject, unsavedSec, lastSample.timeMs);
      getVideoProgressStore(services)
        .getState()
        .recordViewing(video.id, unsavedSec, lastSample.positionSec);
      unsavedSec = 0;
    }
  };

  const recordStatus = (status: VideoStatus, rate: number): void => {
    const sample = {...status, rate, timeMs: services.clock.now()};
    const hasStopped = lastSample?.isPlaying && !sample.isPlaying;
    unsavedSec += lastSample ? calculateWatchedSeconds(lastSample, sample) : 0;
    lastSample = sample;
    if (hasStopped || unsavedSec >= SAVE_INTERVAL_SEC) {
      saveViewing();
    }
  };

  const recordSeek = (positionSec: number): void => {
    // Counting resumes with the first status after the seek.
    lastSample = {
      positionSec,
      isPlaying: false,
      rate: 1,
      timeMs: services.clock.now(),
    };
    saveViewing();
  };

  return {recordStatus, recordSeek, saveViewing};
}

import type {VideoStatus} from '@core/services';

/** Events reach JavaScript late by varying amounts, so a position can lead the clock by this much. */
const EVENT_JITTER_SEC = 0.5;

export interface PlaybackSample extends VideoStatus {
  rate: number;
  timeMs: number;
}

/**
 * Returns the real seconds spent watching between two samples, however far apart they are. The
 * position must have advanced and the time must have passed, so a stall or a seek adds nothing.
 */
export function calculateWatchedSeconds(
  previous: PlaybackSample,
  current: PlaybackSample,
): number {
  if (!previous.isPlaying) {
    return 0;
  }
  const playedSec =
    (current.positionSec - previous.positionSec) / previous.rate;
  const elapsedSec = (current.timeMs - previous.timeMs) / 1000;
  const isSeek = playedSec > elapsedSec + EVENT_JITTER_SEC;
  return Math.max(0, isSeek ? elapsedSec : playedSec);
}

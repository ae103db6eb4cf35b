import type {Caption} from '@core/api';

/** A seek can land slightly before its target. */
const SEEK_TOLERANCE_SEC = 0.15;
/** Later than this in a line, "previous" repeats the line, as in a music player. */
const REPEAT_THRESHOLD_SEC = 1.5;

/** Returns the index of the last caption that has started, or -1 before the first. */
export function findCaptionIndex(
  captions: Caption[],
  positionSec: number,
): number {
  return (
    captions.filter(
      ({startSec}) => startSec <= positionSec + SEEK_TOLERANCE_SEC,
    ).length - 1
  );
}

export function findPreviousStartSec(
  captions: Caption[],
  positionSec: number,
): number {
  return (
    captions[findCaptionIndex(captions, positionSec - REPEAT_THRESHOLD_SEC)]
      ?.startSec ?? 0
  );
}

export function findNextStartSec(
  captions: Caption[],
  positionSec: number,
): number | undefined {
  return captions[findCaptionIndex(captions, positionSec) + 1]?.startSec;
}

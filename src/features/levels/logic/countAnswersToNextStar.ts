import {STAR_THRESHOLDS} from '@features/progress';

/** Returns how many more correct answers would have raised `bestStars`, or `undefined` at the maximum. */
export function countAnswersToNextStar(
  bestStars: number,
  correctCount: number,
  questionCount: number,
): number | undefined {
  const threshold = STAR_THRESHOLDS[bestStars];
  return threshold === undefined
    ? undefined
    : Math.ceil((threshold * questionCount) / 100) - correctCount;
}

import {STAR_THRESHOLDS, useLevelResults} from '@features/progress';
import type {CourseSummary} from '@core/api';

interface CourseProgress {
  /** The share of levels that are cleared, from 0 to 1. */
  clearedRatio: number;
  starCount: number;
  maxStarCount: number;
}

export function useBestStars(levelIds: string[]): number[] {
  const resultsByLevelId = useLevelResults(state => state.resultsByLevelId);
  return levelIds.map(levelId => resultsByLevelId[levelId]?.bestStars ?? 0);
}

/** Returns a function that tells whether each of `levelIds` has at least one star. */
export function useClearedPredicate(): (levelIds: string[]) => boolean {
  const resultsByLevelId = useLevelResults(state => state.resultsByLevelId);
  return levelIds =>
    levelIds.every(levelId => resultsByLevelId[levelId]?.bestStars);
}

export function useCourseProgress({levelIds}: CourseSummary): CourseProgress {
  const bestStars = useBestStars(levelIds);
  return {
    clearedRatio: bestStars.filter(stars => stars > 0).length / levelIds.length,
    starCount: bestStars.reduce((sum, stars) => sum + stars, 0),
    maxStarCount: levelIds.length * STAR_THRESHOLDS.length,
  };
}

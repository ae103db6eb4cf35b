import {getLatestUnitStore, loadCourse, selectWords} from '@features/courses';
import {getWordStatsStore} from '@features/progress';
import {
  convertCourseWord,
  type QuizPlan,
  type QuizWord,
  shuffleItems,
} from '@features/quiz';
import {getTitles} from '@core/api';
import type {Services} from '@core/services';

const LEVEL_QUESTION_COUNT = 10;

export interface LevelPlan extends QuizPlan {
  levelId: string;
  /** `undefined` for a course's last level. */
  nextLevelId?: string;
  courseLevelIds: string[];
}

/** Also marks the level's unit as the latest one. Rejects when the level is unavailable. */
export async function loadLevelPlan(
  services: Services,
  courseId: string,
  levelId: string,
): Promise<LevelPlan> {
  const course = await loadCourse(services, courseId);
  const {levels, units} = course.manifest;
  const level = levels.find(({id}) => id === levelId);
  const unit = units.find(({id}) => id === level?.unitId);
  if (!level || !unit) {
    throw new Error(`course ${courseId} has no level ${levelId}`);
  }
  getLatestUnitStore(services).getState().markUnitStudied(unit);

  const {statsByWordId} = getWordStatsStore(services).getState();
  const listWords = (wordIds: string[]): QuizWord[] =>
    selectWords(course.manifest, wordIds).map(word =>
      convertCourseWord(word, statsByWordId[word.id]),
    );
  const words = listWords(level.wordIds);
  // New words keep the order in which the course teaches them.
  const isAllNew = words.every(({familiarity}) => familiarity === 'new');
  return {
    levelId,
    nextLevelId: levels[levels.indexOf(level) + 1]?.id,
    courseLevelIds: course.manifest.levelIds,
    words: isAllNew ? words : shuffleItems(words, services.random),
    distractors: listWords(unit.wordIds),
    questionTypes: level.questionTypes,
    questionCount: LEVEL_QUESTION_COUNT,
    subject: {type: 'level', refId: levelId, title: getTitles(unit)},
  };
}

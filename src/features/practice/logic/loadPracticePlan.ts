import {
  getLatestUnitStore,
  loadCourse,
  type LoadedUnit,
  STARTER_COURSE,
} from '@features/courses';
import {loadDownloadedCourses} from '@features/downloads';
import {getWordStatsStore} from '@features/progress';
import {
  convertCourseWord,
  convertDictionaryEntry,
  QUESTION_TYPES,
  type QuizPlan,
  type QuizWord,
} from '@features/quiz';
import {loadDictionary} from '@core/dictionary';
import type {Services} from '@core/services';

import {
  PRACTICE_QUESTION_COUNT,
  selectPracticeWords,
} from './selectPracticeWords';

/** Returns the unit that was studied last, or the bundled one if that is unavailable. */
async function loadLatestUnit(services: Services): Promise<LoadedUnit> {
  const {courseId, unitId} = getLatestUnitStore(services).getState().latestUnit;
  const starter = {
    course: STARTER_COURSE,
    unit: STARTER_COURSE.manifest.units[0]!,
  };
  if (unitId === starter.unit.id) {
    return starter;
  }
  const course = await loadCourse(services, courseId).catch(() => undefined);
  const unit = course?.manifest.units.find(({id}) => id === unitId);
  return course && unit ? {course, unit} : starter;
}

export async function loadPracticePlan(services: Services): Promise<QuizPlan> {
  const [latest, downloadedCourses, dictionary] = await Promise.all([
    loadLatestUnit(services),
    loadDownloadedCourses(services),
    loadDictionary(),
  ]);
  const {statsByWordId} = getWordStatsStore(services).getState();
  const courseWordsById = new Map(
    [latest.course, ...downloadedCourses].flatMap(course =>
      course.manifest.words.map(
        word =>
          [word.id, convertCourseWord(word, statsByWordId[word.id])] as const,
      ),
    ),
  );
  const findWord = (wordId: string): QuizWord | undefined => {
    const entry = dictionary.getEntry(wordId);
    return (
      courseWordsById.get(wordId) ??
      (entry && convertDictionaryEntry(entry, statsByWordId[wordId]))
    );
  };
  const listWords = (wordIds: string[]): QuizWord[] =>
    wordIds.flatMap(wordId => findWord(wordId) ?? []);

  const stats = Object.values(statsByWordId).filter(({wordId}) =>
    findWord(wordId),
  );
  return {
    words: listWords(
      selectPracticeWords(stats, latest.unit.wordIds, services.clock.now()),
    ),
    distractors: listWords(latest.unit.wordIds),
    questionTypes: QUESTION_TYPES,
    questionCount: PRACTICE_QUESTION_COUNT,
    subject: {type: 'practice', refId: latest.unit.id},
  };
}

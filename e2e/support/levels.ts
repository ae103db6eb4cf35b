import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';

import type {CourseManifest, QuestionType} from '../../src/core/api';
import starterUnit from '../../src/features/courses/generated/starterUnit.json';
import {openTab} from './app';
import {QuizPage} from './QuizPage';

async function fetchManifest(
  page: Page,
  courseId: string,
): Promise<CourseManifest> {
  return (await page.request.get(`/api/courses/${courseId}`)).json();
}

/** Makes every level of a course ask only questions of `type`. */
export async function overrideQuestionType(
  page: Page,
  courseId: string,
  type: QuestionType,
) {
  const manifest = await fetchManifest(page, courseId);
  const levels = manifest.levels.map(level => ({
    ...level,
    questionTypes: [type],
  }));
  await page.route(`**/api/courses/${courseId}`, route =>
    route.fulfill({json: {...manifest, levels}}),
  );
}

/** Opens a level of the course that is open. */
export async function openLevel(
  page: Page,
  t: TFunction,
  courseId: string,
  levelIndex = 0,
) {
  const {levels, units, words} = await fetchManifest(page, courseId);
  const level = levels[levelIndex];
  const {wordIds} = units.find(({id}) => id === level.unitId);
  await page.getByTestId(level.id).click();
  return new QuizPage(
    page,
    t,
    words.filter(({id}) => wordIds.includes(id)),
  );
}

/** Opens Practice for a learner whose latest unit is the bundled one. */
export async function openPractice(page: Page, t: TFunction) {
  const quiz = new QuizPage(page, t, starterUnit.words);
  await openTab(page, t('common.tabLearn'));
  await quiz.getButton('progress.practice').click();
  return quiz;
}

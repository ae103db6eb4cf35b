import {expect, type Page} from '@playwright/test';

import {createI18n} from '../src/core/i18n/createI18n';
import {
  disconnectServer,
  openApp,
  openTab,
  pressButton,
  readRecords,
  test,
} from './support/app';
import {downloadCourse, openCourse} from './support/courses';
import {openLevel, openPractice, overrideQuestionType} from './support/levels';

const {t} = createI18n('en');
const COURSE_IDS = [
  'travel',
  'business',
  'worksite',
  'medical',
  'pronunciation',
];
const REVIEW_LEVEL_INDEX = 3;
const TWO_STARS = t('courses.stars', {earned: 2, total: 3});

async function startLevel(page: Page, courseId = 'travel', levelIndex = 0) {
  await openApp(page);
  await openCourse(page, t, courseId);
  return openLevel(page, t, courseId, levelIndex);
}

test('acceptance check 7: a level of a downloaded course plays offline with audio', async ({
  page,
}) => {
  await openApp(page);
  await openCourse(page, t, 'travel');
  await downloadCourse(page, t);
  await disconnectServer(page);
  await page.reload();
  await openCourse(page, t, 'travel');

  // The second unit is not bundled with the app, and a listening question is answered from its audio.
  const quiz = await openLevel(page, t, 'travel', REVIEW_LEVEL_INDEX + 1);
  const types = await quiz.finishQuiz();

  expect(types).toHaveLength(10);
  expect(types).toContain('listenPick');
  expect(types).not.toContain('repeat');
  await expect(quiz.result).toContainText('100%');
});

test('acceptance check 8: 9 of 10 gives 2 stars, which a replay with 5 of 10 keeps', async ({
  page,
}) => {
  test.slow();
  const quiz = await startLevel(page);

  await quiz.finishQuiz(1);
  await expect(quiz.result.getByLabel(TWO_STARS)).toBeVisible();
  expect(await readRecords(page, 'levelResults')).toMatchObject([
    {bestStars: 2, lastScore: 90, attempts: 1},
  ]);

  await pressButton(page, 'Play again');
  await quiz.finishQuiz(5);
  await expect(quiz.result.getByLabel(TWO_STARS)).toBeVisible();
  await expect(quiz.result).toContainText(/Your best.*50%/);
  expect(await readRecords(page, 'levelResults')).toMatchObject([
    {bestStars: 2, lastScore: 50, attempts: 2},
  ]);

  await pressButton(page, 'Close');
  await expect(page.getByLabel(TWO_STARS)).toBeVisible();
});

test('acceptance check 9: an unrelated word scores under 60 and the target is listed as weak', async ({
  page,
}) => {
  const quiz = await startLevel(page);
  while ((await quiz.waitForQuestion()) !== 'repeat') {
    await quiz.answerQuestion();
    await quiz.continueQuiz();
  }
  const target = await page.getByTestId('flashcard-lao').textContent();

  await quiz.answerQuestion(false);
  const score = Number(
    await page.getByTestId('pronunciation-score').textContent(),
  );
  await quiz.continueQuiz();
  await quiz.finishQuiz();

  expect(score).toBeLessThan(60);
  await expect(page.getByTestId('weak-word')).toHaveText([
    new RegExp(`^${target}.*Speech ${score}$`),
  ]);
  expect(await readRecords(page, 'wordStats')).toContainEqual(
    expect.objectContaining({wrong: 1, lastPronScore: score}),
  );
});

for (const courseId of COURSE_IDS) {
  test(`a new user earns 3 stars with all six question types in the ${courseId} course`, async ({
    page,
  }) => {
    const quiz = await startLevel(page, courseId, REVIEW_LEVEL_INDEX);

    const types = await quiz.finishQuiz();

    expect(new Set(types).size).toBe(6);
    expect(await readRecords(page, 'levelResults')).toMatchObject([
      {bestStars: 3},
    ]);
  });
}

test('dragging a line between each pair solves a match board', async ({
  page,
}) => {
  await overrideQuestionType(page, 'travel', 'match');
  const quiz = await startLevel(page);
  await quiz.waitForQuestion();

  for (const index of [0, 1, 2, 3]) {
    await quiz.dragPair(index);
  }

  await expect(quiz.feedback).toContainText('Correct!');
});

test('practice asks 15 questions on a fresh install without a connection', async ({
  page,
}) => {
  await disconnectServer(page);
  await openApp(page);
  const quiz = await openPractice(page, t);

  const types = await quiz.finishQuiz();

  expect(types).toHaveLength(15);
  await expect(quiz.result).toContainText(/6 words are due tomorrow.*100%/);
});

test('practice starts with a favourited dictionary word that was added to it', async ({
  page,
}) => {
  await openApp(page);
  await openTab(page, 'Dictionary');
  await page.getByLabel(t('dictionary.searchLabel')).fill('大象');
  await pressButton(page, 'ຊ້າງ');
  await pressButton(page, t('favourites.add'));
  await pressButton(page, 'Add to practice');
  await pressButton(page, 'Back');

  await openPractice(page, t);

  await expect(page.getByTestId('flashcard-lao')).toHaveText('ຊ້າງ');
});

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
import {openLevel, openPractice, overrideQuestionType} from './support/levels';

const {t} = createI18n('en');
const VIENTIANE_2330 = new Date('2027-01-09T23:30+07:00');

test('study at 23:30 in Vientiane keeps its date and streak in Shanghai', async ({
  page,
  context,
  browser,
}) => {
  await page.clock.install({time: VIENTIANE_2330});
  await openApp(page, {
    records: {
      'studyDays/2027-01-09': {
        date: '2027-01-09',
        seconds: 590,
        goalMinutes: 10,
      },
    },
  });
  await openTab(page, 'Learn');
  await pressButton(page, 'Practice');
  await page.getByText('1 / 15').waitFor();
  await page.clock.fastForward(20_000);
  await pressButton(page, 'Got it');

  const shanghaiPage = await browser.newPage({
    storageState: await context.storageState(),
    timezoneId: 'Asia/Shanghai',
  });
  await shanghaiPage.clock.install({time: VIENTIANE_2330});
  await shanghaiPage.goto('/');
  await openTab(shanghaiPage, 'Me');

  await expect(shanghaiPage.getByText('1-day streak')).toBeVisible();
  await expect(shanghaiPage.getByText('10 min left today')).toBeVisible();
  expect(await readRecords(shanghaiPage, 'studyDays')).toMatchObject([
    {date: '2027-01-09'},
  ]);
  await shanghaiPage.close();
});

async function restartAt(page: Page, time: string) {
  await page.clock.setSystemTime(time);
  await page.reload();
  await openTab(page, 'Learn');
}

test('a beginner’s streak and reviews follow the calendar from day 1 to day 60', async ({
  page,
}) => {
  test.slow();
  const dueBadge = page.getByLabel(/^Words due: /);

  await test.step('day 1: an evening level meets the goal and offers a reminder', async () => {
    await page.clock.install({time: '2027-01-01T20:00+07:00'});
    await overrideQuestionType(page, 'travel', 'match');
    await openApp(page, {records: {goal: {dailyMinutes: 5}}});
    await openTab(page, 'Learn');
    await pressButton(page, 'Start learning');
    const quiz = await openLevel(page, t, 'travel');
    for (let index = 0; index < 10; index++) {
      await quiz.answerQuestion();
      await page.clock.fastForward(31_000);
      await quiz.continueQuiz();
    }
    await expect(quiz.result).toContainText(t('quiz.goalMet'));

    await pressButton(page, 'Remind me each day');
    await page.getByRole('radio', {name: '20:00'}).click();
    await pressButton(page, 'Back');
    await expect(quiz.result).not.toContainText('Remind me');
  });
  const wordCount = (await readRecords(page, 'wordStats')).length;

  await test.step('day 2: the streak stands and the words are due in the morning', async () => {
    await restartAt(page, '2027-01-02T07:00+07:00');
    await expect(page.getByText('1-day streak')).toBeVisible();
    await expect(dueBadge).toHaveText(String(wordCount));
    await expect(dueBadge).toBeInViewport();
  });

  await test.step('day 7: the streak has ended, and an offline practice clears the reviews', async () => {
    await disconnectServer(page);
    await restartAt(page, '2027-01-07T12:00+07:00');
    await expect(page.getByLabel('0-day streak')).toBeVisible();
    await (await openPractice(page, t)).finishQuiz();
    await pressButton(page, 'Done');
    await expect(dueBadge).toBeHidden();
  });

  await test.step('day 60: every word is due, and the best streak is kept', async () => {
    await restartAt(page, '2027-03-01T12:00+07:00');
    const stats = await readRecords(page, 'wordStats');
    await expect(dueBadge).toHaveText(String(stats.length));
    await pressButton(page, '0-day streak');
    await expect(page.getByText('1Best streak')).toBeVisible();
  });
});

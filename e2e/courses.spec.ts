import {expect, type Page} from '@playwright/test';

import {createI18n} from '../src/core/i18n/createI18n';
import {
  disconnectServer,
  openApp,
  pressButton,
  readRecords,
  test,
} from './support/app';
import {downloadCourse, openCourse} from './support/courses';

const {t} = createI18n('en');

async function openTravel(page: Page) {
  await openApp(page);
  await openCourse(page, t, 'travel');
}

async function restartOfflineWithTravel(page: Page) {
  await openTravel(page);
  await downloadCourse(page, t);
  await disconnectServer(page);
  await page.reload();
}

async function fetchTravel(page: Page) {
  return (await page.request.get('/api/courses/travel')).json();
}

function readPosition(page: Page, selector: 'audio' | 'video') {
  return page
    .locator(selector)
    .evaluate((media: HTMLMediaElement) => media.currentTime);
}

async function openLesson(page: Page) {
  await pressButton(page, 'Narrated lesson');
  await page.getByRole('button', {name: 'Pause'}).waitFor();
}

/** Advances the clock and the position together without progress events, as in Android's background. */
async function playInBackground(page: Page, seconds: number) {
  await page.evaluate(() => {
    window.progressBlocker = new AbortController();
    window.addEventListener('timeupdate', event => event.stopPropagation(), {
      capture: true,
      signal: window.progressBlocker.signal,
    });
  });
  await page.clock.fastForward(Math.round(seconds * 1000));
  await page
    .locator('video')
    .evaluate(async (video: HTMLVideoElement, offset) => {
      window.progressBlocker.abort();
      video.currentTime += offset;
      await new Promise(resolve =>
        video.addEventListener('timeupdate', resolve),
      );
    }, seconds);
}

test('a downloaded course plays its words and its video offline after a restart', async ({
  page,
}) => {
  await restartOfflineWithTravel(page);

  await openCourse(page, t, 'travel');
  await page.getByRole('button', {name: 'Word list'}).last().click();
  await pressButton(page, 'Study as cards');
  await pressButton(page, 'Play');
  await expect.poll(() => readPosition(page, 'audio')).toBeGreaterThan(0.2);

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openLesson(page);
  await expect.poll(() => readPosition(page, 'video')).toBeGreaterThan(1);
});

test('a downloaded dialogue line translates and plays offline', async ({
  page,
}) => {
  await restartOfflineWithTravel(page);
  const line = (await fetchTravel(page)).units[4].dialogue[1];

  await page.getByRole('textbox').fill(line.zh);
  await expect(page.getByTestId('result-text')).toHaveText(line.lao);
  await pressButton(page, 'Play');

  await expect.poll(() => readPosition(page, 'audio')).toBeGreaterThan(0.2);
});

test('Retry resumes a transfer that was cut at 60%', async ({page}) => {
  await openTravel(page);
  let sentBytes = 0;
  await page.route(
    '**/*.zip',
    async route => {
      const archive = await (await route.fetch()).body();
      sentBytes = Math.round(archive.length * 0.6);
      await route.fulfill({body: archive.subarray(0, sentBytes)});
    },
    {times: 1},
  );
  await pressButton(page, 'Download');
  await expect(page.getByText('Download failed')).toBeVisible();

  const response = page.waitForResponse('**/*.zip');
  await pressButton(page, 'Retry');

  expect((await response).headers()['content-range']).toMatch(
    `bytes ${sentBytes}-`,
  );
  await expect(page.getByText('Available offline')).toBeVisible();
});

test('a swipe shows the next word card', async ({page}) => {
  await openTravel(page);
  await pressButton(page, 'Word list');
  await page.getByTestId('word-row').nth(2).click();
  await expect(page.getByText(/^3 \/ \d+$/)).toBeVisible();

  await page.getByTestId('word-pager').hover();
  await page.mouse.wheel(300, 0);

  await expect(page.getByText(/^4 \/ \d+$/)).toBeVisible();
  const {words} = await fetchTravel(page);
  await expect(
    page.getByTestId('word-pager').getByText(words[3].exampleZh),
  ).toBeInViewport();
});

test('a lesson resumes at the position that the seek bar chose, and the seek adds no minutes', async ({
  page,
}) => {
  await openTravel(page);
  await openLesson(page);
  const middleSec = (await fetchTravel(page)).videos[0].durationSec / 2;

  await page.getByRole('slider').click();
  await pressButton(page, 'Back');
  await openLesson(page);

  await expect
    .poll(() => readPosition(page, 'video'))
    .toBeGreaterThan(middleSec - 2);
  const [{watchedSec}] = await readRecords(page, 'videoProgress');
  expect(watchedSec).toBeLessThan(middleSec / 2);
});

test('acceptance check 10: ten minutes of video fill the ring and start a streak', async ({
  page,
}) => {
  await page.clock.install({time: '2027-01-09T12:00+07:00'});
  await openTravel(page);
  await openLesson(page);

  for (let viewingCount = 0; viewingCount < 10; viewingCount += 1) {
    await page.getByTestId('transcript-line').first().click();
    const startSec = await readPosition(page, 'video');
    await expect
      .poll(() => readPosition(page, 'video'))
      .toBeGreaterThan(startSec);
    await playInBackground(page, 60);
  }
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await expect(
    page.getByRole('progressbar', {name: t('progress.todayGoal')}),
  ).toHaveAttribute('aria-valuenow', '100');
  await expect(
    page.getByRole('button', {name: t('progress.streak', {days: 1})}),
  ).toBeVisible();
});

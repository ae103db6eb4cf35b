import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';

import starterUnit from '../../src/features/courses/generated/starterUnit.json';
import {disconnectServer, openTab, pressButton} from '../support/app';
import {
  downloadCourse,
  openCourse,
  overrideCatalogue,
} from '../support/courses';
import {DUE_WORD_RECORDS} from '../support/records';
import type {Scene} from '../support/scene';

const STARS_BY_LEVEL_ID = {
  'travel-greetings-level-1': 3,
  'travel-greetings-level-2': 3,
  'travel-greetings-level-3': 2,
  'travel-greetings-level-4': 1,
  'travel-market-level-1': 3,
  'travel-market-level-2': 2,
  'worksite-safety-level-1': 2,
  'worksite-safety-level-2': 3,
};

function createLevelRecords(starsByLevelId: [string, number][]) {
  return Object.fromEntries(
    starsByLevelId.map(([levelId, bestStars]) => [
      `levelResults/${levelId}`,
      {levelId, bestStars, lastScore: 90, attempts: 1},
    ]),
  );
}

const RECORDS = {
  ...createLevelRecords(Object.entries(STARS_BY_LEVEL_ID)),
  ...DUE_WORD_RECORDS,
  latestUnit: {
    courseId: 'travel',
    unitId: 'travel-market',
    order: 2,
    title: {
      zh: '在早市买东西',
      en: 'At the morning market',
      lo: 'ຊື້ເຄື່ອງຢູ່ຕະຫຼາດເຊົ້າ',
    },
  },
};

function openLearnUntil(textKey: string) {
  return async (page: Page, t: TFunction) => {
    await openTab(page, t('common.tabLearn'));
    await page.getByText(t(textKey)).first().scrollIntoViewIfNeeded();
  };
}

const openCatalogue = openLearnUntil('courses.category_travel');

async function openTravel(page: Page, t: TFunction) {
  await openCourse(page, t, 'travel');
}

function openWordCard(courseId: string) {
  return async (page: Page, t: TFunction) => {
    await openCourse(page, t, courseId);
    await pressButton(page, t('courses.wordList'));
    await pressButton(page, t('courses.studyCards'));
    await page.getByTestId('word-pager').waitFor();
  };
}

/** Starts a download whose transfer ends at 60%. A later request gets no response. */
async function failDownload(page: Page, t: TFunction, courseId = 'travel') {
  await overrideCatalogue(page, {
    status: 'ready',
    version: 1000,
    packageUrl: '/media/scene.zip',
    packageBytes: 2_000_000,
    packageSha256: 'scene',
  });
  await page.route('**/scene.zip', () => {});
  await page.route(
    '**/scene.zip',
    route => route.fulfill({body: Buffer.alloc(1_200_000)}),
    {times: 1},
  );
  await openCourse(page, t, courseId);
  await page.getByText('2.0 MB').waitFor();
  await pressButton(page, t('downloads.download'));
  await page
    .getByText(t('downloads.failure_interrupted'))
    .scrollIntoViewIfNeeded();
}

async function openDownloads(page: Page, t: TFunction) {
  await openTab(page, t('common.tabMe'));
  await pressButton(page, t('downloads.title'));
  await page.getByRole('heading', {name: t('downloads.title')}).waitFor();
}

export const COURSE_SCENES: Scene[] = [
  {name: 'learn-new', enterState: openCatalogue},
  {name: 'learn-continue', records: RECORDS, enterState: openCatalogue},
  {
    name: 'learn-course-complete',
    records: {
      ...RECORDS,
      ...createLevelRecords(starterUnit.levelIds.map(levelId => [levelId, 3])),
    },
    async enterState(page, t) {
      await openCatalogue(page, t);
      await page.getByText(t('courses.start')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'learn-loading',
    query: 'api=timeout',
    enterState: openLearnUntil('courses.start'),
  },
  {
    name: 'learn-offline',
    query: 'api=500',
    enterState: openLearnUntil('courses.offlineTitle'),
  },
  {
    name: 'learn-empty',
    query: 'api=empty',
    enterState: openLearnUntil('courses.emptyTitle'),
  },
  {
    name: 'learn-preparing',
    async enterState(page, t) {
      await overrideCatalogue(page, {status: 'preparing'});
      await openLearnUntil('courses.preparing')(page, t);
    },
  },
  {name: 'course-new', enterState: openTravel},
  {
    name: 'course-continue',
    records: RECORDS,
    async enterState(page, t) {
      await openCatalogue(page, t);
      await pressButton(page, t('courses.continue'));
      await page.getByTestId('travel-market-level-3').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'course-preparing',
    async enterState(page, t) {
      await overrideCatalogue(page, {status: 'preparing'});
      await openCourse(page, t, 'pronunciation');
    },
  },
  {
    name: 'course-download-failed',
    enterState: (page, t) => failDownload(page, t),
  },
  {
    name: 'course-downloading',
    async enterState(page, t) {
      await failDownload(page, t);
      await pressButton(page, t('common.retry'));
      await page.getByText(t('downloads.state_downloading')).waitFor();
    },
  },
  {
    name: 'course-starter-unit',
    query: 'api=500',
    async enterState(page, t) {
      await openTab(page, t('common.tabLearn'));
      await pressButton(page, t('courses.start'));
      await page.getByText(t('courses.starterOnly')).waitFor();
    },
  },
  {
    name: 'course-offline',
    async enterState(page, t) {
      await openCatalogue(page, t);
      await disconnectServer(page);
      await page.getByTestId('course-medical').click();
      await page.getByText(t('courses.offlineTitle')).waitFor();
    },
  },
  ...['note', 'dialogue', 'wordList'].map<Scene>(part => ({
    name: `unit-${part.toLowerCase()}`,
    async enterState(page, t) {
      await openCourse(page, t, 'travel');
      await pressButton(page, t(`courses.${part}`));
    },
  })),
  {name: 'word-card', enterState: openWordCard('travel')},
  {name: 'word-card-consonant', enterState: openWordCard('pronunciation')},
  {
    name: 'video',
    async enterState(page, t) {
      await openTravel(page, t);
      await pressButton(page, t('courses.video_narrated'));
      await pressButton(page, t('video.pause'));
      await page.getByTestId('transcript-line').nth(2).click();
      await page.waitForFunction(
        () => !document.querySelector('video').seeking,
      );
    },
  },
  {
    name: 'video-offline',
    async enterState(page, t) {
      await openTravel(page, t);
      await disconnectServer(page);
      await pressButton(page, t('courses.video_narrated'));
      await page.getByText(t('video.failedTitle')).waitFor();
    },
  },
  {name: 'downloads-empty', enterState: openDownloads},
  {
    name: 'downloads-stale-and-failed',
    async enterState(page, t) {
      await openTravel(page, t);
      await downloadCourse(page, t);
      await pressButton(page, t('common.back'));
      await failDownload(page, t, 'medical');
      await pressButton(page, t('common.back'));
      await openDownloads(page, t);
    },
  },
  {
    name: 'downloads-delete',
    async enterState(page, t) {
      await openTravel(page, t);
      await downloadCourse(page, t);
      await pressButton(page, t('common.back'));
      await openDownloads(page, t);
      await pressButton(page, t('common.delete'));
      await page.getByText(t('downloads.deleteTitle')).waitFor();
    },
  },
];

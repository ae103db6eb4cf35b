import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import moment from 'moment';

import {openTab, pressButton} from '../support/app';
import {DUE_WORD_RECORDS} from '../support/records';
import type {Scene} from '../support/scene';

const VIENTIANE_UTC_OFFSET_HOURS = 7;
const createdAt = new Date().toISOString();

const STUDY_DAYS = Object.fromEntries(
  [6, 12, 18, 10, 25, 11, 14, 10, 4, 15].map((minutes, daysAgo) => {
    const date = moment()
      .utcOffset(VIENTIANE_UTC_OFFSET_HOURS)
      .subtract(daysAgo, 'days')
      .format('YYYY-MM-DD');
    return [
      `studyDays/${date}`,
      {date, seconds: minutes * 60, goalMinutes: 10},
    ];
  }),
);

const PRICE_QUESTION = {
  direction: 'zh-lo',
  source: '这个多少钱？',
  target: 'ອັນນີ້ລາຄາເທົ່າໃດ?',
  createdAt,
};

const RECORDS = {
  ...STUDY_DAYS,
  ...DUE_WORD_RECORDS,
  goal: {dailyMinutes: 10, reminderTime: '20:00'},
  'translations/1': {...PRICE_QUESTION, id: '1', mode: 'text', favourite: true},
  'translations/2': {
    id: '2',
    direction: 'lo-zh',
    source: 'ເຈົ້າຈະໄປໃສ?',
    target: '你要去哪里？',
    mode: 'conversation',
    createdAt,
    favourite: false,
  },
  'favourites/1': {
    ...PRICE_QUESTION,
    id: '1',
    kind: 'translation',
    refId: '1',
    roman: 'ǎn nîi láa-kháa thao-dǎi',
  },
  'studyEvents/1': {
    id: '1',
    type: 'video',
    refId: 'video',
    minutes: 3.2,
    at: createdAt,
    title: {
      zh: '在早市买东西',
      en: 'At the morning market',
      lo: 'ຊື້ເຄື່ອງຢູ່ຕະຫຼາດເຊົ້າ',
    },
  },
  'studyEvents/2': {
    id: '2',
    type: 'practice',
    refId: 'practice',
    minutes: 2.8,
    at: createdAt,
  },
};

function openMenuItem(titleKey: string) {
  return async (page: Page, t: TFunction) => {
    await openTab(page, t('common.tabMe'));
    await pressButton(page, t(titleKey));
    await page.getByRole('heading', {name: t(titleKey), exact: true}).waitFor();
  };
}

async function openStudyHistory(page: Page, t: TFunction) {
  await openMenuItem('history.title')(page, t);
  await page.getByRole('radio', {name: t('history.study')}).click();
}

export const ME_SCENES: Scene[] = [
  {name: 'me-new', enterState: (page, t) => openTab(page, t('common.tabMe'))},
  {
    name: 'me-streak',
    records: RECORDS,
    enterState: (page, t) => openTab(page, t('common.tabMe')),
  },
  {name: 'favourites-empty', enterState: openMenuItem('favourites.title')},
  {
    name: 'favourites-list',
    records: RECORDS,
    enterState: openMenuItem('favourites.title'),
  },
  {name: 'history-empty', enterState: openMenuItem('history.title')},
  {
    name: 'history-list',
    records: RECORDS,
    enterState: openMenuItem('history.title'),
  },
  {name: 'history-study-empty', enterState: openStudyHistory},
  {name: 'history-study-list', records: RECORDS, enterState: openStudyHistory},
  {
    name: 'history-clear',
    records: RECORDS,
    async enterState(page, t) {
      await openMenuItem('history.title')(page, t);
      await pressButton(page, t('history.clearAll'));
      await page.getByText(t('history.clearTitle')).waitFor();
    },
  },
  {name: 'progress-new', enterState: openMenuItem('progress.title')},
  {
    name: 'progress-streak',
    records: RECORDS,
    enterState: openMenuItem('progress.title'),
  },
  {
    name: 'progress-calendar',
    records: RECORDS,
    async enterState(page, t) {
      await openMenuItem('progress.title')(page, t);
      await page
        .getByText(t('progress.legendStudied'))
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'progress-weak-words',
    records: RECORDS,
    async enterState(page, t) {
      await openMenuItem('progress.title')(page, t);
      await page
        .getByRole('button', {name: t('audio.play')})
        .last()
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'goal-reminder',
    records: RECORDS,
    enterState: openMenuItem('progress.dailyGoal'),
  },
  {
    name: 'goal-refused',
    query: 'notifications=denied',
    async enterState(page, t) {
      await openMenuItem('progress.dailyGoal')(page, t);
      await page.getByRole('radio', {name: '20:00'}).click();
      await page
        .getByText(t('progress.reminderRefused'))
        .scrollIntoViewIfNeeded();
    },
  },
  {name: 'settings', enterState: openMenuItem('settings.title')},
  {name: 'about', enterState: openMenuItem('about.title')},
];

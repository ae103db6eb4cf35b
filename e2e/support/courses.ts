import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';

import {openTab, pressButton} from './app';

const DOWNLOAD_TIMEOUT_MS = 90_000;

export async function openCourse(page: Page, t: TFunction, courseId: string) {
  await openTab(page, t('common.tabLearn'));
  await page.getByTestId(`course-${courseId}`).click();
  await page
    .getByRole('button', {name: t('courses.wordList')})
    .first()
    .waitFor();
}

/** Downloads the course that is open. */
export async function downloadCourse(page: Page, t: TFunction) {
  await pressButton(page, t('downloads.download'));
  await page
    .getByText(t('downloads.state_ready'))
    .waitFor({timeout: DOWNLOAD_TIMEOUT_MS});
}

/** Replaces `fields` in every course of the server's catalogue. */
export async function overrideCatalogue(page: Page, fields: object) {
  const {courses} = await (await page.request.get('/api/courses')).json();
  await page.route('**/api/courses', route =>
    route.fulfill({
      json: {courses: courses.map(course => ({...course, ...fields}))},
    }),
  );
}

import {createReadStream} from 'node:fs';
import {expect, type FileChooser, type Page} from '@playwright/test';

import {pressButton} from './app';

const MENU_PATH = 'e2e/fixtures/menu.jpg';

let menuResponseBody: string | undefined;

/** Answers every photo with the server's result for the menu, which is computed once per worker. */
export async function reuseMenuResponse(page: Page) {
  if (!menuResponseBody) {
    const response = await page.request.post('/api/photo', {
      multipart: {image: createReadStream(MENU_PATH), direction: 'zh-lo'},
      timeout: 0,
    });
    await expect(response).toBeOK();
    menuResponseBody = await response.text();
  }
  await page.route('**/api/photo', route =>
    route.fulfill({body: menuResponseBody}),
  );
}

export async function pickPhoto(
  page: Page,
  buttonName: string,
  file: Parameters<FileChooser['setFiles']>[0] = MENU_PATH,
) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

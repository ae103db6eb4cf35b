import type {FileChooser, Page} from '@playwright/test';

import {pressButton} from './app';

export async function pickPhoto(
  page: Page,
  buttonName: string,
  file: Parameters<FileChooser['setFiles']>[0] = 'e2e/fixtures/menu.jpg',
) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

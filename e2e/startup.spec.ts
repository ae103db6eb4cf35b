import {expect} from '@playwright/test';

import {openApp, test} from './support/app';

test('the first screen appears before the dictionary has loaded', async ({
  page,
}) => {
  await page.route('**/dictionary-*.js', () => {});

  await Promise.all([page.waitForRequest('**/dictionary-*.js'), openApp(page)]);

  await expect(page.getByLabel('Text to translate')).toBeVisible();
});

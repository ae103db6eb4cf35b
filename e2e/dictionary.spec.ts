import {expect, type Page} from '@playwright/test';

import {
  disconnectServer,
  openApp,
  openTab,
  pressButton,
  test,
} from './support/app';

async function favouriteMango(page: Page) {
  await openTab(page, 'Dictionary');
  await page.getByLabel('Search the dictionary').fill('mangguo');
  await pressButton(page, /ໝາກມ່ວງ/);
  await page.getByText('Syllables and tones').waitFor();
  await pressButton(page, 'Add to favourites');
  await pressButton(page, 'Back');
}

async function openFavourites(page: Page) {
  await openTab(page, 'Me');
  await pressButton(page, /^Favourites/);
}

test.beforeEach(({page}) => openApp(page));

test('acceptance check 12: removing the only favourite shows the empty hint', async ({
  page,
}) => {
  await disconnectServer(page);
  await favouriteMango(page);
  await openFavourites(page);
  await expect(page.getByTestId('favourite-row')).toContainText('芒果');

  await pressButton(page, 'Remove from favourites');

  await expect(page.getByTestId('favourite-row')).toHaveCount(0);
  await expect(page.getByText('No favourites yet')).toBeVisible();
});

test('filters favourites by kind', async ({page}) => {
  await favouriteMango(page);
  await openFavourites(page);

  await page.getByRole('radio', {name: 'Phrases'}).click();
  await expect(page.getByTestId('favourite-row')).toHaveCount(0);
  await page.getByRole('radio', {name: 'Words'}).click();
  await expect(page.getByTestId('favourite-row')).toHaveCount(1);
});

test('plays a favourite offline that was never played online', async ({
  page,
}) => {
  const [response] = await Promise.all([
    page.waitForResponse('**/api/audio'),
    favouriteMango(page),
  ]);
  await response.finished();
  await disconnectServer(page);
  await openFavourites(page);

  await page
    .getByTestId('favourite-row')
    .getByRole('button', {name: 'Play'})
    .click();

  await expect(page.locator('audio')).toHaveJSProperty('ended', true);
});

test('keeps a favourite translation when the history is cleared', async ({
  page,
}) => {
  await page.getByRole('textbox').fill('谢谢');
  await page
    .getByTestId('result-card')
    .getByRole('button', {name: 'Add to favourites'})
    .click();
  await openTab(page, 'Me');
  await pressButton(page, 'History');

  await pressButton(page, 'Clear all');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Clear all'})
    .click();
  await expect(page.getByText('No translations yet')).toBeVisible();
  await page.reload();
  await openFavourites(page);

  await expect(page.getByTestId('favourite-row')).toContainText('ຂອບໃຈ');
});

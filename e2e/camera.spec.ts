import {expect, type Page} from '@playwright/test';

import {
  disconnectServer,
  openApp,
  openTab,
  pressButton,
  readRecords,
  reconnectServer,
  test,
} from './support/app';
import {pickPhoto, reuseMenuResponse} from './support/camera';

const MENU_LINE_COUNT = 5;

async function openCamera(page: Page, query = '') {
  await page.context().grantPermissions(['camera']);
  await openApp(page, {query});
  await pressButton(page, 'Camera');
}

async function translateMenu(page: Page) {
  await reuseMenuResponse(page);
  await openCamera(page);
  await pickPhoto(page, 'Choose a photo');
}

function measurePhoto(page: Page) {
  return page.getByTestId('photo').boundingBox();
}

async function expectMenuBlocks(page: Page) {
  await expect(
    page.getByTestId('block-row').nth(MENU_LINE_COUNT - 1),
  ).toBeVisible();
}

async function saveMenuAndOpenHistory(page: Page) {
  await translateMenu(page);
  await pressButton(page, 'Save to history');
  await page.getByRole('button', {name: 'Saved'}).waitFor();
  await disconnectServer(page);
  await page.reload();
  await openTab(page, 'Me');
  await pressButton(page, 'History');
}

test('acceptance check 4: a photographed menu lists at least 5 blocks, each with a translation', async ({
  page,
}) => {
  await openCamera(page);
  await pressButton(page, 'Take photo');

  await expectMenuBlocks(page);
  for (const row of await page.getByTestId('block-row').all()) {
    await expect(row.getByTestId('block-target')).toHaveText(/\p{Script=Han}/u);
  }
});

test('the camera works after it is allowed in Settings', async ({page}) => {
  await openCamera(page, 'camera=denied');
  await pressButton(page, 'Open Settings');

  await expect(page.getByRole('button', {name: 'Take photo'})).toBeEnabled();
});

test('a photo without text says so', async ({page}) => {
  const blankImage = await page.screenshot();
  await openCamera(page);
  await pickPhoto(page, 'Choose a photo', {
    name: 'blank.png',
    mimeType: 'image/png',
    buffer: blankImage,
  });

  await expect(page.getByText('No text found')).toBeVisible();
});

test('Retry sends the kept photo once the connection returns', async ({
  page,
}) => {
  await openCamera(page);
  await disconnectServer(page);
  await pickPhoto(page, 'Choose a photo');
  await page.getByText('Translation needs a connection').waitFor();
  await reconnectServer(page);
  await pressButton(page, 'Retry');

  await expectMenuBlocks(page);
});

test('pressing the last box scrolls its row into view', async ({page}) => {
  await page.setViewportSize({width: 320, height: 640});
  await translateMenu(page);
  await page.getByTestId('block-box').last().click();

  await expect(page.getByTestId('block-row').last()).toBeInViewport({
    ratio: 0.9,
  });
});

test('Zoom in doubles the size of the photo', async ({page}) => {
  await translateMenu(page);
  const {width} = await measurePhoto(page);
  await pressButton(page, 'Zoom in');

  await expect
    .poll(async () => (await measurePhoto(page)).width)
    .toBeCloseTo(width * 2, 0);
});

test('the photo follows a drag', async ({page}) => {
  await translateMenu(page);
  const {x, y, width, height} = await measurePhoto(page);
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 + 80, {steps: 10});
  await page.mouse.up();

  await expect
    .poll(async () => (await measurePhoto(page)).y)
    .toBeGreaterThan(y + 10);
});

test('a pinch enlarges the photo', async ({page}) => {
  await translateMenu(page);
  const {x, y, width, height} = await measurePhoto(page);
  const session = await page.context().newCDPSession(page);
  for (const distance of [20, 40, 60, 80, 100]) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [-distance, distance].map(offset => ({
        x: x + width / 2 + offset,
        y: y + height / 2,
      })),
    });
  }

  await expect
    .poll(async () => (await measurePhoto(page)).width)
    .toBeGreaterThan(width * 1.2);
});

test('a saved photo reopens offline after a restart', async ({page}) => {
  await saveMenuAndOpenHistory(page);
  await page.getByTestId('photo-thumbnail').click();

  await expect(page.getByTestId('photo')).toBeVisible();
  await expectMenuBlocks(page);
});

test('deleting a photo row removes its blocks', async ({page}) => {
  await saveMenuAndOpenHistory(page);
  expect(await readRecords(page, 'photoBlocks')).toHaveLength(1);
  await pressButton(page, 'Delete');

  expect(await readRecords(page, 'photoBlocks')).toEqual([]);
});

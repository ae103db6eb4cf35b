import {execFileSync} from 'node:child_process';
import {expect} from '@playwright/test';

import {openApp, openTab, pressButton, test} from './support/app';

const LAO_TEXT = /^[\u0E80-\u0EFF]+\??$/;

test.beforeEach(({page}) => openApp(page));

test('acceptance check 1: 多少钱 gives Lao, related phrases and one history item', async ({
  page,
}) => {
  await page.getByRole('textbox').fill('多少钱');

  await expect(page.getByTestId('result-text')).toHaveText(LAO_TEXT);
  expect([1, 2, 3]).toContain(await page.getByTestId('phrase-row').count());
  await openTab(page, 'Me');
  await pressButton(page, 'History');
  await expect(page.getByTestId('history-row')).toHaveCount(1);
});

test('acceptance check 2: Lao input switches the direction and gives Chinese', async ({
  page,
}) => {
  await page.getByRole('textbox').fill('ຫ້ອງນີ້ບໍ່ມີນ້ຳຮ້ອນ');

  await expect(page.getByTestId('source-language')).toHaveText('Lao');
  await expect(page.getByTestId('result-text')).toHaveText(
    /^这[个间]房间没有热水/,
  );
});

test('acceptance check 3: a new sentence offline shows the message and stays in the input', async ({
  page,
  context,
}) => {
  await page.getByTestId('phrase-row').first().waitFor();
  await context.setOffline(true);

  await page.getByRole('textbox').fill('我明天想买两个芒果');

  await expect(page.getByText('Translation needs a connection')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveValue('我明天想买两个芒果');
});

test('acceptance check 6: Share, then Audio, hands over an AAC .m4a', async ({
  page,
}) => {
  await page.getByRole('textbox').fill('我明天想买两个芒果');
  await pressButton(page, 'Share');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Audio'),
  ]);

  const probeArguments = [
    '-v',
    'error',
    '-show_entries',
    'stream=codec_name,duration',
    '-of',
    'json',
  ];
  const [stream] = JSON.parse(
    execFileSync('ffprobe', [...probeArguments, await download.path()]),
  ).streams;
  expect(download.suggestedFilename()).toMatch(/\.m4a$/);
  expect(stream.codec_name).toBe('aac');
  expect(Number(stream.duration)).toBeGreaterThan(1);
});

test('assembles a sentence that is in no content file', async ({page}) => {
  await page.getByRole('textbox').fill('我明天想买两个芒果');

  await expect(page.getByTestId('result-text')).toHaveText(
    /ຢາກຊື້ໝາກມ່ວງ ?ສອງ ?ໜ່ວຍ/,
  );
  await expect(page.getByText('Machine translation')).toBeVisible();
});

test('plays a result and labels its synthetic voice', async ({page}) => {
  await page.getByRole('textbox').fill('他们后天去工厂');
  const resultCard = page.getByTestId('result-card');

  await resultCard.getByRole('button', {name: 'Play'}).click();

  await expect(resultCard.getByText('Synthetic voice')).toBeVisible();
  await expect(page.locator('audio')).toHaveJSProperty('ended', true);
});

test('opens the dictionary entry of a word chip', async ({page}) => {
  await page.getByRole('textbox').fill('我明天想买两个芒果');

  await pressButton(page, 'ໝາກມ່ວງ 芒果');

  await expect(page.getByText('mango', {exact: true})).toBeVisible();
});

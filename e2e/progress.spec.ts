import {expect} from '@playwright/test';

import {openApp, openTab, pressButton, readRecords, test} from './support/app';

const VIENTIANE_2330 = new Date('2027-01-09T23:30+07:00');

test('study at 23:30 in Vientiane keeps its date and streak in Shanghai', async ({
  page,
  context,
  browser,
}) => {
  await page.clock.install({time: VIENTIANE_2330});
  await openApp(page, {
    records: {
      'studyDays/2027-01-09': {
        date: '2027-01-09',
        seconds: 590,
        goalMinutes: 10,
      },
    },
  });
  await openTab(page, 'Learn');
  await pressButton(page, 'Practice');
  await page.getByText('1 / 15').waitFor();
  await page.clock.fastForward(20_000);
  await pressButton(page, 'Got it');

  const shanghaiPage = await browser.newPage({
    storageState: await context.storageState(),
    timezoneId: 'Asia/Shanghai',
  });
  await shanghaiPage.clock.install({time: VIENTIANE_2330});
  await shanghaiPage.goto('/');
  await openTab(shanghaiPage, 'Me');

  await expect(shanghaiPage.getByText('1-day streak')).toBeVisible();
  await expect(shanghaiPage.getByText('10 more minutes today')).toBeVisible();
  expect(await readRecords(shanghaiPage, 'studyDays')).toMatchObject([
    {date: '2027-01-09'},
  ]);
  await shanghaiPage.close();
});

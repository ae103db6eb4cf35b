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
import {speakText} from './support/microphone';

const OFFLINE_MESSAGE = 'Translation needs a connection';

/** Limits the connection to 100 kbit/s with 1 s of latency. */
async function throttleConnection(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 1000,
    downloadThroughput: 12_500,
    uploadThroughput: 12_500,
  });
}

test.beforeEach(async ({page}) => {
  await openApp(page);
  // The preview downloads the dictionary, which a phone has in its bundle.
  await page.getByTestId('phrase-row').first().waitFor();
});

test('translates and plays over a slow connection', async ({page}) => {
  await throttleConnection(page);

  await page.getByRole('textbox').fill('先断电，再修机器');
  await expect(page.getByTestId('result-text')).toHaveText(/ຕັດໄຟ.*ແປງເຄື່ອງຈັກ/);
  await page
    .getByTestId('result-card')
    .getByRole('button', {name: 'Play'})
    .click();

  await expect(page.locator('audio')).toHaveJSProperty('ended', true);
});

test('a request that gets no response times out, and Retry translates it', async ({
  page,
}) => {
  await page.route('**/api/translate', () => {}, {times: 1});
  await page.getByRole('textbox').fill('他们后天去工厂');
  await page.getByText(OFFLINE_MESSAGE).waitFor();
  expect(await readRecords(page, 'translations')).toEqual([]);

  await pressButton(page, 'Retry');

  await expect(page.getByTestId('result-text')).toContainText('ໂຮງງານ');
});

test('Retry sends a spoken turn that was recorded while the connection was down', async ({
  page,
}) => {
  await pressButton(page, 'Conversation');
  const speakerHalf = page.getByTestId('half-zh');
  await disconnectServer(page);
  await speakText(
    page,
    speakerHalf.getByTestId('talk-button'),
    'zh',
    '我听不懂',
  );
  await speakerHalf.getByText('翻译需要网络连接').waitFor();
  await reconnectServer(page);

  await pressButton(page, '重试');

  await expect(
    page.getByTestId('half-lo').getByTestId('turn-text'),
  ).toContainText('ບໍ່ເຂົ້າໃຈ');
});

test('a favourite that was saved offline gets its clip when the connection returns', async ({
  page,
}) => {
  await page.clock.install();
  await disconnectServer(page);
  await page.getByRole('textbox').fill('注意安全');
  await Promise.all([
    page.waitForEvent('requestfailed', request =>
      request.url().endsWith('/api/audio'),
    ),
    page
      .getByTestId('result-card')
      .getByRole('button', {name: 'Add to favourites'})
      .click(),
  ]);
  await openTab(page, 'Me');
  await pressButton(page, /^Favourites/);

  await reconnectServer(page);
  const response = page.waitForResponse('**/api/audio');
  await page.clock.fastForward('01:00');
  await (await response).finished();
  await disconnectServer(page);
  await page
    .getByTestId('favourite-row')
    .getByRole('button', {name: 'Play'})
    .click();

  await expect(page.locator('audio')).toHaveJSProperty('ended', true);
});

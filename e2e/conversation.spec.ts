import {expect, type Page} from '@playwright/test';

import {
  disconnectServer,
  openApp,
  pressButton,
  readRecords,
  test,
} from './support/app';
import {holdTalkButton, speakText} from './support/microphone';

async function openConversation(page: Page, query = '') {
  await page.context().grantPermissions(['microphone']);
  await openApp(page, {query});
  await pressButton(page, 'Conversation');
  return {zh: page.getByTestId('half-zh'), lo: page.getByTestId('half-lo')};
}

test('acceptance check 5: a denied microphone shows Open Settings and starts no recording', async ({
  page,
}) => {
  const {zh} = await openConversation(page, 'microphone=denied');
  await page.evaluate(() => {
    globalThis.streamRequestCount = 0;
    navigator.mediaDevices.getUserMedia = async () => {
      globalThis.streamRequestCount += 1;
      return new MediaStream();
    };
  });
  await zh.getByTestId('talk-button').click();

  await expect(zh.getByText('允许使用麦克风')).toBeVisible();
  await expect(zh.getByRole('button', {name: '打开设置'})).toBeVisible();
  expect(await page.evaluate(() => globalThis.streamRequestCount)).toBe(0);
});

test('recording works after the microphone is allowed in Settings', async ({
  page,
}) => {
  const {zh} = await openConversation(page, 'microphone=denied');
  await zh.getByTestId('talk-button').click();
  await pressButton(page, '打开设置');
  await expect(zh.getByText('允许使用麦克风')).toBeHidden();
  await zh.getByTestId('talk-button').click();

  await expect(zh.getByRole('timer')).toBeVisible();
});

for (const {speaker, listener, text, expectedTranslation} of [
  {
    speaker: 'zh',
    listener: 'lo',
    text: '我听不懂',
    expectedTranslation: 'ບໍ່ເຂົ້າໃຈ',
  },
  {
    speaker: 'lo',
    listener: 'zh',
    text: 'ຫ້ອງນ້ຳຢູ່ໃສ',
    expectedTranslation: '在哪',
  },
] as const) {
  test(`${speaker} speech through the microphone shows both texts`, async ({
    page,
  }) => {
    const halves = await openConversation(page);
    await speakText(
      page,
      halves[speaker].getByTestId('talk-button'),
      speaker,
      text,
    );

    await expect(halves[speaker].getByTestId('turn-text')).toContainText(text);
    await expect(halves[listener].getByTestId('turn-text')).toContainText(
      expectedTranslation,
    );
  });
}

test('silence is not translated', async ({page}) => {
  const {zh} = await openConversation(page);
  await holdTalkButton(page, zh.getByTestId('talk-button'));
  await expect(zh.getByRole('timer')).not.toHaveText('0:00');
  await page.mouse.up();

  await expect(zh.getByText('没听清')).toBeVisible();
  expect(await readRecords(page, 'translations')).toEqual([]);
});

test('the person opposite picks a phrase offline', async ({page}) => {
  await disconnectServer(page);
  const {zh, lo} = await openConversation(page);
  await lo.getByTestId('compose-button').click();
  await page.getByTestId('phrase-choice').first().click();

  await expect(zh.getByTestId('turn-text')).toHaveText(/\p{Script=Han}/u);
});

test('both halves scroll to the latest turn', async ({page}) => {
  await page.setViewportSize({width: 320, height: 640});
  const {zh, lo} = await openConversation(page);
  for (const index of [0, 1, 2, 3]) {
    await zh.getByTestId('compose-button').click();
    await page.getByTestId('phrase-choice').nth(index).click();
  }

  await expect(zh.getByTestId('turn-text').nth(3)).toBeInViewport({ratio: 0.9});
  await expect(lo.getByTestId('turn-text').nth(3)).toBeInViewport({ratio: 0.9});
});

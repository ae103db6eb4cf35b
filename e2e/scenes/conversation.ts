import type {Page} from '@playwright/test';

import {createI18n} from '../../src/core/i18n/createI18n';
import {pressButton} from '../support/app';
import {holdTalkButton, playSpeech} from '../support/microphone';
import type {Scene} from '../support/scene';

const LANGUAGES = ['lo', 'zh'] as const;

const ALTERNATIVES = {
  lo: ['ຂ້ອຍແພ້ຢາ', 'ຂ້ອຍບໍ່ແພ້ຢາ', 'ຂ້ອຍກິນຢາແລ້ວ'],
  zh: ['我对药物过敏', '我对药物不过敏', '我吃过药了'],
};

function getControl(page: Page, language: string, testId: string) {
  return page.getByTestId(`half-${language}`).getByTestId(testId);
}

async function typeTurn(page: Page, language: string, text: string) {
  await getControl(page, language, 'compose-button').click();
  await page.getByTestId('draft').fill(text);
  await pressButton(page, createI18n(language).t('conversation.send'));
  await getControl(page, language, 'turn').getByText(text).waitFor();
}

/** Records a turn on each half, and waits for `messageKey` in the language of that half. */
async function recordBothTurns(page: Page, messageKey) {
  await page.context().grantPermissions(['microphone']);
  for (const language of LANGUAGES) {
    await getControl(page, language, 'talk-button').click();
    await page.getByRole('timer').waitFor();
    await getControl(page, language, 'talk-button').click();
    await page.getByText(createI18n(language).t(messageKey)).waitFor();
  }
}

function createScene(
  name: string,
  query: string,
  enterState: (page: Page) => Promise<void>,
): Scene {
  return {
    name: `conversation-${name}`,
    query,
    records: {hasSeenLaoVoiceNotice: true},
    async enterState(page, t) {
      // The suggested phrases appear once the dictionary has loaded.
      await page.getByTestId('phrase-row').first().waitFor();
      await pressButton(page, t('translate.conversation'));
      await enterState(page);
    },
  };
}

export const CONVERSATION_SCENES: Scene[] = [
  createScene('empty', '', page => page.getByTestId('half-zh').waitFor()),
  createScene('turns', '', async page => {
    await typeTurn(page, 'lo', 'ສະບາຍດີ');
    await typeTurn(page, 'zh', '请问火车站在哪里');
  }),
  createScene('recording', '', async page => {
    await typeTurn(page, 'zh', '请问火车站在哪里');
    await holdTalkButton(page, getControl(page, 'lo', 'talk-button'));
    await playSpeech(page, 'lo', 'ໄປຊື່ໆແລ້ວລ້ຽວຊ້າຍ');
  }),
  createScene('recognizing', 'api=timeout', page =>
    recordBothTurns(page, 'conversation.recognizing'),
  ),
  createScene('no-speech', 'api=empty', page =>
    recordBothTurns(page, 'recording.noSpeech'),
  ),
  createScene('offline', 'api=500', page =>
    recordBothTurns(page, 'errors.connection'),
  ),
  createScene('alternatives', '', async page => {
    const responses = LANGUAGES.map(language => ({
      status: 'uncertain',
      text: '',
      alternatives: ALTERNATIVES[language],
    }));
    await page.route('**/api/speech', route =>
      route.fulfill({json: responses.shift()}),
    );
    await recordBothTurns(page, 'conversation.alternativesTitle');
  }),
  createScene('denied', 'microphone=denied', async page => {
    for (const language of LANGUAGES) {
      await getControl(page, language, 'talk-button').click();
      await page
        .getByText(createI18n(language).t('permissions.openSettings'))
        .waitFor();
    }
  }),
  createScene('composer', '', async page => {
    await page.getByTestId('side-bottom').getByTestId('compose-button').click();
    await page.getByTestId('phrase-choice').first().waitFor();
  }),
];

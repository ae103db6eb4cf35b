import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';

import {detectLanguage} from '../../src/core/text/language';
import {disconnectServer, pressButton} from '../support/app';
import type {Scene} from '../support/scene';

/** Selects the direction first, so that no toast covers the scene. */
async function enterText(page: Page, t: TFunction, text: string) {
  const sourceName = await page.getByTestId('source-language').textContent();
  if (sourceName !== t(`common.language_${detectLanguage(text)}`)) {
    await pressButton(page, t('common.swapLanguages'));
  }
  await page.getByRole('textbox').fill(text);
}

async function translateText(page: Page, t: TFunction, text: string) {
  await enterText(page, t, text);
  await page.getByTestId('result-card').waitFor();
}

export const TRANSLATE_SCENES: Scene[] = [
  {
    name: 'welcome',
    settings: {hasCompletedWelcome: false},
    enterState: (page, t) =>
      page.getByText(t('settings.welcomeTitle')).waitFor(),
  },
  {
    name: 'translate-empty',
    enterState: page => page.getByTestId('phrase-row').first().waitFor(),
  },
  {
    name: 'translate-phrase',
    enterState: (page, t) => translateText(page, t, '这个多少钱？'),
  },
  {
    name: 'translate-assembled',
    enterState: (page, t) => translateText(page, t, 'ມື້ອື່ນຂ້ອຍຢາກໄປຕະຫຼາດກັບໝູ່'),
  },
  {
    name: 'translate-paragraph',
    enterState: (page, t) =>
      translateText(
        page,
        t,
        '我们明天早上八点去工厂。请带上护照和合同。下午我们去银行换钱。',
      ),
  },
  {
    name: 'translate-direction-switched',
    async enterState(page, t) {
      await enterText(page, t, '你好');
      await page.getByRole('textbox').fill('ສະບາຍດີ');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'translate-unknown-word',
    enterState: (page, t) => translateText(page, t, '我想买一个饕餮'),
  },
  {
    name: 'translate-loading',
    query: 'api=timeout',
    async enterState(page, t) {
      await enterText(page, t, '他们后天去工厂');
      await page.getByLabel(t('translate.translating')).waitFor();
    },
  },
  {
    name: 'translate-offline',
    query: 'api=500',
    async enterState(page, t) {
      await enterText(page, t, '他们后天去工厂');
      await page.getByText(t('errors.connection')).waitFor();
    },
  },
  {
    name: 'translate-untranslated',
    query: 'api=empty',
    async enterState(page, t) {
      await enterText(page, t, '饕餮');
      await page.getByText(t('translate.untranslatedTitle')).waitFor();
    },
  },
  {
    name: 'translate-too-long',
    enterState: (page, t) => enterText(page, t, '今天天气很好。'.repeat(73)),
  },
  {
    name: 'translate-full-screen',
    async enterState(page, t) {
      await translateText(page, t, '请问火车站在哪里？');
      await pressButton(page, t('translate.fullScreen'));
      await page.getByRole('button', {name: t('translate.flip')}).waitFor();
    },
  },
  {
    name: 'share',
    async enterState(page, t) {
      await translateText(page, t, '谢谢');
      await pressButton(page, t('share.title'));
      await page.getByText(t('audio.voice_synthetic')).waitFor();
    },
  },
  {
    name: 'share-offline',
    async enterState(page, t) {
      await disconnectServer(page);
      await translateText(page, t, '谢谢');
      await pressButton(page, t('share.title'));
      await page.getByText(t('share.audioUnavailable')).waitFor();
    },
  },
];

import type {Page} from '@playwright/test';

import {disconnectServer, pressButton} from '../support/app';
import type {Scene} from '../support/scene';

async function translateText(page: Page, text: string) {
  await page.getByRole('textbox').fill(text);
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
    enterState: page => translateText(page, '这个多少钱？'),
  },
  {
    name: 'translate-assembled',
    enterState: page => translateText(page, 'ມື້ອື່ນຂ້ອຍຢາກໄປຕະຫຼາດກັບໝູ່'),
  },
  {
    name: 'translate-unknown-word',
    enterState: page => translateText(page, '我想买一个饕餮'),
  },
  {
    name: 'translate-loading',
    query: 'api=timeout',
    async enterState(page, t) {
      await page.getByRole('textbox').fill('他们后天去工厂');
      await page.getByLabel(t('translate.translating')).waitFor();
    },
  },
  {
    name: 'translate-offline',
    query: 'api=500',
    async enterState(page, t) {
      await page.getByRole('textbox').fill('他们后天去工厂');
      await page.getByText(t('errors.connection')).waitFor();
    },
  },
  {
    name: 'translate-untranslated',
    query: 'api=empty',
    async enterState(page, t) {
      await page.getByRole('textbox').fill('饕餮');
      await page.getByText(t('translate.untranslatedTitle')).waitFor();
    },
  },
  {
    name: 'translate-too-long',
    enterState: page =>
      page.getByRole('textbox').fill('今天天气很好。'.repeat(73)),
  },
  {
    name: 'translate-full-screen',
    async enterState(page, t) {
      await translateText(page, '请问火车站在哪里？');
      await pressButton(page, t('translate.fullScreen'));
      await page.getByRole('button', {name: t('translate.flip')}).waitFor();
    },
  },
  {
    name: 'share',
    async enterState(page, t) {
      await translateText(page, '谢谢');
      await pressButton(page, t('share.title'));
      await page.getByText(t('audio.voice_synthetic')).waitFor();
    },
  },
  {
    name: 'share-offline',
    async enterState(page, t) {
      await disconnectServer(page);
      await translateText(page, '谢谢');
      await pressButton(page, t('share.title'));
      await page.getByText(t('share.audioUnavailable')).waitFor();
    },
  },
];

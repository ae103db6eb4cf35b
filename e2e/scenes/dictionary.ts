import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';

import {openTab, pressButton} from '../support/app';
import type {Scene} from '../support/scene';

async function searchFor(page: Page, t: TFunction, query: string) {
  await openTab(page, t('common.tabDictionary'));
  await page.getByLabel(t('dictionary.searchLabel')).fill(query);
}

async function openMangoEntry(page: Page, t: TFunction) {
  await searchFor(page, t, '芒果');
  await pressButton(page, /ໝາກມ່ວງ/);
  await page.getByText(t('dictionary.tones')).waitFor();
}

export const DICTIONARY_SCENES: Scene[] = [
  {
    name: 'dictionary-home',
    async enterState(page, t) {
      await openMangoEntry(page, t);
      await pressButton(page, t('common.back'));
      await pressButton(page, t('translate.clear'));
      await page.getByRole('heading', {name: t('dictionary.recent')}).waitFor();
    },
  },
  {
    name: 'dictionary-results',
    async enterState(page, t) {
      await searchFor(page, t, 'shui');
      await page.getByTestId('entry-row').first().waitFor();
    },
  },
  {
    name: 'dictionary-no-results',
    async enterState(page, t) {
      await searchFor(page, t, '饕餮');
      await page.getByText(t('dictionary.noResultsTitle')).waitFor();
    },
  },
  {name: 'dictionary-entry', enterState: openMangoEntry},
  {
    name: 'dictionary-entry-favourite',
    async enterState(page, t) {
      await openMangoEntry(page, t);
      await pressButton(page, t('favourites.add'));
      await page.getByText(t('practice.add')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'dictionary-topic',
    async enterState(page, t) {
      await openTab(page, t('common.tabDictionary'));
      await pressButton(page, t('dictionary.topic_emergency'));
      await page
        .getByRole('heading', {name: t('dictionary.topic_emergency')})
        .waitFor();
    },
  },
];

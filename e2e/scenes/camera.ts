import {expect, type Page} from '@playwright/test';
import type {TFunction} from 'i18next';

import {openTab, pressButton} from '../support/app';
import {pickPhoto, reuseMenuResponse} from '../support/camera';
import type {Scene} from '../support/scene';

async function openCamera(page: Page, t: TFunction) {
  await page.context().grantPermissions(['camera']);
  await pressButton(page, t('translate.camera'));
}

async function submitMenu(page: Page, t: TFunction) {
  await openCamera(page, t);
  await pickPhoto(page, t('camera.pickPhoto'));
}

async function translateMenu(page: Page, t: TFunction) {
  await reuseMenuResponse(page);
  await submitMenu(page, t);
  await page.getByTestId('block-box').first().waitFor();
}

async function openSavedMenuRow(page: Page, t: TFunction) {
  await translateMenu(page, t);
  await pressButton(page, t('camera.save'));
  await page.getByText(t('camera.saved')).waitFor();
  await pressButton(page, t('common.back'));
  await openTab(page, t('common.tabMe'));
  await pressButton(page, t('history.title'));
  await page.getByTestId('photo-thumbnail').waitFor();
}

function createUploadScene(name: string, apiMode: string, messageKey): Scene {
  return {
    name,
    query: `api=${apiMode}`,
    async enterState(page, t) {
      await submitMenu(page, t);
      await page.getByText(t(messageKey)).waitFor();
    },
  };
}

export const CAMERA_SCENES: Scene[] = [
  {
    name: 'camera-viewfinder',
    async enterState(page, t) {
      await openCamera(page, t);
      await expect(page.getByLabel(t('camera.takePhoto'))).toBeEnabled();
    },
  },
  {
    name: 'camera-denied',
    query: 'camera=denied',
    async enterState(page, t) {
      await openCamera(page, t);
      await page.getByText(t('permissions.title_camera')).waitFor();
    },
  },
  {
    name: 'camera-unavailable',
    async enterState(page, t) {
      await page.evaluate(() => {
        navigator.mediaDevices.getUserMedia = () =>
          Promise.reject(new Error('camera is in use'));
      });
      await openCamera(page, t);
      await page.getByText(t('camera.unavailableTitle')).waitFor();
    },
  },
  createUploadScene('camera-uploading', 'timeout', 'camera.uploading'),
  createUploadScene('camera-offline', '500', 'errors.connection'),
  createUploadScene('camera-no-text', 'empty', 'camera.noTextTitle'),
  {name: 'camera-result', enterState: translateMenu},
  {
    name: 'camera-overlay',
    async enterState(page, t) {
      await translateMenu(page, t);
      await page.getByRole('switch').click();
      await page.getByTestId('block-row').nth(1).click();
    },
  },
  {
    name: 'camera-correction',
    async enterState(page, t) {
      await translateMenu(page, t);
      await page.getByTestId('block-box').first().click();
      await pressButton(page, t('camera.openInTranslate'));
      await page.getByTestId('result-card').waitFor();
    },
  },
  {name: 'camera-history-row', enterState: openSavedMenuRow},
  {
    name: 'camera-saved-photo',
    async enterState(page, t) {
      await openSavedMenuRow(page, t);
      await page.getByTestId('photo-thumbnail').click();
      await page.getByTestId('block-box').first().waitFor();
      await page.getByText(t('camera.accuracyHint')).scrollIntoViewIfNeeded();
    },
  },
];

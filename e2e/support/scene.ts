import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';

import {createI18n} from '../../src/core/i18n/createI18n';
import {openApp} from './app';

/** One screen in one state. The screenshots and the layout test both run every scene. */
export interface Scene {
  name: string;
  settings?: Record<string, unknown>;
  records?: Record<string, unknown>;
  query?: string;
  /** Goes from the first screen to the state and waits for it. `t` gives the interface text. */
  enterState(page: Page, t: TFunction): Promise<void>;
}

export interface Variant {
  width: 320 | 390;
  uiLanguage: 'zh' | 'en' | 'lo';
  theme: 'jade' | 'sun' | 'ink';
  mode: 'day' | 'night';
  fontScale: 1 | 1.5;
}

export async function openScene(
  page: Page,
  scene: Scene,
  {width, ...settings}: Variant,
) {
  await page.setViewportSize({width, height: width === 320 ? 640 : 844});
  await page.emulateMedia({reducedMotion: 'reduce'});
  await openApp(page, {...scene, settings: {...settings, ...scene.settings}});
  await scene.enterState(page, createI18n(settings.uiLanguage).t);
  await page.evaluate(() => document.fonts.ready);
}

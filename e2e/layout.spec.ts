import {expect} from '@playwright/test';

import {SCENES} from './scenes';
import {openApp, openTab, pressButton, test} from './support/app';
import {findClippedText} from './support/findClippedText';
import {openScene} from './support/scene';

const JADE_NIGHT_TEXT_COLOR = 'rgb(238, 246, 242)';

test('acceptance check 11: night mode and 1.5× text apply to every tab without clipping', async ({
  page,
}) => {
  await openApp(page);
  await openTab(page, 'Me');
  await pressButton(page, 'Settings');
  await page.getByRole('radio', {name: 'Night'}).click();
  await page.getByRole('radio', {name: '1.5×'}).click();
  await pressButton(page, 'Back');

  for (const name of ['Translate', 'Learn', 'Dictionary', 'Me']) {
    await openTab(page, name);
    const title = page.getByRole('heading', {name, exact: true});
    await expect(title).toHaveCSS('color', JADE_NIGHT_TEXT_COLOR);
    await expect(title).toHaveCSS('font-size', '31.5px');
    expect(await page.evaluate(findClippedText)).toEqual([]);
  }
});

test('the layout check reports text that is wider than its box', async ({
  page,
}) => {
  await page.setContent(
    '<div style="width: 20px; overflow: hidden"><div dir="auto">Dictionary</div></div>',
  );

  expect(await page.evaluate(findClippedText)).toEqual([
    'outside its box: Dictionary',
  ]);
});

for (const uiLanguage of ['zh', 'en', 'lo'] as const) {
  for (const scene of SCENES) {
    test(`${scene.name} clips no ${uiLanguage} text at 320 dp and 1.5×`, async ({
      page,
    }) => {
      await openScene(page, scene, {
        uiLanguage,
        theme: 'jade',
        mode: 'night',
        width: 320,
        fontScale: 1.5,
      });

      expect(await page.evaluate(findClippedText)).toEqual([]);
    });
  }
}

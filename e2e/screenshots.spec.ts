import {SCENES} from './scenes';
import {test} from './support/app';
import {openScene, type Variant} from './support/scene';

/** Together these cover both widths and modes, every theme and language, and both text sizes. */
const VARIANTS: Variant[] = [
  {uiLanguage: 'zh', theme: 'jade', mode: 'day', width: 390, fontScale: 1},
  {uiLanguage: 'en', theme: 'sun', mode: 'night', width: 390, fontScale: 1},
  {uiLanguage: 'lo', theme: 'ink', mode: 'day', width: 390, fontScale: 1},
  {uiLanguage: 'zh', theme: 'ink', mode: 'night', width: 320, fontScale: 1.5},
  {uiLanguage: 'en', theme: 'sun', mode: 'day', width: 320, fontScale: 1.5},
  {uiLanguage: 'lo', theme: 'jade', mode: 'night', width: 320, fontScale: 1.5},
];

for (const variant of VARIANTS) {
  for (const scene of SCENES) {
    const name = `${variant.uiLanguage}-${variant.width}/${scene.name}`;
    test(name, async ({page}) => {
      await openScene(page, scene, variant);
      await page.screenshot({path: `build/screenshots/${name}.png`});
    });
  }
}

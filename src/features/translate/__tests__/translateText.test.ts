import {CANNED_MANIFEST} from '@dev/cannedCourse';
import {downloadCannedCourse} from '@test/coursePackage';
import {createTestServices} from '@test/createTestServices';

import {translateText} from '../logic/translateText';

const word = CANNED_MANIFEST.words[3];
const line = CANNED_MANIFEST.units[0].dialogue[1];

async function translateOffline(direction, text, {isDownloaded = true} = {}) {
  const services = createTestServices();
  if (isDownloaded) {
    await downloadCannedCourse(services);
  }
  services.api.mode = '500';
  return translateText(
    services,
    {direction, text},
    new AbortController().signal,
  );
}

it('translates a downloaded example', async () => {
  expect(await translateOffline('zh-lo', word.exampleZh)).toMatchObject({
    target: word.exampleLao,
    roman: word.exampleRoman,
  });
});

it('translates a downloaded dialogue line into Chinese', async () => {
  const {target} = await translateOffline('lo-zh', line.lao);

  expect(target).toBe(line.zh);
});

it('matches an example that is typed without its final punctuation', async () => {
  const {target} = await translateOffline('zh-lo', word.exampleZh.slice(0, -1));

  expect(target).toBe(word.exampleLao);
});

it('needs the server for an example that is not downloaded', async () => {
  await expect(
    translateOffline('zh-lo', word.exampleZh, {isDownloaded: false}),
  ).rejects.toMatchObject({code: 'internal_error'});
});

it('shows the aligned words of a downloaded example', async () => {
  const {tokens} = await translateOffline('zh-lo', word.exampleZh);

  expect(tokens.map(token => token.target).join('')).toContain(word.lao);
});

import {ApiError} from '@core/api';
import {createTestServices} from '@test/createTestServices';

import {
  cacheClip,
  findLocalClip,
  loadClip,
  MAX_CACHE_BYTES,
  reconcilePinnedClips,
} from '../logic/clipCache';

const UTTERANCES = ['一', '二', '三'].map(text => ({language: 'zh', text}));
const {signal} = new AbortController();

async function listLocalTexts(files) {
  const clips = await Promise.all(
    UTTERANCES.map(utterance =>
      findLocalClip(createTestServices({files}), utterance),
    ),
  );
  return UTTERANCES.filter((_, index) => clips[index]).map(({text}) => text);
}

it('evicts the oldest clip when the cache is full', async () => {
  const {files} = createTestServices();

  for (const utterance of UTTERANCES) {
    await cacheClip(files, utterance, {
      bytes: new Uint8Array(MAX_CACHE_BYTES / 2),
      isRecorded: false,
    });
  }

  expect(await listLocalTexts(files)).toEqual(['二', '三']);
});

it('keeps a pinned clip when the system empties the cache', async () => {
  const services = createTestServices();
  await reconcilePinnedClips(services, [UTTERANCES[0]], signal);

  await services.files.removePath(services.files.cacheDirectory);

  expect(await listLocalTexts(services.files)).toEqual(['一']);
});

it('removes a clip that is no longer pinned', async () => {
  const services = createTestServices();
  await reconcilePinnedClips(services, UTTERANCES, signal);

  await reconcilePinnedClips(services, [UTTERANCES[2]], signal);
  await services.files.removePath(services.files.cacheDirectory);

  expect(await listLocalTexts(services.files)).toEqual(['三']);
});

it('pins the clips that follow an unspeakable text', async () => {
  const services = createTestServices();
  jest
    .spyOn(services.api, 'fetchAudio')
    .mockRejectedValueOnce(new ApiError('invalid_text', 'nothing to speak'));

  await reconcilePinnedClips(services, UTTERANCES, signal);

  expect(await listLocalTexts(services.files)).toEqual(['二', '三']);
});

it('downloads a clip once for two simultaneous requests', async () => {
  const services = createTestServices();
  const fetchAudio = jest.spyOn(services.api, 'fetchAudio');

  await Promise.all([
    loadClip(services, UTTERANCES[0]),
    loadClip(services, UTTERANCES[0]),
  ]);

  expect(fetchAudio).toHaveBeenCalledTimes(1);
});

it('downloads a clip again after a failure', async () => {
  const services = createTestServices();
  services.api.mode = '500';
  await expect(loadClip(services, UTTERANCES[0])).rejects.toThrow(ApiError);
  services.api.mode = 'success';

  await loadClip(services, UTTERANCES[0]);

  expect(await listLocalTexts(services.files)).toEqual(['一']);
});

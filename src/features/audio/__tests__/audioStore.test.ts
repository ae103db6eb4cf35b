import {CANNED_MANIFEST} from '@dev/cannedCourse';
import {FakeTranslationApi} from '@dev/FakeTranslationApi';
import {downloadCannedCourse} from '@test/coursePackage';
import {createTestServices} from '@test/createTestServices';

import {getAudioStore} from '../logic/audioStore';
import {reconcilePinnedClips} from '../logic/clipCache';
import {createLaoUtterance} from '../logic/utterance';

const GREETING = {language: 'lo', text: 'ສະບາຍດີ'};
const THANKS = {language: 'lo', text: 'ຂອບໃຈ'};
const SENTENCES = Array.from('ກຂຄງຈສ', letter => `${`${letter}າ`.repeat(45)}.`);
const PARAGRAPH = {language: 'lo', text: SENTENCES.join(' ')};
const [COURSE_WORD] = CANNED_MANIFEST.words;
const RECORDING = {bytes: new Uint8Array(1), isRecorded: true};

async function playAndGetState(services, utterance = GREETING) {
  await getAudioStore(services).getState().playUtterance(utterance);
  return getAudioStore(services).getState().playback;
}

it('prefers a human recording to the device voice', async () => {
  const services = createTestServices();
  services.deviceVoice.hasVoice.mockResolvedValue(true);
  jest.spyOn(services.api, 'fetchRecording').mockResolvedValue(RECORDING);

  expect(await playAndGetState(services)).toMatchObject({voice: 'recorded'});
});

it('prefers the device voice to a synthetic package clip', async () => {
  const services = createTestServices();
  services.deviceVoice.hasVoice.mockResolvedValue(true);
  await downloadCannedCourse(services);
  const utterance = createLaoUtterance(COURSE_WORD);

  expect(await playAndGetState(services, utterance)).toMatchObject({
    voice: 'device',
  });
});

it.each([
  ['word', COURSE_WORD.lao, COURSE_WORD.audioUrl],
  ['example', COURSE_WORD.exampleLao, COURSE_WORD.exampleAudioUrl],
])(
  'finds the package clip of a downloaded %s by its text',
  async (_, text, audioUrl) => {
    const services = createTestServices();
    await downloadCannedCourse(services);
    services.api.mode = '500';

    await playAndGetState(services, {language: 'lo', text});

    expect(services.audioPlayer.playFile).toHaveBeenCalledWith(
      expect.stringContaining(audioUrl),
      'normal',
    );
  },
);

it('uses the device voice while the server is unreachable', async () => {
  const services = createTestServices({api: new FakeTranslationApi('500')});
  services.deviceVoice.hasVoice.mockResolvedValue(true);

  expect(await playAndGetState(services)).toMatchObject({voice: 'device'});
});

it('replays a cached clip while the server is unreachable', async () => {
  const services = createTestServices();
  await playAndGetState(services);
  services.api.mode = '500';

  expect(await playAndGetState(services)).toMatchObject({
    status: 'idle',
    voice: 'synthetic',
  });
});

it('fails when no voice is available', async () => {
  const services = createTestServices({api: new FakeTranslationApi('500')});

  expect(await playAndGetState(services)).toMatchObject({status: 'failed'});
});

it('plays only the later of two sounds that load together', async () => {
  const services = createTestServices();

  const [, playback] = await Promise.all([
    playAndGetState(services),
    playAndGetState(services, THANKS),
  ]);

  expect(services.audioPlayer.playFile).toHaveBeenCalledTimes(1);
  expect(playback.utterance).toBe(THANKS);
});

it('plays nothing that was stopped while loading', async () => {
  const services = createTestServices();

  await Promise.all([
    playAndGetState(services),
    getAudioStore(services).getState().stopAudio(),
  ]);

  expect(services.audioPlayer.playFile).not.toHaveBeenCalled();
});

it('passes the slow speed to the player', async () => {
  const services = createTestServices();

  await getAudioStore(services).getState().playUtterance(GREETING, 'slow');

  expect(services.audioPlayer.playFile).toHaveBeenCalledWith(
    expect.any(String),
    'slow',
  );
});

it('plays a paragraph of over 500 characters sentence by sentence', async () => {
  const services = createTestServices();
  const fetchAudio = jest.spyOn(services.api, 'fetchAudio');

  await playAndGetState(services, PARAGRAPH);

  expect(fetchAudio.mock.calls.map(([{text}]) => text)).toEqual(SENTENCES);
  expect(services.audioPlayer.playFile).toHaveBeenCalledTimes(SENTENCES.length);
});

it('plays no further sentence of a paragraph after a stop', async () => {
  const services = createTestServices();
  services.audioPlayer.playFile.mockImplementation(
    getAudioStore(services).getState().stopAudio,
  );

  await playAndGetState(services, PARAGRAPH);

  expect(services.audioPlayer.playFile).toHaveBeenCalledTimes(1);
});

it('plays a pinned paragraph while the server is unreachable', async () => {
  const services = createTestServices();
  await reconcilePinnedClips(
    services,
    [PARAGRAPH],
    new AbortController().signal,
  );
  await services.files.removePath(services.files.cacheDirectory);
  services.api.mode = '500';

  expect(await playAndGetState(services, PARAGRAPH)).toMatchObject({
    status: 'idle',
  });
});

it('reports a sentence that fails to load only after the previous one has ended', async () => {
  jest.useFakeTimers();
  const services = createTestServices();
  services.audioPlayer.playFile.mockImplementation(() => {
    services.api.mode = '500';
    return new Promise(resolve => setTimeout(resolve, 1000));
  });
  const {getState} = getAudioStore(services);
  getState().playUtterance(PARAGRAPH);

  await jest.advanceTimersByTimeAsync(999);
  expect(getState().playback.status).toBe('playing');
  await jest.advanceTimersByTimeAsync(1);
  expect(getState().playback.status).toBe('failed');
});

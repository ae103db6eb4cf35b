import {loadClip} from '@features/audio';
import {createTestServices} from '@test/createTestServices';
import {FULL_AVAILABILITY, STARTER_WORDS} from '@test/quizFixtures';

import {
  detectAvailability,
  HEALTH_TIMEOUT_MS,
} from '../logic/detectAvailability';

const [WORD] = STARTER_WORDS;
let services: ReturnType<typeof createTestServices>;

beforeEach(() => {
  services = createTestServices();
});

it('allows every question while the server is ready', async () => {
  expect(await detectAvailability(services, [WORD])).toEqual(FULL_AVAILABILITY);
});

it('disallows speaking when the microphone is denied', async () => {
  services.permissions.statuses.microphone = 'denied';

  expect(await detectAvailability(services, [WORD])).toEqual({
    canSpeak: false,
    inaudibleTexts: [],
  });
});

it('can play only cached clips offline', async () => {
  await loadClip(services, WORD.utterance);
  services.api.mode = '500';

  expect(await detectAvailability(services, [WORD])).toEqual({
    canSpeak: false,
    inaudibleTexts: [WORD.example.lao],
  });
});

it('can play every text offline with a Lao device voice', async () => {
  services.api.mode = '500';
  services.deviceVoice.hasVoice.mockResolvedValue(true);

  expect((await detectAvailability(services, [WORD])).inaudibleTexts).toEqual(
    [],
  );
});

it('treats a server that does not answer within the health timeout as offline', async () => {
  jest.useFakeTimers();
  services.api.mode = 'timeout';

  const availability = detectAvailability(services, [WORD]);
  await jest.advanceTimersByTimeAsync(HEALTH_TIMEOUT_MS);

  expect((await availability).canSpeak).toBe(false);
});

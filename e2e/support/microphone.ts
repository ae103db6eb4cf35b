import {expect, type Locator, type Page} from '@playwright/test';

/** Lets the recorder flush, and makes the press long enough to be a hold. */
const TRAILING_SILENCE_MS = 500;

/** Runs in the page. Makes the microphone carry whatever is connected to `microphoneInput`. */
function installMicrophone() {
  const context = new AudioContext();
  const input = context.createGain();
  globalThis.microphoneInput = input;
  navigator.mediaDevices.getUserMedia = async () => {
    await context.resume();
    const destination = context.createMediaStreamDestination();
    input.connect(destination);
    return destination.stream;
  };
}

/** Runs in the page. Resolves when the sound has ended. */
async function playIntoMicrophone(bytes: number[]) {
  const input: GainNode = globalThis.microphoneInput;
  const source = input.context.createBufferSource();
  source.buffer = await input.context.decodeAudioData(
    new Uint8Array(bytes).buffer,
  );
  source.connect(input);
  source.start();
  await new Promise(resolve => source.addEventListener('ended', resolve));
}

/** Presses `talkButton` and keeps it down. Resolves once the app is recording. */
export async function holdTalkButton(page: Page, talkButton: Locator) {
  await page.context().grantPermissions(['microphone']);
  await page.evaluate(installMicrophone);
  await talkButton.hover();
  await page.mouse.down();
  await page.getByRole('timer').waitFor();
}

async function fetchSpeech(page: Page, language: 'zh' | 'lo', text: string) {
  const response = await page.request.post('/api/audio', {
    data: {language, text},
  });
  await expect(response).toBeOK();
  return [...(await response.body())];
}

/** Plays the server's voice saying `text` into the open microphone. */
export async function playSpeech(
  page: Page,
  language: 'zh' | 'lo',
  text: string,
) {
  await page.evaluate(
    playIntoMicrophone,
    await fetchSpeech(page, language, text),
  );
}

/** Holds `talkButton`, says `text` and releases the button. */
export async function speakText(
  page: Page,
  talkButton: Locator,
  language: 'zh' | 'lo',
  text: string,
) {
  // Fetched first, so that a slow server adds no silence to the recording.
  const speech = await fetchSpeech(page, language, text);
  await holdTalkButton(page, talkButton);
  await page.evaluate(playIntoMicrophone, speech);
  await page.waitForTimeout(TRAILING_SILENCE_MS);
  await page.mouse.up();
}

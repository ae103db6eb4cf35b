import {type EventSubscription, Platform} from 'react-native';
import Tts, {type TtsEvent, type Voice} from 'react-native-tts';

import {type DeviceVoice, PLAYBACK_RATES} from '@core/services';
import type {Language} from '@core/text';

import {createExclusivePlayback} from './exclusivePlayback';

export const ENGINE_INIT_TIMEOUT_MS = 2000;

/** The library's value for normal speed on both platforms. */
const NORMAL_SPEECH_RATE = 0.5;

/** In order of preference. zh-HK and zh-MO are Cantonese. */
const LANGUAGE_TAGS: Record<Language, string[]> = {
  zh: ['zh-CN', 'zh-SG', 'zh', 'zh-TW'],
  lo: ['lo-LA', 'lo'],
};

/** iOS lists these formant voices with the same quality as its natural ones. */
const FORMANT_VOICE_PREFIX = 'com.apple.eloquence.';

function selectVoice(voices: Voice[], language: Language): Voice | undefined {
  const tags = LANGUAGE_TAGS[language];
  const candidates = voices.filter(
    voice =>
      tags.includes(voice.language) &&
      !voice.notInstalled &&
      !voice.networkConnectionRequired &&
      !voice.id.startsWith(FORMANT_VOICE_PREFIX),
  );
  candidates.sort(
    (first, second) =>
      tags.indexOf(first.language) - tags.indexOf(second.language) ||
      second.quality - first.quality,
  );
  return candidates[0];
}

/** Resolves on success, failure or timeout: some Android engines never report their status. */
function waitForEngine(): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, ENGINE_INIT_TIMEOUT_MS);
    const stopWaiting = (): void => {
      clearTimeout(timer);
      resolve();
    };
    Tts.getInitStatus().then(stopWaiting, stopWaiting);
  });
}

function speakUtterance(text: string, signal: AbortSignal): Promise<void> {
  const subscriptions: EventSubscription[] = [];
  return new Promise<void>((resolve, reject) => {
    // The library declares a plain ID but returns a promise.
    const utteranceId = Promise.resolve(Tts.speak(text)).catch(reject);
    const handleEnd = async (event: TtsEvent): Promise<void> => {
      if (event.utteranceId === (await utteranceId)) {
        resolve();
      }
    };
    subscriptions.push(
      Tts.addListener('tts-finish', handleEnd),
      // Android derives the ID from the text, so an earlier cancellation may carry the same ID.
      Tts.addListener('tts-start', () =>
        subscriptions.push(Tts.addListener('tts-cancel', handleEnd)),
      ),
    );
    // iOS has no such event and logs an error for the listener.
    if (Platform.OS === 'android') {
      subscriptions.push(
        Tts.addListener('tts-error', () =>
          reject(new Error('the text-to-speech engine reported an error')),
        ),
      );
    }
    signal.addEventListener('abort', () =>
      Tts.stop().then(() => resolve(), reject),
    );
  }).finally(() =>
    subscriptions.forEach(subscription => subscription.remove()),
  );
}

export function createNativeVoice(): DeviceVoice {
  const {startPlayback, stopPlayback} = createExclusivePlayback();
  let engineInit: Promise<void> | undefined;

  async function findVoice(language: Language): Promise<Voice | undefined> {
    engineInit ??= waitForEngine();
    await engineInit;
    // Android rejects with `no_engine` or `not_ready`.
    const voices = await Tts.voices().catch(() => []);
    return selectVoice(voices, language);
  }

  return {
    hasVoice: async language => (await findVoice(language)) !== undefined,
    speakText: (text, language, speed) =>
      startPlayback(async signal => {
        const voice = await findVoice(language);
        if (!voice) {
          throw new Error(`no offline voice for language "${language}"`);
        }
        await Tts.setDefaultVoice(voice.id);
        await Tts.setDefaultRate(NORMAL_SPEECH_RATE * PLAYBACK_RATES[speed]);
        await Tts.setIgnoreSilentSwitch('ignore');
        if (!signal.aborted) {
          await speakUtterance(text, signal);
        }
      }),
    stopSpeaking: stopPlayback,
  };
}

import {
  type AudioPlayer,
  type DeviceVoice,
  PLAYBACK_RATES,
} from '@core/services';
import type {Language} from '@core/text';

import {browserFileSystem} from './browserFileSystem';

const LANGUAGE_TAGS: Record<Language, string> = {zh: 'zh-CN', lo: 'lo-LA'};

export function createBrowserAudioPlayer(): AudioPlayer {
  const audio = document.body.appendChild(new Audio());
  let playbackCount = 0;
  return {
    async playFile(path, speed) {
      const playbackNumber = ++playbackCount;
      const uri = await browserFileSystem.resolveUri(path);
      if (playbackNumber !== playbackCount) {
        return;
      }
      audio.src = uri;
      audio.playbackRate = PLAYBACK_RATES[speed];
      await audio.play();
      // The element also pauses when it reaches the end.
      await new Promise(resolve =>
        audio.addEventListener('pause', resolve, {once: true}),
      );
    },
    async stopPlayback() {
      playbackCount += 1;
      audio.pause();
    },
  };
}

function findVoice(language: Language): SpeechSynthesisVoice | undefined {
  return speechSynthesis
    .getVoices()
    .find(
      voice => voice.localService && voice.lang === LANGUAGE_TAGS[language],
    );
}

export const browserVoice: DeviceVoice = {
  hasVoice: async language => findVoice(language) !== undefined,
  speakText: (text, language, speed) =>
    new Promise(resolve => {
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.voice = findVoice(language) ?? null;
      utterance.rate = PLAYBACK_RATES[speed];
      utterance.onend = () => resolve();
      // Cancellation is reported as an error.
      utterance.onerror = () => resolve();
      speechSynthesis.speak(utterance);
    }),
  stopSpeaking: async () => speechSynthesis.cancel(),
};

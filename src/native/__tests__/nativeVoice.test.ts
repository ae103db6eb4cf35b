import {DeviceEventEmitter, Platform} from 'react-native';
import Tts, {type Voice} from 'react-native-tts';

import type {PlaybackSpeed} from '@core/services';

import {createNativeVoice, ENGINE_INIT_TIMEOUT_MS} from '../nativeVoice';

jest.mock('react-native-tts', () => ({
  addListener: (type: string, listener: () => void) =>
    require('react-native').DeviceEventEmitter.addListener(type, listener),
  getInitStatus: jest.fn(async () => 'success'),
  setDefaultRate: jest.fn(),
  setDefaultVoice: jest.fn(),
  setIgnoreSilentSwitch: jest.fn(),
  speak: jest.fn(async () => 'current'),
  stop: jest.fn(async () => true),
  voices: jest.fn(),
}));
const tts = jest.mocked(Tts);

function installVoices(...voices: Partial<Voice>[]) {
  tts.voices.mockResolvedValue(
    voices.map(
      voice =>
        ({id: 'voice', language: 'zh-CN', quality: 300, ...voice}) as Voice,
    ),
  );
}

async function emitEvent(type: string, utteranceId = 'current') {
  DeviceEventEmitter.emit(type, {utteranceId});
  await jest.runAllTimersAsync();
}

async function startSpeaking(speed: PlaybackSpeed = 'normal') {
  const speech = {voice: createNativeVoice(), status: 'pending'};
  speech.voice.speakText('你好', 'zh', speed).then(
    () => (speech.status = 'resolved'),
    () => (speech.status = 'rejected'),
  );
  await jest.runAllTimersAsync();
  return speech;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
  DeviceEventEmitter.removeAllListeners();
  installVoices({});
});

describe('hasVoice', () => {
  it('finds an installed Lao voice', async () => {
    installVoices({language: 'lo-LA'});
    expect(await createNativeVoice().hasVoice('lo')).toBe(true);
  });

  it.each<Partial<Voice>>([
    {language: 'zh-HK'},
    {language: 'yue-HK'},
    {notInstalled: true},
    {networkConnectionRequired: true},
    {id: 'com.apple.eloquence.zh-CN.Eddy'},
  ])('ignores a Chinese voice with %j', async voice => {
    installVoices(voice);
    expect(await createNativeVoice().hasVoice('zh')).toBe(false);
  });

  it('is false without an engine', async () => {
    tts.getInitStatus.mockRejectedValueOnce({code: 'no_engine'});
    tts.voices.mockRejectedValueOnce({code: 'no_engine'});
    expect(await createNativeVoice().hasVoice('zh')).toBe(false);
  });

  describe('when the engine never reports its status', () => {
    beforeEach(() => {
      tts.getInitStatus.mockReturnValueOnce(new Promise(() => {}));
      tts.voices.mockRejectedValueOnce({code: 'not_ready'});
    });

    it('is false after the timeout', async () => {
      const result = createNativeVoice().hasVoice('zh');
      await jest.advanceTimersByTimeAsync(ENGINE_INIT_TIMEOUT_MS);
      expect(await result).toBe(false);
    });

    it('finds a voice that appears later, without a second timeout', async () => {
      const voice = createNativeVoice();
      voice.hasVoice('zh');
      await jest.advanceTimersByTimeAsync(ENGINE_INIT_TIMEOUT_MS);
      expect(await voice.hasVoice('zh')).toBe(true);
    });
  });
});

describe('speakText', () => {
  it('selects the mainland voice of the highest quality', async () => {
    installVoices(
      {id: 'taiwan', language: 'zh-TW', quality: 500},
      {id: 'compact'},
      {id: 'enhanced', quality: 400},
    );
    await startSpeaking();
    expect(tts.setDefaultVoice).toHaveBeenCalledWith('enhanced');
  });

  it("converts the slow speed to the library's scale", async () => {
    await startSpeaking('slow');
    expect(tts.setDefaultRate).toHaveBeenCalledWith(0.325);
  });

  it.each(['tts-finish', 'tts-cancel'])('resolves on %s', async type => {
    const speech = await startSpeaking();
    await emitEvent('tts-start');
    await emitEvent(type);
    expect(speech.status).toBe('resolved');
  });

  it('ignores the end of another utterance', async () => {
    const speech = await startSpeaking();
    await emitEvent('tts-finish', 'previous');
    expect(speech.status).toBe('pending');
  });

  it('ignores a late cancellation of the same text', async () => {
    const speech = await startSpeaking();
    await emitEvent('tts-cancel');
    expect(speech.status).toBe('pending');
  });

  it('removes its listeners when the utterance ends', async () => {
    await startSpeaking();
    await emitEvent('tts-finish');
    expect(DeviceEventEmitter.listenerCount('tts-finish')).toBe(0);
  });

  it('rejects when the engine reports an error', async () => {
    const speech = await startSpeaking();
    await emitEvent('tts-error');
    expect(speech.status).toBe('rejected');
  });

  it('rejects without a voice', async () => {
    installVoices();
    expect((await startSpeaking()).status).toBe('rejected');
  });

  it('does not subscribe to tts-error on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    await startSpeaking();
    expect(DeviceEventEmitter.listenerCount('tts-error')).toBe(0);
  });
});

describe('stopSpeaking', () => {
  it('ends the utterance without waiting for an event', async () => {
    const speech = await startSpeaking();
    await speech.voice.stopSpeaking();
    expect(tts.stop).toHaveBeenCalled();
    expect(speech.status).toBe('resolved');
  });

  it('prevents an utterance that has not started', async () => {
    const voice = createNativeVoice();
    tts.setDefaultVoice.mockImplementationOnce(async () => {
      voice.stopSpeaking();
      return 'success';
    });
    await voice.speakText('你好', 'zh', 'normal');
    expect(tts.speak).not.toHaveBeenCalled();
  });
});

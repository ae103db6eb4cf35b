import {createHttpTranslationApi} from '@core/api';
import type {Services} from '@core/services';

import {readApiBaseUrl} from './apiBaseUrl';
import {getDeviceLanguageCodes} from './deviceLanguages';
import {createNativeAudioPlayer} from './nativeAudioPlayer';
import {nativeClipboard} from './nativeClipboard';
import {nativeFileSystem} from './nativeFileSystem';
import {createNativePushGateway} from './nativePushGateway';
import {nativeShare} from './nativeShare';
import {createNativeStorage} from './nativeStorage';
import {createNativeVoice} from './nativeVoice';

export function createNativeServices(): Services {
  return {
    api: createHttpTranslationApi(readApiBaseUrl(__DEV__)),
    audioPlayer: createNativeAudioPlayer(),
    clipboard: nativeClipboard,
    clock: {now: () => Date.now()},
    deviceLanguageCodes: getDeviceLanguageCodes(),
    deviceVoice: createNativeVoice(),
    files: nativeFileSystem,
    push: createNativePushGateway(),
    random: Math.random,
    share: nativeShare,
    storage: createNativeStorage(),
  };
}

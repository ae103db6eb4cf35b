import {createHttpTranslationApi} from '@core/api';
import type {Services} from '@core/services';

import {readApiBaseUrl} from './apiBaseUrl';
import {getDeviceLanguageCodes} from './deviceLanguages';
import {createNativeAudioPlayer} from './nativeAudioPlayer';
import {nativeCamera} from './nativeCamera';
import {nativeClipboard} from './nativeClipboard';
import {nativeFileSystem} from './nativeFileSystem';
import {nativePackageFiles} from './nativePackageFiles';
import {nativePermissions} from './nativePermissions';
import {createNativePushGateway} from './nativePushGateway';
import {createNativeRecorder} from './nativeRecorder';
import {nativeShare} from './nativeShare';
import {createNativeStorage} from './nativeStorage';
import {NativeVideoView} from './NativeVideoView';
import {createNativeVoice} from './nativeVoice';

export function createNativeServices(): Services {
  return {
    api: createHttpTranslationApi(readApiBaseUrl(__DEV__)),
    audioPlayer: createNativeAudioPlayer(),
    camera: nativeCamera,
    clipboard: nativeClipboard,
    clock: {now: () => Date.now()},
    deviceLanguageCodes: getDeviceLanguageCodes(),
    deviceVoice: createNativeVoice(),
    files: nativeFileSystem,
    packageFiles: nativePackageFiles,
    permissions: nativePermissions,
    push: createNativePushGateway(),
    random: Math.random,
    recorder: createNativeRecorder(),
    share: nativeShare,
    storage: createNativeStorage(),
    VideoView: NativeVideoView,
  };
}

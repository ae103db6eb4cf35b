import {createHttpTranslationApi} from '@core/api';
import type {Services} from '@core/services';

import {FAKE_API_MODES, FakeTranslationApi} from '../FakeTranslationApi';
import {browserVoice, createBrowserAudioPlayer} from './browserAudio';
import {browserCamera} from './browserCamera';
import {browserFileSystem} from './browserFileSystem';
import {browserPackageFiles} from './browserPackageFiles';
import {createBrowserPermissions} from './browserPermissions';
import {createBrowserPushGateway} from './browserPushGateway';
import {createBrowserRecorder} from './browserRecorder';
import {browserShare} from './browserShare';
import {BrowserVideoView} from './BrowserVideoView';

/** `?api=success|empty|timeout|500` replaces the server with `FakeTranslationApi`. */
export function createBrowserServices(query: URLSearchParams): Services {
  const fakeApiMode = FAKE_API_MODES.find(mode => mode === query.get('api'));
  return {
    api: fakeApiMode
      ? new FakeTranslationApi(fakeApiMode)
      : createHttpTranslationApi(`${location.origin}/api`),
    audioPlayer: createBrowserAudioPlayer(),
    camera: browserCamera,
    clipboard: {copyText: text => navigator.clipboard.writeText(text)},
    clock: {now: () => Date.now()},
    deviceLanguageCodes: navigator.languages.map(tag => tag.slice(0, 2)),
    deviceVoice: browserVoice,
    files: browserFileSystem,
    packageFiles: browserPackageFiles,
    permissions: createBrowserPermissions(query),
    push: createBrowserPushGateway(query.get('notifications') !== 'denied'),
    random: Math.random,
    recorder: createBrowserRecorder(),
    share: browserShare,
    storage: {
      getString: key => localStorage.getItem(key) ?? undefined,
      set: (key, value) => localStorage.setItem(key, value),
      remove: key => localStorage.removeItem(key),
      getAllKeys: () => Object.keys(localStorage),
    },
    VideoView: BrowserVideoView,
  };
}

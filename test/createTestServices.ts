import type {Services} from '@core/services';
import {FakeTranslationApi} from '@dev/FakeTranslationApi';

import {createFakeCamera} from './fakeCamera';
import {FakePackageFiles} from './FakePackageFiles';
import {FakePermissions} from './FakePermissions';
import {FakePushGateway} from './FakePushGateway';
import {FakeRecorder} from './FakeRecorder';
import {createFakeVideoView} from './fakeVideoView';
import {createMemoryFileSystem} from './memoryFileSystem';
import {createMemoryStorage} from './memoryStorage';

/** In-memory services. The clock follows Jest's fake timers when a test enables them. */
export function createTestServices(overrides: Partial<Services> = {}) {
  const files = overrides.files ?? createMemoryFileSystem();
  return {
    api: new FakeTranslationApi(),
    audioPlayer: {
      playFile: jest.fn(async () => {}),
      stopPlayback: jest.fn(async () => {}),
    },
    camera: createFakeCamera(files),
    clipboard: {copyText: jest.fn()},
    clock: {now: () => Date.now()},
    deviceLanguageCodes: ['en'],
    deviceVoice: {
      hasVoice: jest.fn(async () => false),
      speakText: jest.fn(async () => {}),
      stopSpeaking: jest.fn(async () => {}),
    },
    files,
    packageFiles: new FakePackageFiles(files),
    permissions: new FakePermissions(),
    push: new FakePushGateway(),
    random: Math.random,
    recorder: new FakeRecorder(files),
    share: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
    },
    storage: createMemoryStorage(),
    VideoView: createFakeVideoView(),
    ...overrides,
  } satisfies Services;
}

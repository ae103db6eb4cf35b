import type {ComponentType} from 'react';

import type {TranslationApi} from '@core/api';

import type {AudioPlayer, DeviceVoice} from './audio';
import type {Camera} from './camera';
import type {FileSystem} from './fileSystem';
import type {KeyValueStorage} from './keyValueStorage';
import type {PackageFiles} from './packageFiles';
import type {Permissions} from './permissions';
import type {PushGateway} from './pushGateway';
import type {AudioRecorder} from './recorder';
import type {Clipboard, SystemShare} from './sharing';
import type {VideoViewProps} from './video';

interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
}

/** Returns a number in [0, 1). */
export type RandomSource = () => number;

/** Everything that the app needs from the device and the network. The entry point supplies it. */
export interface Services {
  api: TranslationApi;
  audioPlayer: AudioPlayer;
  camera: Camera;
  clipboard: Clipboard;
  clock: Clock;
  /** ISO 639-1 codes, in the order of the user's preference. */
  deviceLanguageCodes: string[];
  deviceVoice: DeviceVoice;
  files: FileSystem;
  packageFiles: PackageFiles;
  permissions: Permissions;
  push: PushGateway;
  random: RandomSource;
  recorder: AudioRecorder;
  share: SystemShare;
  storage: KeyValueStorage;
  VideoView: ComponentType<VideoViewProps>;
}

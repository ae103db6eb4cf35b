import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {unzip} from 'react-native-zip-archive';

import type {PackageFiles} from '@core/services';

import {createParentDirectory} from './nativeFileSystem';

export const nativePackageFiles: PackageFiles = {
  async getFreeBytes() {
    // iOS reports `free` as a number; Android, `internal_free` as a string.
    const space = await BlobUtil.fs.df();
    return Number(space.free ?? space.internal_free);
  },

  async createNoBackupDirectory(path) {
    await createParentDirectory(`${path}/`);
    // On Android the backup rules in res/xml exclude the directory.
    if (Platform.OS === 'ios') {
      await BlobUtil.ios.excludeFromBackupKey(path);
    }
  },

  async downloadFile({url, path, offsetBytes, signal, onProgress}) {
    const isResumed = offsetBytes > 0;
    const task = BlobUtil.config({path, overwrite: !isResumed})
      .fetch('GET', url, isResumed ? {Range: `bytes=${offsetBytes}-`} : {})
      .progress(receivedBytes => onProgress(Number(receivedBytes)));
    signal.addEventListener('abort', () => task.cancel());
    return (await task).info().status;
  },

  hashFile: path => BlobUtil.fs.hash(path, 'sha256'),

  async extractArchive(archivePath, outputDirectory) {
    await unzip(archivePath, outputDirectory);
  },
};

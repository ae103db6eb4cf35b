import {fromByteArray} from 'base64-js';
import BlobUtil from 'react-native-blob-util';

import type {FileSystem} from '@core/services';

import {convertPathToUri} from './fileUri';

const {fs} = BlobUtil;

export async function createParentDirectory(path: string): Promise<void> {
  const directory = path.slice(0, path.lastIndexOf('/'));
  try {
    await fs.mkdir(directory);
  } catch (error) {
    // mkdir also rejects when the directory exists.
    if (!(await fs.isDir(directory))) {
      throw error;
    }
  }
}

async function removePath(path: string): Promise<void> {
  try {
    await fs.unlink(path);
  } catch (error) {
    // Android also rejects a missing path, which a concurrent removal can leave.
    if (await fs.exists(path)) {
      throw error;
    }
  }
}

export const nativeFileSystem: FileSystem = {
  filesDirectory: fs.dirs.DocumentDir,
  cacheDirectory: fs.dirs.CacheDir,
  exists: path => fs.exists(path),
  readText: path => fs.readFile(path, 'utf8'),
  removePath,
  resolveUri: async path => convertPathToUri(path),

  async writeBytes(path, bytes) {
    await fs.writeFile(path, fromByteArray(bytes), 'base64');
  },

  async copyFile(sourcePath, targetPath) {
    await createParentDirectory(targetPath);
    // iOS rejects an existing target.
    await removePath(targetPath);
    await fs.cp(sourcePath, targetPath);
  },

  async listDirectory(path) {
    const entries = (await fs.isDir(path)) ? await fs.lstat(path) : [];
    // Android returns both numbers as strings; iOS, the size.
    return entries.map(({filename, size, lastModified}) => ({
      name: filename,
      sizeBytes: Number(size),
      modifiedAtMs: Number(lastModified),
    }));
  },

  async createUploadPart(path, mimeType) {
    const name = path.slice(path.lastIndexOf('/') + 1);
    // React Native's FormData takes this descriptor where the standard one takes a Blob.
    const descriptor = {uri: convertPathToUri(path), name, type: mimeType};
    return descriptor as unknown as Blob;
  },
};

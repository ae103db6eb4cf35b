import {delMany, get, getMany, keys, set} from 'idb-keyval';

import type {FileInfo, FileSystem} from '@core/services';

export async function readFile(path: string): Promise<File> {
  const file = await get<File>(path);
  if (!file) {
    throw new Error(`no file at path ${path}`);
  }
  return file;
}

export function writeFile(path: string, parts: BlobPart[]): Promise<void> {
  return set(path, new File(parts, path.slice(path.lastIndexOf('/') + 1)));
}

/** Returns `path` if it is a file, and otherwise the paths of all files below it. */
async function listFilePaths(path: string): Promise<string[]> {
  return (await keys<string>()).filter(
    key => key === path || key.startsWith(`${path}/`),
  );
}

/** Keeps each file in IndexedDB under its path, so files survive a reload. */
export const browserFileSystem: FileSystem = {
  filesDirectory: '/files',
  cacheDirectory: '/cache',
  exists: async path => (await listFilePaths(path)).length > 0,
  readText: async path => (await readFile(path)).text(),
  writeBytes: (path, bytes) => writeFile(path, [bytes.slice()]),
  copyFile: async (sourcePath, targetPath) =>
    writeFile(targetPath, [await readFile(sourcePath)]),
  removePath: async path => delMany(await listFilePaths(path)),
  resolveUri: async path => URL.createObjectURL(await readFile(path)),

  async createUploadPart(path, mimeType) {
    const file = await readFile(path);
    return new File([file], file.name, {type: mimeType});
  },

  async listDirectory(path) {
    const filePaths = await listFilePaths(path);
    const files = await getMany<File>(filePaths);
    const children = new Map<string, FileInfo>();
    filePaths.forEach((filePath, index) => {
      const [name = ''] = filePath.slice(path.length + 1).split('/');
      children.set(name, {
        name,
        sizeBytes: files[index]?.size ?? 0,
        modifiedAtMs: files[index]?.lastModified ?? 0,
      });
    });
    return [...children.values()];
  },
};

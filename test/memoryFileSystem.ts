import type {FileSystem} from '@core/services';

export function createMemoryFileSystem(): FileSystem {
  const files = new Map<string, {bytes: Uint8Array; modifiedAtMs: number}>();
  let writeCount = 0;

  const listFiles = (path: string) =>
    [...files].filter(
      ([filePath]) => filePath === path || filePath.startsWith(`${path}/`),
    );
  const readBytes = (path: string) => {
    const file = files.get(path);
    if (!file) {
      throw new Error(`no file at path ${path}`);
    }
    return file.bytes;
  };
  const writeBytes = async (path: string, bytes: Uint8Array) => {
    files.set(path, {bytes, modifiedAtMs: ++writeCount});
  };

  return {
    filesDirectory: '/files',
    cacheDirectory: '/cache',
    exists: async path => listFiles(path).length > 0,
    readText: async path => new TextDecoder().decode(readBytes(path)),
    writeBytes,
    copyFile: async (sourcePath, targetPath) =>
      writeBytes(targetPath, readBytes(sourcePath)),
    removePath: async path =>
      listFiles(path).forEach(([filePath]) => files.delete(filePath)),
    resolveUri: async path => `file://${path}`,
    createUploadPart: async (path, type) => new Blob([readBytes(path)], {type}),
    async listDirectory(path) {
      const children = listFiles(path).map(
        ([filePath, {bytes, modifiedAtMs}]) => {
          const [name] = filePath.slice(path.length + 1).split('/');
          return [name, {name, sizeBytes: bytes.length, modifiedAtMs}] as const;
        },
      );
      return [...new Map(children).values()];
    },
  };
}

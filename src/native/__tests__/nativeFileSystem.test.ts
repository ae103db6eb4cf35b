import BlobUtil from 'react-native-blob-util';

import {nativeFileSystem} from '../nativeFileSystem';

jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: {DocumentDir: '/files', CacheDir: '/cache'},
    cp: jest.fn(),
    exists: jest.fn(),
    isDir: jest.fn(),
    lstat: jest.fn(),
    mkdir: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
}));

const fs = jest.mocked(BlobUtil.fs);

beforeEach(() => jest.resetAllMocks());

it('writes bytes as Base64', async () => {
  await nativeFileSystem.writeBytes('/cache/a', Uint8Array.of(0, 255, 16));
  expect(fs.writeFile).toHaveBeenCalledWith('/cache/a', 'AP8Q', 'base64');
});

it('creates the parent directory of a copy', async () => {
  await nativeFileSystem.copyFile('/cache/a', '/files/clips/a');
  expect(fs.mkdir).toHaveBeenCalledWith('/files/clips');
});

it('replaces an existing file with a copy', async () => {
  fs.mkdir.mockRejectedValue({code: 'EEXIST'});
  fs.isDir.mockResolvedValue(true);
  fs.exists.mockResolvedValue(true);
  await nativeFileSystem.copyFile('/cache/a', '/files/a');
  expect(fs.unlink).toHaveBeenCalledWith('/files/a');
  expect(fs.cp).toHaveBeenCalledWith('/cache/a', '/files/a');
});

it('rejects a copy whose parent directory cannot be created', async () => {
  fs.mkdir.mockRejectedValue(new Error('disk full'));
  await expect(
    nativeFileSystem.copyFile('/cache/a', '/files/clips/a'),
  ).rejects.toThrow('disk full');
});

it('resolves both of two concurrent removals of one path', async () => {
  const paths = new Set(['/cache/a']);
  fs.exists.mockImplementation(async path => paths.has(path));
  fs.unlink.mockImplementation(async path => {
    if (!paths.delete(path)) {
      throw new Error(`failed to delete ${path}`);
    }
  });
  await Promise.all([
    nativeFileSystem.removePath('/cache/a'),
    nativeFileSystem.removePath('/cache/a'),
  ]);
  expect(paths.size).toBe(0);
});

it('rejects a removal that leaves the path', async () => {
  fs.unlink.mockRejectedValue(new Error('read-only file system'));
  fs.exists.mockResolvedValue(true);
  await expect(nativeFileSystem.removePath('/cache/a')).rejects.toThrow(
    'read-only',
  );
});

it('lists a missing directory as empty', async () => {
  fs.isDir.mockResolvedValue(false);
  expect(await nativeFileSystem.listDirectory('/cache/missing')).toEqual([]);
});

it('converts the sizes and times that Android returns as strings', async () => {
  fs.isDir.mockResolvedValue(true);
  fs.lstat.mockResolvedValue([
    {filename: 'a.m4a', size: '12', lastModified: '3000'} as never,
  ]);
  expect(await nativeFileSystem.listDirectory('/cache')).toEqual([
    {name: 'a.m4a', sizeBytes: 12, modifiedAtMs: 3000},
  ]);
});

it('percent-encodes a file URI', async () => {
  expect(await nativeFileSystem.resolveUri('/files/a #1.jpg')).toBe(
    'file:///files/a%20%231.jpg',
  );
});

it('describes an upload by URI, name and type', async () => {
  expect(
    await nativeFileSystem.createUploadPart('/cache/a.m4a', 'audio/mp4'),
  ).toEqual({
    uri: 'file:///cache/a.m4a',
    name: 'a.m4a',
    type: 'audio/mp4',
  });
});

import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {unzip} from 'react-native-zip-archive';

import {nativePackageFiles} from '../nativePackageFiles';

jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  fs: {dirs: {}, df: jest.fn(), hash: jest.fn(), mkdir: jest.fn()},
  ios: {excludeFromBackupKey: jest.fn()},
}));
jest.mock('react-native-zip-archive', () => ({unzip: jest.fn()}));

const ARCHIVE_URL = 'https://champa.test/media/travel.zip';

function startDownload(options = {}) {
  const task = Object.assign(Promise.resolve({info: () => ({status: 206})}), {
    progress: jest.fn(() => task),
    cancel: jest.fn(),
  });
  const fetch = jest.fn(() => task);
  BlobUtil.config.mockReturnValue({fetch});
  const status = nativePackageFiles.downloadFile({
    url: ARCHIVE_URL,
    path: '/files/travel.zip',
    offsetBytes: 0,
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    ...options,
  });
  return {fetch, task, status};
}

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

it.each([
  ['iOS', {free: 500, total: 900}],
  ['Android', {internal_free: '500', external_free: '7'}],
])('reads the free space that %s reports', async (_, space) => {
  BlobUtil.fs.df.mockResolvedValue(space);

  expect(await nativePackageFiles.getFreeBytes()).toBe(500);
});

it.each([
  ['ios', [['/files/packages']]],
  ['android', []],
])(
  'creates the directory on %s with the backup calls %j',
  async (os, expectedCalls) => {
    jest.replaceProperty(Platform, 'OS', os);

    await nativePackageFiles.createNoBackupDirectory('/files/packages');

    expect(BlobUtil.fs.mkdir).toHaveBeenCalledWith('/files/packages');
    expect(BlobUtil.ios.excludeFromBackupKey.mock.calls).toEqual(expectedCalls);
  },
);

it.each([
  [0, true, {}],
  [600, false, {Range: 'bytes=600-'}],
])(
  'downloads from offset %i with overwrite %s',
  (offsetBytes, overwrite, headers) => {
    const {fetch} = startDownload({offsetBytes});

    expect(BlobUtil.config).toHaveBeenCalledWith({
      path: '/files/travel.zip',
      overwrite,
    });
    expect(fetch).toHaveBeenCalledWith('GET', ARCHIVE_URL, headers);
  },
);

it('resolves a download to its HTTP status', async () => {
  expect(await startDownload().status).toBe(206);
});

it('reports the received bytes', () => {
  const onProgress = jest.fn();
  const {task} = startDownload({onProgress});

  task.progress.mock.calls[0][0](250, 1000);

  expect(onProgress).toHaveBeenCalledWith(250);
});

it('cancels the request when the signal aborts', () => {
  const abortController = new AbortController();
  const {task} = startDownload({signal: abortController.signal});

  abortController.abort();

  expect(task.cancel).toHaveBeenCalled();
});

it('hashes with SHA-256', async () => {
  await nativePackageFiles.hashFile('/files/travel.zip');

  expect(BlobUtil.fs.hash).toHaveBeenCalledWith('/files/travel.zip', 'sha256');
});

it('rejects when the extraction fails', async () => {
  unzip.mockRejectedValue(new Error('ERR_CORRUPT_ARCHIVE'));

  await expect(
    nativePackageFiles.extractArchive('/a.zip', '/a'),
  ).rejects.toThrow('ERR_CORRUPT_ARCHIVE');
});

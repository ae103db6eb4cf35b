import {downloadCannedCourse, publishCannedCourse} from '@test/coursePackage';
import {createTestServices} from '@test/createTestServices';

import {calculateRequiredBytes} from '../logic/download';
import {loadDownloadedCourse} from '../logic/downloadedCourse';
import {getDownloadsStore} from '../logic/downloadsStore';
import {STALL_TIMEOUT_MS} from '../logic/transferArchive';

let services;
let course;

const getStore = () => getDownloadsStore(services).getState();
const getDownload = (courseId = 'travel') =>
  getStore().downloadsByCourseId[courseId];
const flushTasks = () => jest.advanceTimersByTimeAsync(0);

async function listPackageFiles() {
  const entries = await services.files.listDirectory('/files/packages/travel');
  return entries.map(({name}) => name);
}

async function readInstalledVersion() {
  return (await loadDownloadedCourse(services, 'travel'))?.manifest.version;
}

/** New stores open the same storage and files. */
async function restartApp() {
  services = {...services};
  getStore();
  await flushTasks();
}

async function startWithFault(transferFault, offeredCourse = course) {
  services.packageFiles.transferFault = transferFault;
  getStore().startDownload(offeredCourse);
  await flushTasks();
  services.packageFiles.transferFault = undefined;
}

/** Makes the next extraction write one file and then continue as `interrupt` does. */
function interruptExtraction(interrupt) {
  jest
    .spyOn(services.packageFiles, 'extractArchive')
    .mockImplementationOnce(async (_, directory) => {
      await services.files.writeBytes(
        `${directory}/manifest.json`,
        Buffer.from('{'),
      );
      await interrupt();
    });
}

function fillDisk() {
  services.packageFiles.freeBytes = 0;
  throw new Error('ENOSPC');
}

beforeEach(() => {
  jest.useFakeTimers();
  services = createTestServices();
  course = publishCannedCourse(services);
});

describe('a download', () => {
  it('is ready after a restart', async () => {
    await getStore().startDownload(course);
    await restartApp();

    expect(getDownload()).toMatchObject({
      state: 'ready',
      progress: 1,
      bytes: course.packageBytes,
    });
    expect(await readInstalledVersion()).toBe(1);
  });

  it('keeps no archive once it is extracted', async () => {
    await getStore().startDownload(course);

    expect(await listPackageFiles()).toEqual([course.packageSha256]);
  });

  it('reports its progress', async () => {
    await startWithFault('stall');

    expect(getDownload()).toMatchObject({
      state: 'downloading',
      progress: expect.closeTo(0.6),
    });
  });

  it('is queued until the previous one has ended', async () => {
    await startWithFault('stall');
    const queuedDownload = getStore().startDownload({...course, id: 'other'});
    await flushTasks();
    expect(getDownload('other').state).toBe('queued');

    await getStore().cancelDownload(course);
    await queuedDownload;

    expect(getDownload('other').state).toBe('ready');
  });

  it('is requested once when it is started twice', async () => {
    await Promise.all([
      getStore().startDownload(course),
      getStore().startDownload(course),
    ]);

    expect(services.packageFiles.requestedOffsets).toEqual([0]);
  });

  it('leaves no record or file when it is cancelled', async () => {
    await startWithFault('stall');

    await getStore().cancelDownload(course);
    await flushTasks();

    expect(getDownload()).toBeUndefined();
    expect(await listPackageFiles()).toEqual([]);
  });

  it('is never requested when it is cancelled in the queue', async () => {
    const queuedDownload = getStore().startDownload(course);
    await getStore().cancelDownload(course);
    await queuedDownload;

    expect(services.packageFiles.requestedOffsets).toEqual([]);
  });

  it('succeeds when it is started again directly after a cancellation', async () => {
    await startWithFault('stall');

    getStore().cancelDownload(course);
    await getStore().startDownload(course);

    expect(await readInstalledVersion()).toBe(1);
  });

  it.each([
    [1.19, {state: 'failed', failure: 'noSpace'}],
    [1.2, {state: 'ready'}],
  ])('with %f times its size free is %j', async (factor, expected) => {
    services.packageFiles.freeBytes = course.packageBytes * factor;

    await getStore().startDownload(course);

    expect(getDownload()).toMatchObject(expected);
  });
});

describe('an archive that leaves too little space for its extraction', () => {
  beforeEach(() => {
    jest
      .spyOn(services.packageFiles, 'getFreeBytes')
      .mockResolvedValueOnce(course.packageBytes * 1.5)
      .mockResolvedValue(course.packageBytes * 0.5);
  });

  it('is kept without being extracted', async () => {
    await getStore().startDownload(course);

    expect(getDownload()).toMatchObject({state: 'failed', failure: 'noSpace'});
    expect(await listPackageFiles()).toEqual([`${course.packageSha256}.zip`]);
  });

  it('requires space only for the extraction', async () => {
    await getStore().startDownload(course);

    expect(calculateRequiredBytes(getDownload())).toBe(
      course.packageBytes * 1.2,
    );
  });
});

describe('a transfer that is cut at 60%', () => {
  it.each(['disconnect', 'truncate'])('fails on a %s', async fault => {
    await startWithFault(fault);

    expect(getDownload()).toMatchObject({
      state: 'failed',
      failure: 'interrupted',
    });
    expect(await readInstalledVersion()).toBeUndefined();
  });

  it('resumes on retry', async () => {
    await startWithFault('disconnect');

    await getStore().startDownload(course);

    expect(services.packageFiles.requestedOffsets).toEqual([
      0,
      Math.ceil(course.packageBytes * 0.6),
    ]);
    expect(getDownload().state).toBe('ready');
  });

  it('restarts on retry when the server ignores the range', async () => {
    await startWithFault('disconnect');
    services.packageFiles.supportsRanges = false;

    await getStore().startDownload(course);

    expect(getDownload().state).toBe('ready');
  });

  it('is discarded when a retry appends an error page', async () => {
    await startWithFault('disconnect');
    services.packageFiles.archivesByUrl.clear();

    await getStore().startDownload(course);

    expect(getDownload().state).toBe('failed');
    expect(await listPackageFiles()).toEqual([]);
  });

  it('is not resumed with the bytes of a newer version', async () => {
    await startWithFault('disconnect');

    await getStore().startDownload(publishCannedCourse(services, 2));

    expect(services.packageFiles.requestedOffsets).toEqual([0, 0]);
    expect(await readInstalledVersion()).toBe(2);
  });
});

describe('other faults', () => {
  it('times out a stalled transfer', async () => {
    await startWithFault('stall');

    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

    expect(getDownload().state).toBe('failed');
  });

  it('does not time out a slow transfer', async () => {
    const downloadFile = jest.spyOn(services.packageFiles, 'downloadFile');
    await startWithFault('stall');

    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);
    downloadFile.mock.calls[0][0].onProgress(course.packageBytes * 0.7);
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);

    expect(getDownload().state).toBe('downloading');
  });

  it('discards an archive with a wrong checksum', async () => {
    await getStore().startDownload({...course, packageSha256: 'wrong'});

    expect(getDownload()).toMatchObject({state: 'failed', failure: 'corrupt'});
    expect(await listPackageFiles()).toEqual([]);
  });

  it('keeps only the archive when the disk fills during extraction', async () => {
    interruptExtraction(fillDisk);

    await getStore().startDownload(course);

    expect(getDownload()).toMatchObject({state: 'failed', failure: 'noSpace'});
    expect(await listPackageFiles()).toEqual([`${course.packageSha256}.zip`]);
  });

  it('resumes a transfer after the app was killed', async () => {
    await startWithFault('stall');
    await restartApp();
    expect(getDownload().state).toBe('failed');

    await getStore().startDownload(course);

    expect(services.packageFiles.requestedOffsets[1]).toBeGreaterThan(0);
    expect(await readInstalledVersion()).toBe(1);
  });

  it('removes a partial extraction after the app was killed', async () => {
    interruptExtraction(() => new Promise(() => {}));
    getStore().startDownload(course);
    await flushTasks();

    await restartApp();

    expect(await readInstalledVersion()).toBeUndefined();
    expect(await listPackageFiles()).toEqual([`${course.packageSha256}.zip`]);
  });
});

describe('an installed package', () => {
  beforeEach(() => downloadCannedCourse(services));

  it.each([
    [1, 'ready'],
    [2, 'stale'],
  ])('at server version %i is %s and playable', async (version, expected) => {
    getStore().applyCatalogue([publishCannedCourse(services, version)]);

    expect(getDownload().state).toBe(expected);
    expect(await readInstalledVersion()).toBe(1);
  });

  it('stays playable when its update is cut', async () => {
    await startWithFault('disconnect', publishCannedCourse(services, 2));
    await restartApp();

    expect(getDownload().state).toBe('failed');
    expect(await readInstalledVersion()).toBe(1);
  });

  it('stays playable when the extraction of its update fails', async () => {
    interruptExtraction(fillDisk);

    await getStore().startDownload(publishCannedCourse(services, 2));

    expect(await readInstalledVersion()).toBe(1);
  });

  it('is stale again when its update is cancelled', async () => {
    const update = publishCannedCourse(services, 2);
    await startWithFault('stall', update);

    await getStore().cancelDownload(update);

    expect(getDownload().state).toBe('stale');
    expect(await listPackageFiles()).toEqual([course.packageSha256]);
  });

  it('is removed at the app start after its update', async () => {
    const update = publishCannedCourse(services, 2);
    await getStore().startDownload(update);
    expect(await readInstalledVersion()).toBe(2);

    await restartApp();

    expect(await listPackageFiles()).toEqual([update.packageSha256]);
  });

  it('opens after the files directory has moved', async () => {
    const {files} = services;
    const path = `packages/travel/${course.packageSha256}/manifest.json`;
    await files.copyFile(`/files/${path}`, `/moved/${path}`);
    await files.removePath('/files');
    files.filesDirectory = '/moved';

    await restartApp();

    expect(await readInstalledVersion()).toBe(1);
  });

  it('is not listed after a restore that lacks its files', async () => {
    await services.files.removePath('/files');

    await restartApp();

    expect(getDownload()).toBeUndefined();
  });

  it('is deleted when its manifest is unreadable', async () => {
    await services.files.writeBytes(
      `/files/packages/travel/${course.packageSha256}/manifest.json`,
      Buffer.from('{'),
    );

    expect(await readInstalledVersion()).toBeUndefined();
    expect(getDownload()).toBeUndefined();
  });
});

import {createStore, type StoreApi} from 'zustand';

import type {Course} from '@core/api';
import {createStoreHook, defineSingleton, type Services} from '@core/services';
import {openRecordTable} from '@core/storage';

import {
  createIdleDownload,
  type Download,
  downloadSchema,
  isPending,
} from './download';
import {classifyFailure, installPackage} from './installPackage';
import {
  findInstalledDirectory,
  getPackagesDirectory,
  removeUnusedFiles,
} from './packageDirectory';

interface DownloadsState {
  /** A course in the `none` state has no entry. */
  downloadsByCourseId: Record<string, Download>;
  /** Queues a download, retry or update. Resolves when it has succeeded, failed or been cancelled. */
  startDownload(course: Course): Promise<void>;
  /** Discards the transfer and keeps an installed package. */
  cancelDownload(course: Course): Promise<void>;
  deleteDownload(course: Course): Promise<void>;
  /** Marks each package that `courses` has a newer version of as stale. */
  applyCatalogue(courses: Course[]): void;
}

/** A stored transfer that is still pending ended with the app's process. */
function markInterrupted(download: Download): Download {
  return isPending(download)
    ? {...download, state: 'failed', failure: 'interrupted'}
    : download;
}

function createDownloadsStore(services: Services): StoreApi<DownloadsState> {
  const {files} = services;
  const table = openRecordTable(services, {
    name: 'downloads',
    version: 1,
    schema: downloadSchema,
  });
  const store = createStore<DownloadsState>(() => ({
    downloadsByCourseId: Object.fromEntries(
      table
        .readAll()
        .map(download => [download.courseId, markInterrupted(download)]),
    ),
    startDownload,
    cancelDownload: course =>
      resetDownload(
        createIdleDownload(course, getDownload(course.id)?.installedPackage),
      ),
    deleteDownload: course => resetDownload(createIdleDownload(course)),
    applyCatalogue: courses => courses.forEach(updateCourse),
  }));
  const abortControllers = new Map<string, AbortController>();
  let queue = Promise.resolve();

  /** Runs one task at a time. Only a clean-up can reject, and the next app start repeats it. */
  function enqueueTask(runTask: () => Promise<void>): Promise<void> {
    queue = queue.then(runTask).catch(() => {});
    return queue;
  }

  function getDownload(courseId: string): Download | undefined {
    return store.getState().downloadsByCourseId[courseId];
  }

  function saveDownload(download: Download): void {
    const {courseId} = download;
    const downloadsByCourseId = {...store.getState().downloadsByCourseId};
    if (download.state === 'none') {
      delete downloadsByCourseId[courseId];
      table.remove(courseId);
    } else {
      downloadsByCourseId[courseId] = download;
      table.write(courseId, download);
    }
    store.setState({downloadsByCourseId});
  }

  function updateDownload(courseId: string, changes: Partial<Download>): void {
    const download = getDownload(courseId);
    if (download) {
      saveDownload({...download, ...changes});
    }
  }

  function updateCourse(course: Course): void {
    const download = getDownload(course.id);
    if (download?.state === 'ready' || download?.state === 'stale') {
      saveDownload(createIdleDownload(course, download.installedPackage));
    } else {
      updateDownload(course.id, {course});
    }
  }

  async function runDownload(
    course: Course,
    signal: AbortSignal,
  ): Promise<void> {
    const reportChanges = (changes: Partial<Download>): void => {
      if (!signal.aborted) {
        updateDownload(course.id, changes);
      }
    };
    try {
      reportChanges({state: 'downloading'});
      const installedPackage = await installPackage(services, course, {
        signal,
        onProgress: progress => reportChanges({progress}),
      });
      reportChanges(createIdleDownload(course, installedPackage));
    } catch (error) {
      const failure = await classifyFailure(services, course, error);
      reportChanges({state: 'failed', failure});
    }
    // After an update the old files stay until the next app start: an open lesson may use them.
    if (getDownload(course.id)?.state !== 'ready') {
      await removeUnusedFiles(files, course.id, getDownload(course.id));
    }
  }

  function startDownload(course: Course): Promise<void> {
    const download = getDownload(course.id);
    if (download && isPending(download)) {
      return queue;
    }
    const abortController = new AbortController();
    abortControllers.set(course.id, abortController);
    saveDownload({
      ...createIdleDownload(course, download?.installedPackage),
      state: 'queued',
    });
    return enqueueTask(() => runDownload(course, abortController.signal));
  }

  function resetDownload(download: Download): Promise<void> {
    abortControllers.get(download.courseId)?.abort();
    saveDownload(download);
    return removeUnusedFiles(files, download.courseId, download);
  }

  /** A restored backup has records without files; a killed app leaves files without records. */
  async function reconcileFiles(): Promise<void> {
    for (const download of Object.values(
      store.getState().downloadsByCourseId,
    )) {
      const directory = findInstalledDirectory(files, download);
      if (directory && !(await files.exists(directory))) {
        await resetDownload(createIdleDownload(download.course));
      }
    }
    for (const {name} of await files.listDirectory(
      getPackagesDirectory(files),
    )) {
      await removeUnusedFiles(files, name, getDownload(name));
    }
  }

  enqueueTask(reconcileFiles);
  return store;
}

export const getDownloadsStore = defineSingleton(createDownloadsStore);
export const useDownloads = createStoreHook(getDownloadsStore);

export function useDownload(course: Course): Download {
  const download = useDownloads(state => state.downloadsByCourseId[course.id]);
  return download ?? createIdleDownload(course);
}

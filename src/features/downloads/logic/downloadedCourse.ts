import type {CourseManifest} from '@core/api';
import {defineSingleton, type Services} from '@core/services';

import {getDownloadsStore} from './downloadsStore';
import {findInstalledDirectory, readManifest} from './packageDirectory';

interface DownloadedCourse {
  manifest: CourseManifest;
  /** Absolute. A media URL of the manifest, appended to it, is that file's path. */
  packageDirectory: string;
}

const getCoursesByDirectory = defineSingleton(
  () => new Map<string, DownloadedCourse>(),
);

/** Returns `undefined` without a package. An unreadable one is deleted, so that it can be downloaded again. */
export async function loadDownloadedCourse(
  services: Services,
  courseId: string,
): Promise<DownloadedCourse | undefined> {
  const {downloadsByCourseId, deleteDownload} =
    getDownloadsStore(services).getState();
  const download = downloadsByCourseId[courseId];
  const packageDirectory = findInstalledDirectory(services.files, download);
  if (!download || !packageDirectory) {
    return undefined;
  }
  const coursesByDirectory = getCoursesByDirectory(services);
  if (!coursesByDirectory.has(packageDirectory)) {
    try {
      const manifest = await readManifest(services.files, packageDirectory);
      coursesByDirectory.set(packageDirectory, {manifest, packageDirectory});
    } catch {
      await deleteDownload(download.course);
    }
  }
  return coursesByDirectory.get(packageDirectory);
}

export async function loadDownloadedCourses(
  services: Services,
): Promise<DownloadedCourse[]> {
  const {downloadsByCourseId} = getDownloadsStore(services).getState();
  const courses = await Promise.all(
    Object.keys(downloadsByCourseId).map(courseId =>
      loadDownloadedCourse(services, courseId),
    ),
  );
  return courses.filter(course => course !== undefined);
}

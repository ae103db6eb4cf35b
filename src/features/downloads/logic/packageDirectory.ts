// packages/COURSE_ID/SHA256.zip  an archive, possibly partial
// packages/COURSE_ID/SHA256/     its files; in use only once the download record names the digest

import type {CourseManifest} from '@core/api';
import type {FileSystem} from '@core/services';

import {type Download, isPending} from './download';

export function getPackagesDirectory(files: FileSystem): string {
  return `${files.filesDirectory}/packages`;
}

export function getPackageDirectory(
  files: FileSystem,
  courseId: string,
  sha256: string,
): string {
  return `${getPackagesDirectory(files)}/${courseId}/${sha256}`;
}

export function findInstalledDirectory(
  files: FileSystem,
  download: Download | undefined,
): string | undefined {
  return (
    download?.installedPackage &&
    getPackageDirectory(
      files,
      download.courseId,
      download.installedPackage.sha256,
    )
  );
}

export async function readManifest(
  files: FileSystem,
  packageDirectory: string,
): Promise<CourseManifest> {
  return JSON.parse(await files.readText(`${packageDirectory}/manifest.json`));
}

/** Removes a course's files, except its installed package and the archive that a retry resumes. */
export async function removeUnusedFiles(
  files: FileSystem,
  courseId: string,
  download: Download | undefined,
): Promise<void> {
  const courseDirectory = `${getPackagesDirectory(files)}/${courseId}`;
  const usedNames = [download?.installedPackage?.sha256];
  if (download && (download.state === 'failed' || isPending(download))) {
    usedNames.push(`${download.course.packageSha256}.zip`);
  }
  for (const {name} of await files.listDirectory(courseDirectory)) {
    if (!usedNames.includes(name)) {
      await files.removePath(`${courseDirectory}/${name}`);
    }
  }
}

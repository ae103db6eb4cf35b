import type {Course} from '@core/api';
import type {Services} from '@core/services';

import {
  calculateMinFreeBytes,
  type DownloadFailure,
  type InstalledPackage,
} from './download';
import {
  getPackageDirectory,
  getPackagesDirectory,
  readManifest,
} from './packageDirectory';
import {transferArchive, type TransferOptions} from './transferArchive';

class ChecksumError extends Error {}

async function hasFreeSpace(
  {packageFiles}: Services,
  course: Course,
): Promise<boolean> {
  return (await packageFiles.getFreeBytes()) >= calculateMinFreeBytes(course);
}

async function checkFreeSpace(
  services: Services,
  course: Course,
): Promise<void> {
  if (!(await hasFreeSpace(services, course))) {
    throw new Error(
      `course ${course.id} needs ${calculateMinFreeBytes(course)} free bytes`,
    );
  }
}

/** Downloads, verifies and extracts a package beside the installed one, which it never touches. */
export async function installPackage(
  services: Services,
  course: Course,
  options: TransferOptions,
): Promise<InstalledPackage> {
  const {api, files, packageFiles} = services;
  const {id, version, packageUrl, packageBytes, packageSha256} = course;
  if (!packageUrl || !packageSha256) {
    throw new Error(`course ${id} has no package`);
  }
  await checkFreeSpace(services, course);

  const directory = getPackageDirectory(files, id, packageSha256);
  const archivePath = `${directory}.zip`;
  await packageFiles.createNoBackupDirectory(getPackagesDirectory(files));
  await transferArchive(services, {
    ...options,
    url: api.resolveMediaUrl(packageUrl),
    path: archivePath,
    totalBytes: packageBytes,
  });

  const sha256 = await packageFiles.hashFile(archivePath);
  if (sha256 !== packageSha256) {
    await files.removePath(archivePath);
    throw new ChecksumError(`SHA-256 is ${sha256}; expected ${packageSha256}`);
  }
  options.onProgress(1);
  // The archive now occupies some of the space that the first check found.
  await checkFreeSpace(services, course);
  await packageFiles.extractArchive(archivePath, directory);
  await readManifest(files, directory);
  await files.removePath(archivePath);
  return {version, sha256, bytes: packageBytes};
}

/** Native errors have no portable code for a full disk, so the remaining space decides. */
export async function classifyFailure(
  services: Services,
  course: Course,
  error: unknown,
): Promise<DownloadFailure> {
  if (error instanceof ChecksumError) {
    return 'corrupt';
  }
  const hasSpace = await hasFreeSpace(services, course).catch(() => true);
  return hasSpace ? 'interrupted' : 'noSpace';
}

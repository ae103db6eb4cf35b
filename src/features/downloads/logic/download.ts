import {z} from 'zod';

import {type Course, courseSchema} from '@core/api';

/** Free space must be at least this multiple of a package's size. */
const FREE_SPACE_FACTOR = 1.2;

export const downloadSchema = z.object({
  courseId: z.string(),
  state: z.enum(['none', 'queued', 'downloading', 'ready', 'failed', 'stale']),
  progress: z.number().min(0).max(1),
  /** The size of the package that `progress` refers to. */
  bytes: z.int(),
  failure: z.enum(['interrupted', 'noSpace', 'corrupt']).optional(),
  /** The latest catalogue entry, which a retry or an update downloads. */
  course: courseSchema,
  /** The verified package in use. An update replaces it only after its own verification. */
  installedPackage: z
    .object({version: z.int(), sha256: z.string(), bytes: z.int()})
    .optional(),
});

export type Download = z.infer<typeof downloadSchema>;
export type DownloadFailure = NonNullable<Download['failure']>;
export type InstalledPackage = NonNullable<Download['installedPackage']>;

/** Returns the record of a course that has no active or failed transfer. */
export function createIdleDownload(
  course: Course,
  installedPackage?: InstalledPackage,
): Download {
  const download = {courseId: course.id, course, installedPackage};
  if (!installedPackage) {
    return {
      ...download,
      state: 'none',
      progress: 0,
      bytes: course.packageBytes,
    };
  }
  return course.version > installedPackage.version
    ? {...download, state: 'stale', progress: 0, bytes: course.packageBytes}
    : {...download, state: 'ready', progress: 1, bytes: installedPackage.bytes};
}

export function isPending({state}: Download): boolean {
  return state === 'queued' || state === 'downloading';
}

/** The free space that the transfer and the extraction each require when they start. */
export function calculateMinFreeBytes({packageBytes}: Course): number {
  return packageBytes * FREE_SPACE_FACTOR;
}

/** The free space with which a retry completes: the rest of the archive, and then its extraction. */
export function calculateRequiredBytes({course, progress}: Download): number {
  return (1 - progress) * course.packageBytes + calculateMinFreeBytes(course);
}

export function sumInstalledBytes(downloads: Download[]): number {
  return downloads.reduce(
    (sum, {installedPackage}) => sum + (installedPackage?.bytes ?? 0),
    0,
  );
}

/** Uses decimal megabytes, as the storage settings of Android and iOS do. */
export function formatMegabytes(bytes: number): string {
  return `${(bytes / 1_000_000).toFixed(1)}\u00A0MB`;
}

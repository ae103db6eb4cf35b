import {z} from 'zod';

import {loadDownloadedCourse} from '@features/downloads';
import type {CourseManifest} from '@core/api';
import type {Services} from '@core/services';
import {openRecordTable} from '@core/storage';

import starterUnit from '../generated/starterUnit.json';
import {getCatalogueStore} from './catalogueStore';

export interface LoadedCourse {
  manifest: CourseManifest;
  /** Set when the manifest and its media come from a downloaded package. */
  packageDirectory?: string;
}

/** The first unit of the first course, without media. It is bundled with the app. */
export const STARTER_COURSE: LoadedCourse = {
  manifest: starterUnit as CourseManifest,
};

const recordListSchema = z.array(z.object({id: z.string()}));
const manifestOutlineSchema = z.object({
  units: recordListSchema,
  videos: recordListSchema,
  words: recordListSchema,
  levels: recordListSchema,
});

const MANIFEST_CACHE_FORMAT = {
  name: 'manifests',
  version: 1,
  schema: z.object({
    /** The catalogue's digest when the manifest was fetched. */
    packageSha256: z.string().nullish(),
    manifest: z.custom<CourseManifest>(
      value => manifestOutlineSchema.safeParse(value).success,
    ),
  }),
};

/**
 * Returns a course from its package, else the server, else the cached copy, else the bundled unit.
 * A cached copy that the catalogue shows to be current needs no request.
 */
export async function loadCourse(
  services: Services,
  courseId: string,
): Promise<LoadedCourse> {
  const downloadedCourse = await loadDownloadedCourse(services, courseId);
  if (downloadedCourse) {
    return downloadedCourse;
  }

  const cache = openRecordTable(services, MANIFEST_CACHE_FORMAT);
  const cached = cache.read(courseId);
  const {courses} = getCatalogueStore(services).getState();
  const packageSha256 = courses.find(({id}) => id === courseId)?.packageSha256;
  if (packageSha256 && cached?.packageSha256 === packageSha256) {
    return {manifest: cached.manifest};
  }

  try {
    const manifest = await services.api.fetchCourse(courseId);
    cache.write(courseId, {packageSha256, manifest});
    return {manifest};
  } catch (error) {
    if (cached) {
      return {manifest: cached.manifest};
    }
    if (courseId === STARTER_COURSE.manifest.id) {
      return STARTER_COURSE;
    }
    throw error;
  }
}

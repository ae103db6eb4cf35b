import {useEffect, useState} from 'react';

import {useDownloads} from '@features/downloads';
import type {CourseSummary} from '@core/api';
import {defineSingleton, useServices} from '@core/services';

import {useCatalogueEntry} from './catalogueStore';
import {loadCourse, type LoadedCourse, STARTER_COURSE} from './loadCourse';

interface CourseQuery {
  /** `undefined` while loading and after a failure. */
  course?: LoadedCourse;
  hasFailed: boolean;
  retryLoad(): void;
}

/** Lets a screen show at once the course that the previous screen loaded. */
const getLoadedCourses = defineSingleton(() => new Map<string, LoadedCourse>());

/** Loads a course, and again whenever its package or its server version changes. */
export function useCourse(courseId: string): CourseQuery {
  const services = useServices();
  const installedSha256 = useDownloads(
    state => state.downloadsByCourseId[courseId]?.installedPackage?.sha256,
  );
  const serverSha256 = useCatalogueEntry(courseId)?.packageSha256;
  const [course, setCourse] = useState(
    getLoadedCourses(services).get(courseId),
  );
  const [hasFailed, setHasFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const showResult = (loadedCourse?: LoadedCourse): void => {
      if (isCurrent) {
        setCourse(loadedCourse);
        setHasFailed(!loadedCourse);
      }
    };
    setHasFailed(false);
    loadCourse(services, courseId).then(
      loadedCourse => {
        getLoadedCourses(services).set(courseId, loadedCourse);
        showResult(loadedCourse);
      },
      () => {
        getLoadedCourses(services).delete(courseId);
        showResult();
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [services, courseId, installedSha256, serverSha256, retryCount]);

  return {course, hasFailed, retryLoad: () => setRetryCount(retryCount + 1)};
}

/** Returns what is known of a course without loading its manifest. */
export function useCourseSummary(courseId: string): CourseSummary | undefined {
  const {manifest} = STARTER_COURSE;
  return (
    useCatalogueEntry(courseId) ??
    (courseId === manifest.id ? manifest : undefined)
  );
}

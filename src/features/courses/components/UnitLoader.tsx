import {type ReactElement, useEffect} from 'react';

import {Screen, TopBar} from '@ui/components';
import type {Unit} from '@core/api';
import type {UnitParams} from '@core/navigation';

import {useLatestUnit} from '../logic/latestUnitStore';
import type {LoadedCourse} from '../logic/loadCourse';
import {useCourse} from '../logic/useCourse';
import {CourseSkeleton} from './CourseSkeleton';
import {CourseUnavailable} from './CourseUnavailable';

export interface LoadedUnit {
  course: LoadedCourse;
  unit: Unit;
}

interface UnitLoaderProps extends UnitParams {
  /** The screen's title while the unit is loading or unavailable. */
  title: string;
  /** Renders the screen, or returns `undefined` when the unit lacks what the screen needs. */
  renderScreen: (loadedUnit: LoadedUnit) => ReactElement | undefined;
}

/** Loads the unit of a study screen and marks it as the latest one. */
export function UnitLoader({
  courseId,
  unitId,
  title,
  renderScreen,
}: UnitLoaderProps): ReactElement {
  const {course, hasFailed, retryLoad} = useCourse(courseId);
  const markUnitStudied = useLatestUnit(state => state.markUnitStudied);
  const unit = course?.manifest.units.find(({id}) => id === unitId);

  useEffect(() => {
    if (unit) {
      markUnitStudied(unit);
    }
  }, [unit, markUnitStudied]);

  return (
    (course && unit && renderScreen({course, unit})) ?? (
      <Screen header={<TopBar title={title} />}>
        {course || hasFailed ? (
          <CourseUnavailable onRetry={retryLoad} />
        ) : (
          <CourseSkeleton />
        )}
      </Screen>
    )
  );
}

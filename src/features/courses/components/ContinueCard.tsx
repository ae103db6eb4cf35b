import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {type CourseSummary, getTitles} from '@core/api';
import {useUiLanguage} from '@core/i18n';

import {useCatalogue} from '../logic/catalogueStore';
import {findUncleared} from '../logic/findUncleared';
import {
  summarizeUnit,
  type UnitSummary,
  useLatestUnit,
} from '../logic/latestUnitStore';
import {useCourse, useCourseSummary} from '../logic/useCourse';
import {useClearedPredicate} from '../logic/useCourseProgress';
import {SuggestionCard} from './SuggestionCard';

function UnitCard({unit}: {unit: UnitSummary}): ReactElement {
  const {t} = useTranslation();
  const language = useUiLanguage();
  const navigation = useNavigation();
  const {courseId, unitId, order, title} = unit;
  const hasStudied = useLatestUnit(state => state.hasStudied);
  const summary = useCourseSummary(courseId);
  const unitLabel = t('courses.unit', {number: order});
  return (
    <SuggestionCard
      tagLabel={
        summary ? `${getTitles(summary)[language]} · ${unitLabel}` : unitLabel
      }
      title={title[language]}
      action={{
        icon: 'play-arrow',
        label: t(hasStudied ? 'courses.continue' : 'courses.start'),
        // A new learner starts at the top, with the description and the download card.
        onPress: () =>
          navigation.navigate(
            'Course',
            hasStudied ? {courseId, unitId} : {courseId},
          ),
      }}
    />
  );
}

/** Suggests `latestUnit`, or the next uncleared unit once all its levels are cleared. */
function NextUnitCard({latestUnit}: {latestUnit: UnitSummary}): ReactElement {
  const areCleared = useClearedPredicate();
  const units = useCourse(latestUnit.courseId).course?.manifest.units ?? [];
  const nextUnit = findUncleared(units, latestUnit.unitId, areCleared);
  return <UnitCard unit={nextUnit ? summarizeUnit(nextUnit) : latestUnit} />;
}

/** Suggests the course after `clearedCourse`, or practice once every course is cleared. */
function NextCourseCard({
  clearedCourse,
}: {
  clearedCourse: CourseSummary;
}): ReactElement {
  const {t} = useTranslation();
  const language = useUiLanguage();
  const navigation = useNavigation();
  const areCleared = useClearedPredicate();
  const courses = useCatalogue(state => state.courses);
  const nextCourse = findUncleared(courses, clearedCourse.id, areCleared);
  if (!nextCourse) {
    return (
      <SuggestionCard
        tagIcon="trophy"
        tagLabel={t('courses.allCleared')}
        title={t('courses.keepPractising')}
        action={{
          icon: 'bolt',
          label: t('courses.reviewWords'),
          onPress: () => navigation.navigate('Practice'),
        }}
      />
    );
  }
  return (
    <SuggestionCard
      tagIcon="trophy"
      tagLabel={t('courses.cleared', {
        title: getTitles(clearedCourse)[language],
      })}
      title={t('courses.nextCourse', {title: getTitles(nextCourse)[language]})}
      action={{
        icon: 'play-arrow',
        label: t('courses.start'),
        onPress: () => navigation.navigate('Course', {courseId: nextCourse.id}),
      }}
    />
  );
}

export function ContinueCard(): ReactElement {
  const {latestUnit, hasStudied} = useLatestUnit(state => state);
  const course = useCourseSummary(latestUnit.courseId);
  const areCleared = useClearedPredicate();
  if (!hasStudied) {
    return <UnitCard unit={latestUnit} />;
  }
  return course && areCleared(course.levelIds) ? (
    <NextCourseCard clearedCourse={course} />
  ) : (
    <NextUnitCard key={latestUnit.courseId} latestUnit={latestUnit} />
  );
}

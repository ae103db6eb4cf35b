import {type ReactElement, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {type LayoutChangeEvent, ScrollView, StyleSheet} from 'react-native';

import {listContentStyle, Screen, Text, TopBar} from '@ui/components';
import {spacing} from '@ui/theme';
import {getTitles} from '@core/api';
import {useUiLanguage} from '@core/i18n';
import type {RootScreenProps} from '@core/navigation';

import {CourseOverview} from '../components/CourseOverview';
import {CourseSkeleton} from '../components/CourseSkeleton';
import {CourseUnavailable} from '../components/CourseUnavailable';
import {UnitSection} from '../components/UnitSection';
import {useCatalogue} from '../logic/catalogueStore';
import {useCatalogueRefresh} from '../logic/useCatalogueRefresh';
import {useCourse, useCourseSummary} from '../logic/useCourse';

export function CourseScreen({route}: RootScreenProps<'Course'>): ReactElement {
  const {t} = useTranslation();
  const language = useUiLanguage();
  const {courseId, unitId} = route.params;
  const {course, hasFailed, retryLoad} = useCourse(courseId);
  const summary = useCourseSummary(courseId) ?? course?.manifest;
  const refreshCatalogue = useCatalogue(state => state.refreshCatalogue);
  const scrollView = useRef<ScrollView>(null);
  const hasScrolledToUnit = useRef(false);
  useCatalogueRefresh();

  const reloadCourse = (): void => {
    refreshCatalogue();
    retryLoad();
  };
  const scrollToUnit = ({nativeEvent}: LayoutChangeEvent): void => {
    if (!hasScrolledToUnit.current) {
      hasScrolledToUnit.current = true;
      scrollView.current?.scrollTo({y: nativeEvent.layout.y, animated: false});
    }
  };

  const header = (
    <TopBar
      title={summary ? getTitles(summary)[language] : t('common.tabLearn')}
    />
  );
  if (!course) {
    return (
      <Screen header={header}>
        {hasFailed ? (
          <CourseUnavailable onRetry={reloadCourse} />
        ) : (
          <CourseSkeleton />
        )}
      </Screen>
    );
  }
  const {units, videos, credits} = course.manifest;
  return (
    <Screen header={header} isScrollable={false}>
      <ScrollView
        ref={scrollView}
        contentContainerStyle={[listContentStyle, styles.content]}
      >
        <CourseOverview course={course} onRetry={reloadCourse} />
        {units.map(unit => (
          <UnitSection
            key={unit.id}
            unit={unit}
            videos={videos.filter(video => video.unitId === unit.id)}
            onLayout={unit.id === unitId ? scrollToUnit : undefined}
          />
        ))}
        {credits.length > 0 && (
          <Text variant="caption" color="textMuted" align="center">
            {t('courses.credits', {names: credits.join(', ')})}
          </Text>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({content: {gap: spacing.md}});

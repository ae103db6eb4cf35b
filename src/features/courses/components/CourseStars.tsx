import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  CardList,
  CoursePicture,
  FlatPressable,
  ProgressBar,
  SectionTitle,
  Text,
} from '@ui/components';
import {spacing, useIsSingleColumn} from '@ui/theme';
import {type CourseSummary, getTitles} from '@core/api';
import {useUiLanguage} from '@core/i18n';

import {useCatalogue} from '../logic/catalogueStore';
import {STARTER_COURSE} from '../logic/loadCourse';
import {useCatalogueRefresh} from '../logic/useCatalogueRefresh';
import {useCourseProgress} from '../logic/useCourseProgress';
import {Star} from './StarRow';

function CourseStarsRow({course}: {course: CourseSummary}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isSingleColumn = useIsSingleColumn();
  const title = getTitles(course)[useUiLanguage()];
  const {starCount, maxStarCount} = useCourseProgress(course);
  return (
    <FlatPressable
      onPress={() => navigation.navigate('Course', {courseId: course.id})}
      style={styles.row}
    >
      {!isSingleColumn && <CoursePicture course={course} size={46} />}
      <View style={styles.details}>
        <View style={styles.titleLine}>
          <Text isBold style={styles.title}>
            {title}
          </Text>
          <View style={styles.stars}>
            <Star isEarned size={18} />
            <Text
              variant="caption"
              color="textMuted"
            >{`${starCount} / ${maxStarCount}`}</Text>
          </View>
        </View>
        <ProgressBar
          progress={starCount / maxStarCount}
          label={t('courses.stars', {earned: starCount, total: maxStarCount})}
        />
      </View>
    </FlatPressable>
  );
}

/** The section of the Progress screen that lists each course's stars. */
export function CourseStars(): ReactElement {
  const {t} = useTranslation();
  const courses = useCatalogue(state => state.courses);
  useCatalogueRefresh();
  return (
    <>
      <SectionTitle>{t('progress.courseStars')}</SectionTitle>
      <CardList>
        {(courses.length > 0 ? courses : [STARTER_COURSE.manifest]).map(
          course => (
            <CourseStarsRow key={course.id} course={course} />
          ),
        )}
      </CardList>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  details: {flex: 1, gap: 6},
  titleLine: {
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  title: {flexShrink: 1},
  stars: {alignItems: 'center', flexDirection: 'row', gap: spacing.xs},
});

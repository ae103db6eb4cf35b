import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {DownloadBadge} from '@features/downloads';
import {
  CoursePicture,
  Icon,
  ProgressBar,
  RaisedPressable,
  Text,
} from '@ui/components';
import {spacing} from '@ui/theme';
import {type Course, getTitles} from '@core/api';
import {useUiLanguage} from '@core/i18n';

import {useCourseProgress} from '../logic/useCourseProgress';

interface CourseTileProps {
  course: Course;
  /** Set when the tile fills its row. */
  isWide: boolean;
}

export function CourseTile({course, isWide}: CourseTileProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const title = getTitles(course)[useUiLanguage()];
  const {clearedRatio} = useCourseProgress(course);
  const isPreparing = course.status === 'preparing';
  const unitCount = t('courses.unitCount', {count: course.unitIds.length});
  const wordCount = t('courses.wordCount', {count: course.wordCount});

  return (
    <RaisedPressable
      contentStyle={[styles.content, isWide && styles.wideContent]}
      onPress={() => navigation.navigate('Course', {courseId: course.id})}
      style={styles.tile}
      testID={`course-${course.id}`}
    >
      <CoursePicture course={course} size={54} />
      <View style={isWide ? styles.wideTexts : styles.tile}>
        <Text variant="subheading" style={isWide && styles.wideTitle}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" style={styles.caption}>
          {isPreparing ? t('courses.preparing') : `${unitCount} · ${wordCount}`}
        </Text>
        <ProgressBar progress={clearedRatio} label={t('progress.title')} />
      </View>
      <View style={styles.badge}>
        {isPreparing ? (
          <Icon name="hourglass-top" color="textMuted" />
        ) : (
          <DownloadBadge course={course} />
        )}
      </View>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1},
  content: {gap: 6, padding: spacing.md},
  wideContent: {alignItems: 'center', flexDirection: 'row', gap: spacing.md},
  wideTexts: {flex: 1},
  wideTitle: {paddingRight: spacing.xl},
  caption: {flexGrow: 1, paddingBottom: 6},
  badge: {position: 'absolute', right: spacing.md, top: spacing.md},
});

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Notice, Skeleton, StatusView, Text, TileGrid} from '@ui/components';
import {radius, spacing, useIsSingleColumn} from '@ui/theme';

import {
  arrangeCatalogue,
  type CategoryGroup,
  countCourses,
} from '../logic/arrangeCatalogue';
import {useCatalogue} from '../logic/catalogueStore';
import {useColumnCount} from '../logic/useColumnCount';
import {CourseTile} from './CourseTile';
import {CourseUnavailable} from './CourseUnavailable';

const SKELETON_TILE_COUNT = 4;

function CategoryRow({groups}: {groups: CategoryGroup[]}): ReactElement {
  const {t} = useTranslation();
  const hasTwoColumns = useColumnCount() > 1 && countCourses(groups) > 1;
  // Large text needs the full width, so it stays below the picture.
  const isWide = !useIsSingleColumn() && !hasTwoColumns;
  return (
    <View style={styles.row}>
      {groups.map(({category, courses}) => {
        const tiles = courses.map(course => (
          <CourseTile key={course.id} course={course} isWide={isWide} />
        ));
        return (
          <View key={category} style={styles.group}>
            <Text
              accessibilityRole="header"
              variant="caption"
              isBold
              color="textMuted"
              style={styles.category}
            >
              {t(`courses.category_${category}`)}
            </Text>
            {hasTwoColumns && courses.length > 1 ? (
              <TileGrid>{tiles}</TileGrid>
            ) : (
              tiles
            )}
          </View>
        );
      })}
    </View>
  );
}

function EmptyCatalogue(): ReactElement {
  const {t} = useTranslation();
  const status = useCatalogue(state => state.status);
  const refreshCatalogue = useCatalogue(state => state.refreshCatalogue);
  switch (status) {
    case 'loading':
      return (
        <View accessible accessibilityLabel={t('common.loading')}>
          <TileGrid>
            {Array.from({length: SKELETON_TILE_COUNT}, (_, index) => (
              <Skeleton key={index} height={152} borderRadius={radius.card} />
            ))}
          </TileGrid>
        </View>
      );
    case 'failed':
      return <CourseUnavailable isCompact onRetry={refreshCatalogue} />;
    case 'loaded':
      return (
        <StatusView
          illustration="open-book"
          title={t('courses.emptyTitle')}
          message={t('courses.emptyHint')}
          isCompact
        />
      );
  }
}

export function Catalogue(): ReactElement {
  const {t} = useTranslation();
  const courses = useCatalogue(state => state.courses);
  const isOffline = useCatalogue(state => state.status === 'failed');
  const columnCount = useColumnCount();
  if (courses.length === 0) {
    return <EmptyCatalogue />;
  }
  return (
    <>
      {isOffline && (
        <Notice icon="cloud-off" message={t('courses.offlineCatalogue')} />
      )}
      {arrangeCatalogue(courses, columnCount).map((groups, index) => (
        <CategoryRow key={index} groups={groups} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  group: {flex: 1, gap: spacing.sm},
  category: {paddingLeft: spacing.xs},
});

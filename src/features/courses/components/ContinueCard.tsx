import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button, HeroCard, Illustration, Tag, Text} from '@ui/components';
import {spacing, useIsSingleColumn, useTheme} from '@ui/theme';
import {getTitles} from '@core/api';
import {useUiLanguage} from '@core/i18n';

import {useLatestUnit} from '../logic/latestUnitStore';
import {useCourseSummary} from '../logic/useCourse';

export function ContinueCard(): ReactElement {
  const {t} = useTranslation();
  const language = useUiLanguage();
  const navigation = useNavigation();
  const {fontScale} = useTheme();
  const isSingleColumn = useIsSingleColumn();
  const {courseId, unitId, order, title} = useLatestUnit(
    state => state.latestUnit,
  );
  const hasStudied = useLatestUnit(state => state.hasStudied);
  const course = useCourseSummary(courseId);
  const unitLabel = t('courses.unit', {number: order});

  return (
    <HeroCard style={styles.card}>
      <View style={styles.texts}>
        <Tag
          label={
            course ? `${getTitles(course)[language]} · ${unitLabel}` : unitLabel
          }
          tone="hero"
        />
        <Text variant="heading" color="onHero">
          {title[language]}
        </Text>
        <Button
          icon="play-arrow"
          label={t(hasStudied ? 'courses.continue' : 'courses.start')}
          variant="accent"
          isCompact
          onPress={() => navigation.navigate('Course', {courseId, unitId})}
          style={!isSingleColumn && styles.button}
        />
      </View>
      {!isSingleColumn && (
        <Illustration name="elephant" size={108 / fontScale} />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'flex-end', flexDirection: 'row'},
  texts: {flex: 1, gap: spacing.sm},
  button: {alignSelf: 'flex-start'},
});

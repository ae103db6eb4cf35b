import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {CourseStars} from '@features/courses';
import {
  isDue,
  MinutesChart,
  StudyCalendar,
  useStreak,
  useWordStats,
} from '@features/progress';
import {Button, MetricTiles, Screen, TopBar} from '@ui/components';
import {useServices} from '@core/services';

import {WeakWords} from '../components/WeakWords';

export function ProgressScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {clock} = useServices();
  const streak = useStreak();
  const statsByWordId = useWordStats(state => state.statsByWordId);
  const dueCount = Object.values(statsByWordId).filter(stat =>
    isDue(stat, clock.now()),
  ).length;

  return (
    <Screen
      header={<TopBar title={t('progress.title')} />}
      footer={
        <Button
          icon="bolt"
          label={t('progress.practice')}
          onPress={() => navigation.navigate('Practice')}
        />
      }
    >
      <MetricTiles
        metrics={[
          {label: t('progress.currentStreak'), value: String(streak.current)},
          {label: t('progress.bestStreak'), value: String(streak.best)},
          {label: t('progress.dueWords'), value: String(dueCount)},
        ]}
      />
      <MinutesChart />
      <StudyCalendar />
      <CourseStars />
      <WeakWords />
    </Screen>
  );
}

import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {CourseStars} from '@features/courses';
import {
  GoalMenuRow,
  MinutesChart,
  StudyCalendar,
  useDueWordCount,
  useStreak,
} from '@features/progress';
import {Button, CardList, MetricTiles, Screen, TopBar} from '@ui/components';

import {WeakWords} from '../components/WeakWords';

export function ProgressScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const streak = useStreak();
  const dueCount = useDueWordCount();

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
      <CardList>
        <GoalMenuRow />
      </CardList>
      <StudyCalendar />
      <CourseStars />
      <WeakWords />
    </Screen>
  );
}

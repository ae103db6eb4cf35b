import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Screen, Text, TitledCard, TopBar} from '@ui/components';

import {ReminderSetting} from '../components/ReminderSetting';
import {Stepper} from '../components/Stepper';
import {StreakCard} from '../components/StreakCard';
import {MAX_GOAL_MINUTES, MIN_GOAL_MINUTES, useGoal} from '../logic/goalStore';

const STEP_MINUTES = 5;

export function DailyGoalScreen(): ReactElement {
  const {t} = useTranslation();
  const {goal, changeGoal} = useGoal(state => state);
  const {dailyMinutes} = goal;
  return (
    <Screen header={<TopBar title={t('progress.dailyGoal')} />}>
      <StreakCard />
      <TitledCard icon="flag" title={t('progress.minutesPerDay')}>
        <Text variant="caption" color="textMuted">
          {t('progress.goalHint')}
        </Text>
        <Stepper
          name={t('progress.dailyGoal')}
          valueText={t('progress.minutes', {minutes: dailyMinutes})}
          canDecrease={dailyMinutes > MIN_GOAL_MINUTES}
          canIncrease={dailyMinutes < MAX_GOAL_MINUTES}
          onStep={sign =>
            changeGoal({dailyMinutes: dailyMinutes + sign * STEP_MINUTES})
          }
        />
      </TitledCard>
      <ReminderSetting />
    </Screen>
  );
}

import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {CardList, MenuRow} from '@ui/components';

import {useGoal} from '../logic/goalStore';
import {useStreak, useTodayProgress} from '../logic/useToday';

/** Offers a reminder to a learner who has none, on the day that a streak starts. */
export function ReminderOffer(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasReminder = useGoal(state => state.goal.reminderTime !== undefined);
  const {isMet} = useTodayProgress();
  const isFirstDay = useStreak().current === 1 && isMet;
  return isFirstDay && !hasReminder ? (
    <CardList>
      <MenuRow
        icon="notifications"
        label={t('progress.reminderOffer')}
        onPress={() => navigation.navigate('DailyGoal')}
      />
    </CardList>
  ) : null;
}

import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {MenuRow} from '@ui/components';

import {useGoal} from '../logic/goalStore';

export function GoalMenuRow(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {dailyMinutes, reminderTime} = useGoal(state => state.goal);
  const goalText = t('progress.minutes', {minutes: dailyMinutes});
  return (
    <MenuRow
      icon="flag"
      label={t('progress.dailyGoal')}
      detail={reminderTime ? `${goalText} · ${reminderTime}` : goalText}
      onPress={() => navigation.navigate('DailyGoal')}
    />
  );
}

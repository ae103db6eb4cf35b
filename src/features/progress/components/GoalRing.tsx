import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {CircularProgress, Icon, Text} from '@ui/components';
import {useTheme} from '@ui/theme';

import {useTodayProgress} from '../logic/useToday';

const RING_SIZE = 58;

export function useGoalCaption(): string {
  const {t} = useTranslation();
  const {minutes, goalMinutes, isMet} = useTodayProgress();
  return isMet
    ? t('progress.goalMet')
    : t('progress.minutesLeft', {count: goalMinutes - minutes});
}

export function GoalRing(): ReactElement {
  const {t} = useTranslation();
  const {fontScale} = useTheme();
  const {minutes, goalMinutes, progress, isMet} = useTodayProgress();
  return (
    <CircularProgress
      progress={progress}
      label={t('progress.todayGoal')}
      size={RING_SIZE * Math.max(1, fontScale)}
    >
      {isMet ? (
        <Icon name="check" size={32} color="primary" />
      ) : (
        <Text
          variant="label"
          size={14}
          allowFontScaling={false}
        >{`${minutes}/${goalMinutes}`}</Text>
      )}
    </CircularProgress>
  );
}

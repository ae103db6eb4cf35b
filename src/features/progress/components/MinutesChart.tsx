import moment from 'moment';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text, TitledCard} from '@ui/components';
import {createStyleHook, radius, spacing} from '@ui/theme';

import {useGoal} from '../logic/goalStore';
import {countWholeMinutes, isGoalMet, listDates} from '../logic/studyDays';
import {useStudy} from '../logic/studyStore';
import {useToday} from '../logic/useToday';
import {useWeekdayFormatter} from '../logic/useWeekdayFormatter';

const DAY_COUNT = 7;
const TRACK_HEIGHT = 104;

export function MinutesChart(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const formatWeekday = useWeekdayFormatter();
  const daysByDate = useStudy(state => state.daysByDate);
  const goalMinutes = useGoal(state => state.goal.dailyMinutes);
  const bars = listDates(
    moment(today).subtract(DAY_COUNT - 1, 'days'),
    DAY_COUNT,
  ).map(date => ({
    date,
    minutes: countWholeMinutes(daysByDate[date]?.seconds ?? 0),
  }));
  const maxMinutes = Math.max(goalMinutes, ...bars.map(bar => bar.minutes));

  return (
    <TitledCard icon="bar-chart" title={t('progress.weekChart')}>
      <View style={styles.columns}>
        {bars.map(({date, minutes}) => (
          <View key={date} accessible style={styles.column}>
            <Text variant="label" color="textMuted">
              {String(minutes)}
            </Text>
            <View style={styles.track}>
              <View
                style={[
                  isGoalMet(daysByDate[date]) ? styles.metBar : styles.bar,
                  {height: (TRACK_HEIGHT * minutes) / maxMinutes},
                ]}
              />
            </View>
            <Text
              variant="caption"
              isBold={date === today}
              color={date === today ? 'primary' : 'textMuted'}
            >
              {formatWeekday(date)}
            </Text>
          </View>
        ))}
      </View>
    </TitledCard>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  columns: {flexDirection: 'row'},
  column: {alignItems: 'center', flex: 1, gap: spacing.xs},
  track: {
    backgroundColor: colors.surfaceMuted,
    borderRadius: radius.small,
    height: TRACK_HEIGHT,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    width: 24,
  },
  bar: {backgroundColor: colors.accent},
  metBar: {backgroundColor: colors.primary},
}));

import moment from 'moment';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {HeroCard, Icon, Illustration, Text} from '@ui/components';
import {
  BORDER_WIDTH,
  createStyleHook,
  radius,
  spacing,
  useIsSingleColumn,
} from '@ui/theme';

import {isGoalMet, listDates} from '../logic/studyDays';
import {useStudy} from '../logic/studyStore';
import {useStreak, useToday} from '../logic/useToday';
import {useWeekdayFormatter} from '../logic/useWeekdayFormatter';
import {useGoalCaption} from './GoalRing';

/** The streak, with a mark for each day of this week whose goal was met. */
export function StreakCard(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const isSingleColumn = useIsSingleColumn();
  const today = useToday();
  const days = useStreak().current;
  const caption = useGoalCaption();
  const formatWeekday = useWeekdayFormatter();
  const daysByDate = useStudy(state => state.daysByDate);

  return (
    <HeroCard style={styles.card}>
      <View style={styles.summary}>
        <Illustration name="fire" size={44} />
        <View style={styles.texts}>
          <Text
            variant="heading"
            size={isSingleColumn ? 18 : 24}
            color="onHero"
          >
            {days > 0
              ? t('progress.streak', {days})
              : t('progress.streakStart')}
          </Text>
          <Text variant="caption" color="onHero">
            {caption}
          </Text>
        </View>
      </View>
      <View style={styles.week}>
        {listDates(moment(today).startOf('isoWeek'), 7).map(date => {
          const isMet = isGoalMet(daysByDate[date]);
          const day = formatWeekday(date);
          return (
            <View
              key={date}
              accessible
              accessibilityLabel={isMet ? t('progress.dayMet', {day}) : day}
              style={styles.day}
            >
              <View
                style={[
                  styles.mark,
                  isSingleColumn && styles.narrowMark,
                  date === today && styles.todayMark,
                  isMet && styles.metMark,
                ]}
              >
                {isMet && <Icon name="check" size={20} color="onAccent" />}
              </View>
              <Text
                variant="caption"
                size={isSingleColumn ? 12 : 14}
                color="onHero"
              >
                {day}
              </Text>
            </View>
          );
        })}
      </View>
    </HeroCard>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  card: {gap: spacing.md},
  summary: {alignItems: 'center', flexDirection: 'row', gap: spacing.md},
  texts: {flex: 1},
  week: {flexDirection: 'row', justifyContent: 'space-between'},
  day: {alignItems: 'center', gap: 2},
  mark: {
    alignItems: 'center',
    backgroundColor: colors.heroOverlay,
    borderRadius: radius.pill,
    height: 34,
    justifyContent: 'center',
    width: 34,
  },
  narrowMark: {height: 30, width: 30},
  todayMark: {borderColor: colors.accent, borderWidth: BORDER_WIDTH},
  metMark: {backgroundColor: colors.accent},
}));

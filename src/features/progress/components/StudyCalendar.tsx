import moment from 'moment';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type ViewStyle} from 'react-native';

import {Card, RoundButton, Text} from '@ui/components';
import {BORDER_WIDTH, createStyleHook, radius, spacing} from '@ui/theme';

import {isGoalMet, listDates} from '../logic/studyDays';
import {useStudy} from '../logic/studyStore';
import {useToday} from '../logic/useToday';
import {useWeekdayFormatter} from '../logic/useWeekdayFormatter';

function CalendarDay({
  date,
  isToday,
}: {
  date: string;
  isToday: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const studyDay = useStudy(state => state.daysByDate[date]);
  const isMet = isGoalMet(studyDay);
  const day = String(moment(date).date());
  return (
    <View
      accessible
      accessibilityLabel={isMet ? t('progress.dayMet', {day}) : day}
      style={[
        styles.day,
        studyDay && styles.studiedDay,
        isMet && styles.metDay,
        isToday && styles.today,
      ]}
    >
      <Text
        variant="caption"
        isBold={isMet}
        color={isMet ? 'onPrimary' : 'text'}
      >
        {day}
      </Text>
    </View>
  );
}

function LegendItem({
  label,
  swatchStyle,
}: {
  label: string;
  swatchStyle: ViewStyle;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.legendItem}>
      <View style={[styles.swatch, swatchStyle]} />
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </View>
  );
}

export function StudyCalendar(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const formatWeekday = useWeekdayFormatter();
  const [monthOffset, setMonthOffset] = useState(0);
  const month = moment(today).startOf('month').add(monthOffset, 'months');
  const monthName = t('progress.monthNames').split(',')[month.month()];
  const leadingDayCount = month.isoWeekday() - 1;
  const dates = listDates(
    month.clone().startOf('isoWeek'),
    leadingDayCount + month.daysInMonth(),
  );

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <RoundButton
          icon="chevron-left"
          label={t('progress.previousMonth')}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <Text
          accessibilityRole="header"
          variant="subheading"
          align="center"
          style={styles.title}
        >
          {t('progress.month', {year: month.year(), month: monthName})}
        </Text>
        <RoundButton
          icon="chevron-right"
          label={t('progress.nextMonth')}
          disabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
      <View style={styles.grid}>
        {dates.slice(0, 7).map(date => (
          <View key={`weekday-${date}`} style={styles.cell}>
            <Text variant="label" color="textMuted">
              {formatWeekday(date)}
            </Text>
          </View>
        ))}
        {dates.map((date, index) => (
          <View key={date} style={styles.cell}>
            {index >= leadingDayCount && (
              <CalendarDay date={date} isToday={date === today} />
            )}
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.legend}>
        <LegendItem
          label={t('progress.legendMet')}
          swatchStyle={styles.metDay}
        />
        <LegendItem
          label={t('progress.legendStudied')}
          swatchStyle={styles.studiedDay}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  card: {padding: spacing.sm},
  header: {alignItems: 'center', flexDirection: 'row'},
  title: {flex: 1},
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  cell: {alignItems: 'center', paddingVertical: 3, width: '14.28%'},
  day: {
    alignItems: 'center',
    borderRadius: radius.pill,
    justifyContent: 'center',
    minHeight: 36,
    minWidth: 36,
  },
  legend: {
    columnGap: spacing.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  legendItem: {alignItems: 'center', flexDirection: 'row', gap: 6},
  swatch: {borderRadius: radius.pill, height: 16, width: 16},
  studiedDay: {backgroundColor: colors.accentSoft},
  metDay: {backgroundColor: colors.primary},
  today: {borderColor: colors.accentShadow, borderWidth: BORDER_WIDTH},
}));

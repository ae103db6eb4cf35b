import moment from 'moment';
import {useEffect, useMemo, useState} from 'react';

import {useIsAppActive} from '@core/hooks';
import {useServices} from '@core/services';

import {useGoal} from './goalStore';
import {
  calculateStreak,
  countWholeMinutes,
  formatLocalDate,
  type Streak,
} from './studyDays';
import {useStudy} from './studyStore';

interface TodayProgress {
  minutes: number;
  goalMinutes: number;
  /** From 0 to 1. */
  progress: number;
  isMet: boolean;
}

/** Returns the local date, which changes at midnight and after a change of time zone. */
export function useToday(): string {
  const {clock} = useServices();
  const isAppActive = useIsAppActive();
  const [today, setToday] = useState(() => formatLocalDate(clock.now()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const updateDate = (): void => {
      setToday(formatLocalDate(clock.now()));
      const nextMidnight = moment(clock.now()).add(1, 'day').startOf('day');
      timer = setTimeout(updateDate, nextMidnight.diff(clock.now()));
    };
    updateDate();
    return () => clearTimeout(timer);
  }, [clock, isAppActive]);

  return today;
}

export function useTodayProgress(): TodayProgress {
  const today = useToday();
  const seconds = useStudy(state => state.daysByDate[today]?.seconds ?? 0);
  const goalMinutes = useGoal(state => state.goal.dailyMinutes);
  const minutes = countWholeMinutes(seconds);
  const isMet = minutes >= goalMinutes;
  return {
    minutes,
    goalMinutes,
    isMet,
    progress: isMet ? 1 : seconds / 60 / goalMinutes,
  };
}

export function useStreak(): Streak {
  const today = useToday();
  const daysByDate = useStudy(state => state.daysByDate);
  return useMemo(
    () => calculateStreak(Object.values(daysByDate), today),
    [daysByDate, today],
  );
}

import moment from 'moment';
import {useMemo} from 'react';

import {useToday} from './useToday';
import {isDue} from './wordStats';
import {useWordStats} from './wordStatsStore';

/** Returns the number of words that are due today, or by `dayOffset` days from today. */
export function useDueWordCount(dayOffset = 0): number {
  const timeMs = moment(useToday()).add(dayOffset, 'days').valueOf();
  const statsByWordId = useWordStats(state => state.statsByWordId);
  return useMemo(
    () =>
      Object.values(statsByWordId).filter(stat => isDue(stat, timeMs)).length,
    [statsByWordId, timeMs],
  );
}

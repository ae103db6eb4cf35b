import moment from 'moment';
import {useTranslation} from 'react-i18next';

/** Returns a function that gives a date's weekday as one or two letters. */
export function useWeekdayFormatter(): (date: string) => string {
  const weekdays = useTranslation().t('progress.weekdays').split(',');
  return date => weekdays[moment(date).isoWeekday() - 1] ?? '';
}

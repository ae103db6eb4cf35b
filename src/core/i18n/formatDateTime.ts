import type {TFunction} from 'i18next';
import moment from 'moment';

function formatDay(t: TFunction, date: string, nowMs: number): string {
  const day = moment(date);
  if (day.isSame(nowMs, 'day')) {
    return t('common.today');
  }
  if (day.isSame(moment(nowMs).subtract(1, 'day'), 'day')) {
    return t('common.yesterday');
  }
  return t('common.date', {
    year: day.year(),
    month: day.month() + 1,
    day: day.date(),
  });
}

export function formatDateTime(
  t: TFunction,
  date: string,
  nowMs: number,
): string {
  return `${formatDay(t, date, nowMs)} ${moment(date).format('HH:mm')}`;
}

/** Formats as minutes and seconds, such as "2:48". */
export function formatDuration(totalSeconds: number): string {
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = Math.floor(totalSeconds % 60);
  return `${minutes}:${String(seconds).padStart(2, '0')}`;
}

import moment from 'moment';

const DATE_FORMAT = 'YYYY-MM-DD';
const MILLISECONDS_PER_DAY = 86_400_000;

/** A day keeps its own local date and goal, so travel or a new goal never rewrites it. */
export interface StudyDay {
  date: string;
  seconds: number;
  goalMinutes: number;
}

export interface Streak {
  current: number;
  best: number;
}

export function formatLocalDate(time: moment.MomentInput): string {
  return moment(time).format(DATE_FORMAT);
}

export function listDates(
  firstDate: moment.MomentInput,
  dayCount: number,
): string[] {
  return Array.from({length: dayCount}, (_, offset) =>
    formatLocalDate(moment(firstDate).add(offset, 'days')),
  );
}

export function countWholeMinutes(seconds: number): number {
  // Rounding first absorbs the floating-point error of many short intervals.
  return Math.floor(Math.round(seconds) / 60);
}

export function isGoalMet(day: StudyDay | undefined): boolean {
  return day !== undefined && countWholeMinutes(day.seconds) >= day.goalMinutes;
}

/** Splits the `seconds` that ended at `endMs` at each local midnight. */
export function splitAtMidnight(
  endMs: number,
  seconds: number,
): {startMs: number; seconds: number}[] {
  const parts = [];
  let startMs = endMs - Math.round(seconds * 1000);
  while (startMs < endMs) {
    const nextMidnightMs = moment(startMs)
      .add(1, 'day')
      .startOf('day')
      .valueOf();
    const partEndMs = Math.min(endMs, nextMidnightMs);
    parts.push({startMs, seconds: (partEndMs - startMs) / 1000});
    startMs = partEndMs;
  }
  return parts;
}

/** A date-only string parses as UTC, so the number does not depend on the time zone. */
function getDayNumber(date: string): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

/** A streak that reaches yesterday stands until today ends. */
export function calculateStreak(days: StudyDay[], today: string): Streak {
  const dayNumbers = days
    .filter(isGoalMet)
    .map(day => getDayNumber(day.date))
    .sort((first, second) => first - second);
  let length = 0;
  let best = 0;
  let lastDayNumber = -Infinity;
  for (const dayNumber of dayNumbers) {
    length = dayNumber === lastDayNumber + 1 ? length + 1 : 1;
    best = Math.max(best, length);
    lastDayNumber = dayNumber;
  }
  return {current: lastDayNumber >= getDayNumber(today) - 1 ? length : 0, best};
}

import moment from 'moment';
import {z} from 'zod';

const MAX_INTERVAL_DAYS = 60;
export const MIN_PRONUNCIATION_SCORE = 60;

export const wordStatSchema = z.object({
  wordId: z.string(),
  correct: z.int(),
  wrong: z.int(),
  lastPronScore: z.number().min(0).max(100).optional(),
  dueAt: z.iso.datetime(),
  intervalDays: z.int(),
});

export type WordStat = z.infer<typeof wordStatSchema>;

/** A word's one answer in a level or practice run: correct only if every question on it was. */
export interface WordAnswer {
  wordId: string;
  isCorrect: boolean;
  pronScore?: number;
}

/** Spaced review: the interval starts at 1 day, doubles when correct and resets when wrong. */
export function applyAnswer(
  stat: WordStat | undefined,
  {wordId, isCorrect, pronScore}: WordAnswer,
  nowMs: number,
): WordStat {
  const intervalDays =
    stat?.intervalDays && isCorrect
      ? Math.min(stat.intervalDays * 2, MAX_INTERVAL_DAYS)
      : 1;
  return {
    wordId,
    correct: (stat?.correct ?? 0) + (isCorrect ? 1 : 0),
    wrong: (stat?.wrong ?? 0) + (isCorrect ? 0 : 1),
    lastPronScore: pronScore ?? stat?.lastPronScore,
    dueAt: moment(nowMs).add(intervalDays, 'days').toISOString(),
    intervalDays,
  };
}

/** Makes a word due now. One that has never been answered has no interval yet. */
export function markDue(
  stat: WordStat | undefined,
  wordId: string,
  nowMs: number,
): WordStat {
  return {
    wordId,
    correct: 0,
    wrong: 0,
    intervalDays: 0,
    ...stat,
    dueAt: new Date(nowMs).toISOString(),
  };
}

/** A word is due for the whole local day of `dueAt`, so an evening's words are ready the next morning. */
export function isDue(stat: WordStat, nowMs: number): boolean {
  return Date.parse(stat.dueAt) <= moment(nowMs).endOf('day').valueOf();
}

export function isWeak({
  wrong,
  correct,
  lastPronScore = 100,
}: WordStat): boolean {
  return wrong > correct || lastPronScore < MIN_PRONUNCIATION_SCORE;
}

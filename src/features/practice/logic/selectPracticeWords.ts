import {isDue, type WordStat} from '@features/progress';
import {sortByKey} from '@features/quiz';

export const PRACTICE_QUESTION_COUNT = 15;
/** As many as a level introduces. */
export const MAX_NEW_WORD_COUNT = 6;
/** Fewer words would make the questions repetitive. */
export const MIN_WORD_COUNT = 6;

/**
 * Returns word IDs in order of priority: due words, then those with more wrong than correct
 * answers, then new words of the unit. Too short a list is filled with the words that are due next.
 */
export function selectPracticeWords(
  stats: WordStat[],
  unitWordIds: string[],
  nowMs: number,
): string[] {
  const listIds = (items: WordStat[]): string[] =>
    items.map(({wordId}) => wordId);
  const statsByDueDate = sortByKey(stats, ({dueAt}) => Date.parse(dueAt));
  const studiedIds = listIds(statsByDueDate);
  const dueIds = listIds(statsByDueDate.filter(stat => isDue(stat, nowMs)));
  const weakIds = listIds(
    sortByKey(
      stats.filter(({correct, wrong}) => wrong > correct),
      ({correct, wrong}) => correct - wrong,
    ),
  );
  const newIds = unitWordIds
    .filter(id => !studiedIds.includes(id))
    .slice(0, MAX_NEW_WORD_COUNT);

  const priorityIds = [...new Set([...dueIds, ...weakIds, ...newIds])];
  return priorityIds.length >= MIN_WORD_COUNT
    ? priorityIds.slice(0, PRACTICE_QUESTION_COUNT)
    : [...new Set([...priorityIds, ...studiedIds])].slice(0, MIN_WORD_COUNT);
}

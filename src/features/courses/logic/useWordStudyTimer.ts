import {useStudyTimer} from '@features/progress';
import {getTitles, type Unit} from '@core/api';

/** The word list, word cards and dialogue of a unit add to the same study event. */
export function useWordStudyTimer(unit: Unit): () => void {
  return useStudyTimer({type: 'word', refId: unit.id, title: getTitles(unit)});
}

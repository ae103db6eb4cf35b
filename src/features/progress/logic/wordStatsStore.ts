import {createStore, type StoreApi} from 'zustand';

import {createStoreHook, defineSingleton, type Services} from '@core/services';
import {openRecordTable} from '@core/storage';

import {
  applyAnswer,
  markDue,
  type WordAnswer,
  type WordStat,
  wordStatSchema,
} from './wordStats';

interface WordStatsState {
  statsByWordId: Record<string, WordStat>;
  recordAnswers(answers: WordAnswer[]): void;
  addToPractice(wordId: string): void;
}

function createWordStatsStore(services: Services): StoreApi<WordStatsState> {
  const table = openRecordTable(services, {
    name: 'wordStats',
    version: 1,
    schema: wordStatSchema,
  });
  return createStore<WordStatsState>((set, get) => ({
    statsByWordId: Object.fromEntries(
      table.readAll().map(stat => [stat.wordId, stat]),
    ),

    recordAnswers(answers) {
      const statsByWordId = {...get().statsByWordId};
      for (const answer of answers) {
        const stat = applyAnswer(
          statsByWordId[answer.wordId],
          answer,
          services.clock.now(),
        );
        table.write(stat.wordId, stat);
        statsByWordId[stat.wordId] = stat;
      }
      set({statsByWordId});
    },

    addToPractice(wordId) {
      const {statsByWordId} = get();
      const stat = markDue(statsByWordId[wordId], wordId, services.clock.now());
      table.write(wordId, stat);
      set({statsByWordId: {...statsByWordId, [wordId]: stat}});
    },
  }));
}

export const getWordStatsStore = defineSingleton(createWordStatsStore);
export const useWordStats = createStoreHook(getWordStatsStore);

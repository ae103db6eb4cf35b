import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand';

import {createStoreHook, defineSingleton, type Services} from '@core/services';
import {openRecordTable} from '@core/storage';

/** The accuracy, in percent, that earns each star. */
export const STAR_THRESHOLDS = [60, 80, 95];

const levelResultSchema = z.object({
  levelId: z.string(),
  bestStars: z.int().min(0).max(STAR_THRESHOLDS.length),
  lastScore: z.number().min(0).max(100),
  attempts: z.int(),
  clearedAt: z.iso.datetime().optional(),
});

type LevelResult = z.infer<typeof levelResultSchema>;

interface LevelResultsState {
  resultsByLevelId: Record<string, LevelResult>;
  /** `score` is the attempt's accuracy in percent. */
  recordAttempt(levelId: string, score: number): LevelResult;
}

export function calculateStarCount(score: number): number {
  return STAR_THRESHOLDS.filter(threshold => score >= threshold).length;
}

function createLevelResultsStore(
  services: Services,
): StoreApi<LevelResultsState> {
  const table = openRecordTable(services, {
    name: 'levelResults',
    version: 1,
    schema: levelResultSchema,
  });
  return createStore<LevelResultsState>((set, get) => ({
    resultsByLevelId: Object.fromEntries(
      table.readAll().map(result => [result.levelId, result]),
    ),

    recordAttempt(levelId, score) {
      const previous = get().resultsByLevelId[levelId];
      const starCount = calculateStarCount(score);
      const clearedAt =
        starCount > 0
          ? new Date(services.clock.now()).toISOString()
          : undefined;
      const result = {
        levelId,
        bestStars: Math.max(starCount, previous?.bestStars ?? 0),
        lastScore: score,
        attempts: (previous?.attempts ?? 0) + 1,
        clearedAt: previous?.clearedAt ?? clearedAt,
      };
      table.write(levelId, result);
      set({resultsByLevelId: {...get().resultsByLevelId, [levelId]: result}});
      return result;
    },
  }));
}

export const getLevelResultsStore = defineSingleton(createLevelResultsStore);
export const useLevelResults = createStoreHook(getLevelResultsStore);

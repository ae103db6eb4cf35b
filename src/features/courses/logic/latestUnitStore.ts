import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand';

import {getTitles, type Unit} from '@core/api';
import {UI_LANGUAGES} from '@core/i18n';
import {createStoreHook, defineSingleton, type Services} from '@core/services';
import {openStoredValue} from '@core/storage';

import {STARTER_COURSE} from './loadCourse';

const latestUnitSchema = z.object({
  courseId: z.string(),
  unitId: z.string(),
  // The continue card shows these without loading the course.
  order: z.int(),
  title: z.record(z.enum(UI_LANGUAGES), z.string()),
});

export type UnitSummary = z.infer<typeof latestUnitSchema>;

interface LatestUnitState {
  /** The unit that was studied last; the bundled first unit on a fresh install. */
  latestUnit: UnitSummary;
  hasStudied: boolean;
  markUnitStudied(unit: Unit): void;
}

export function summarizeUnit(unit: Unit): UnitSummary {
  const {courseId, id, order} = unit;
  return {courseId, unitId: id, order, title: getTitles(unit)};
}

function createLatestUnitStore(services: Services): StoreApi<LatestUnitState> {
  const storedValue = openStoredValue(services, {
    name: 'latestUnit',
    version: 1,
    schema: latestUnitSchema,
  });
  const storedUnit = storedValue.read();
  return createStore<LatestUnitState>(set => ({
    latestUnit: storedUnit ?? summarizeUnit(STARTER_COURSE.manifest.units[0]!),
    hasStudied: storedUnit !== undefined,

    markUnitStudied(unit) {
      const latestUnit = summarizeUnit(unit);
      storedValue.write(latestUnit);
      set({latestUnit, hasStudied: true});
    },
  }));
}

export const getLatestUnitStore = defineSingleton(createLatestUnitStore);
export const useLatestUnit = createStoreHook(getLatestUnitStore);

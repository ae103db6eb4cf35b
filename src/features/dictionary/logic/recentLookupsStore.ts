import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand';

import {createStoreHook, defineSingleton, type Services} from '@core/services';
import {openStoredValue} from '@core/storage';

const MAX_RECENT_COUNT = 10;

interface RecentLookupsState {
  /** Newest first. */
  entryIds: string[];
  addLookup(entryId: string): void;
  clearLookups(): void;
}

function createRecentLookupsStore(
  services: Services,
): StoreApi<RecentLookupsState> {
  const storedIds = openStoredValue(services, {
    name: 'recentLookups',
    version: 1,
    schema: z.array(z.string()),
  });
  return createStore<RecentLookupsState>((set, get) => {
    const saveEntryIds = (entryIds: string[]): void => {
      storedIds.write(entryIds);
      set({entryIds});
    };
    return {
      entryIds: storedIds.read() ?? [],
      addLookup: entryId =>
        saveEntryIds(
          [...new Set([entryId, ...get().entryIds])].slice(0, MAX_RECENT_COUNT),
        ),
      clearLookups: () => saveEntryIds([]),
    };
  });
}

export const getRecentLookupsStore = defineSingleton(createRecentLookupsStore);
export const useRecentLookups = createStoreHook(getRecentLookupsStore);

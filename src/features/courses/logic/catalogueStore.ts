import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand';

import {getDownloadsStore} from '@features/downloads';
import {type Course, courseSchema} from '@core/api';
import {createStoreHook, defineSingleton, type Services} from '@core/services';
import {openStoredValue} from '@core/storage';

interface CatalogueState {
  /** The latest catalogue that the device has received, ordered by category. */
  courses: Course[];
  /** The outcome of the latest request; `loading` until there are courses or a failure to show. */
  status: 'loading' | 'loaded' | 'failed';
  refreshCatalogue(): Promise<void>;
}

function createCatalogueStore(services: Services): StoreApi<CatalogueState> {
  const cachedCourses = openStoredValue(services, {
    name: 'catalogue',
    version: 1,
    schema: z.array(courseSchema),
  });
  let pendingRequest: Promise<void> | undefined;

  return createStore<CatalogueState>((set, get) => {
    const fetchCatalogue = async (): Promise<void> => {
      try {
        const courses = await services.api.fetchCourses();
        cachedCourses.write(courses);
        getDownloadsStore(services).getState().applyCatalogue(courses);
        set({courses, status: 'loaded'});
      } catch {
        set({status: 'failed'});
      }
      pendingRequest = undefined;
    };

    return {
      courses: cachedCourses.read() ?? [],
      status: 'loading',
      refreshCatalogue() {
        if (get().courses.length === 0) {
          set({status: 'loading'});
        }
        pendingRequest ??= fetchCatalogue();
        return pendingRequest;
      },
    };
  });
}

export const getCatalogueStore = defineSingleton(createCatalogueStore);
export const useCatalogue = createStoreHook(getCatalogueStore);

export function useCatalogueEntry(courseId: string): Course | undefined {
  return useCatalogue(state => state.courses.find(({id}) => id === courseId));
}

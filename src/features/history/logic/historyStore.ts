import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand';

import {createStoreHook, defineSingleton, type Services} from '@core/services';
import {createId, openRecordTable} from '@core/storage';
import {DIRECTIONS} from '@core/text';

const translationSchema = z.object({
  id: z.string(),
  direction: z.enum(DIRECTIONS),
  source: z.string(),
  target: z.string(),
  mode: z.enum(['text', 'photo', 'conversation']),
  /** Relative to the files directory. */
  imageUri: z.string().optional(),
  createdAt: z.iso.datetime(),
  favourite: z.boolean(),
});

export type Translation = z.infer<typeof translationSchema>;
export type NewTranslation = Omit<
  Translation,
  'id' | 'createdAt' | 'favourite'
>;

interface HistoryState {
  /** Newest first. Records are read on demand, so a long history costs nothing at start-up. */
  translationIds: string[];
  readTranslation(id: string): Translation | undefined;
  /** Returns the ID of the new record. */
  addTranslation(translation: NewTranslation): string;
  markFavourite(id: string, favourite: boolean): void;
  deleteTranslation(id: string): void;
  clearTranslations(): void;
}

function createHistoryStore(services: Services): StoreApi<HistoryState> {
  const {clock, files} = services;
  const table = openRecordTable(services, {
    name: 'translations',
    version: 1,
    schema: translationSchema,
  });

  const removeRecord = (id: string): void => {
    const imageUri = table.read(id)?.imageUri;
    table.remove(id);
    if (imageUri) {
      files.removePath(`${files.filesDirectory}/${imageUri}`);
    }
  };

  return createStore<HistoryState>((set, get) => ({
    translationIds: table.listIds().reverse(),
    readTranslation: table.read,

    addTranslation(translation) {
      const id = createId(services);
      const createdAt = new Date(clock.now()).toISOString();
      table.write(id, {...translation, id, createdAt, favourite: false});
      set({translationIds: [id].concat(get().translationIds)});
      return id;
    },

    markFavourite(id, favourite) {
      const translation = table.read(id);
      if (translation) {
        table.write(id, {...translation, favourite});
      }
    },

    deleteTranslation(id) {
      removeRecord(id);
      set({
        translationIds: get().translationIds.filter(otherId => otherId !== id),
      });
    },

    clearTranslations() {
      get().translationIds.forEach(removeRecord);
      set({translationIds: []});
    },
  }));
}

export const getHistoryStore = defineSingleton(createHistoryStore);
export const useHistory = createStoreHook(getHistoryStore);

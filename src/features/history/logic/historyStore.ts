import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand';

import type {TextBlock} from '@core/api';
import {
  createStoreHook,
  defineSingleton,
  type Photo,
  type Services,
} from '@core/services';
import {createId, openRecordTable} from '@core/storage';
import {type Direction, DIRECTIONS} from '@core/text';

import {PHOTO_BLOCKS_FORMAT} from './photoBlocks';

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

export interface TranslatedPhoto {
  photo: Photo;
  direction: Direction;
  blocks: TextBlock[];
}

interface HistoryState {
  /** Newest first. Records are read on demand, so a long history costs nothing at start-up. */
  translationIds: string[];
  readTranslation(id: string): Translation | undefined;
  /** Returns the ID of the new record. */
  addTranslation(translation: NewTranslation): string;
  readPhoto(id: string): TranslatedPhoto | undefined;
  /** Copies the photo into the files directory. Rejects, and adds no record, when that fails. */
  addPhoto(translatedPhoto: TranslatedPhoto): Promise<void>;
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
  const blocksTable = openRecordTable(services, PHOTO_BLOCKS_FORMAT);

  const removeRecord = (id: string): void => {
    const imageUri = table.read(id)?.imageUri;
    table.remove(id);
    if (imageUri) {
      blocksTable.remove(id);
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

    readPhoto(id) {
      const translation = table.read(id);
      const record = blocksTable.read(id);
      if (!translation?.imageUri || !record) {
        return undefined;
      }
      const {width, height, blocks} = record;
      const path = `${files.filesDirectory}/${translation.imageUri}`;
      return {
        photo: {path, width, height},
        direction: translation.direction,
        blocks,
      };
    },

    async addPhoto({photo: {path, width, height}, direction, blocks}) {
      const imageUri = `photos/${createId(services)}.jpg`;
      await files.copyFile(path, `${files.filesDirectory}/${imageUri}`);
      const translatedBlocks = blocks.filter(block => block.targetText !== '');
      const translationId = get().addTranslation({
        direction,
        source: translatedBlocks.map(block => block.sourceText).join('\n'),
        target: translatedBlocks.map(block => block.targetText).join('\n'),
        mode: 'photo',
        imageUri,
      });
      blocksTable.write(translationId, {
        width,
        height,
        blocks: blocks.map(block => ({...block, translationId})),
      });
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

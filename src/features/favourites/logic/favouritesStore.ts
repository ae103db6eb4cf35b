import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand';

import {getHistoryStore} from '@features/history';
import {createStoreHook, defineSingleton, type Services} from '@core/services';
import {createId, openRecordTable} from '@core/storage';
import {DIRECTIONS} from '@core/text';

export const FAVOURITE_KINDS = ['word', 'phrase', 'translation'] as const;

const favouriteSchema = z.object({
  id: z.string(),
  kind: z.enum(FAVOURITE_KINDS),
  /** The ID of the dictionary entry, phrase or history record. */
  refId: z.string(),
  createdAt: z.iso.datetime(),
  // A favourite holds its own text, so it outlives the record that it refers to.
  direction: z.enum(DIRECTIONS),
  source: z.string(),
  target: z.string(),
  roman: z.string(),
});

export type Favourite = z.infer<typeof favouriteSchema>;
export type FavouriteContent = Omit<Favourite, 'id' | 'createdAt'>;

interface FavouritesState {
  /** Newest first. */
  favourites: Favourite[];
  addFavourite(content: FavouriteContent): void;
  removeFavourite(favourite: Favourite): void;
}

/** Translations match by text, because translating a text again creates a new history record. */
export function findFavourite(
  favourites: Favourite[],
  {kind, refId, source, target}: FavouriteContent,
): Favourite | undefined {
  return favourites.find(
    favourite =>
      favourite.kind === kind &&
      (kind === 'translation'
        ? favourite.source === source && favourite.target === target
        : favourite.refId === refId),
  );
}

function createFavouritesStore(services: Services): StoreApi<FavouritesState> {
  const table = openRecordTable(services, {
    name: 'favourites',
    version: 1,
    schema: favouriteSchema,
  });
  const markHistoryRecord = (
    {kind, refId}: Favourite,
    isFavourite: boolean,
  ): void => {
    if (kind === 'translation') {
      getHistoryStore(services).getState().markFavourite(refId, isFavourite);
    }
  };

  return createStore<FavouritesState>((set, get) => ({
    favourites: table.readAll().reverse(),

    addFavourite(content) {
      const createdAt = new Date(services.clock.now()).toISOString();
      const favourite = {...content, id: createId(services), createdAt};
      table.write(favourite.id, favourite);
      markHistoryRecord(favourite, true);
      set({favourites: [favourite, ...get().favourites]});
    },

    removeFavourite(favourite) {
      table.remove(favourite.id);
      markHistoryRecord(favourite, false);
      set({favourites: get().favourites.filter(({id}) => id !== favourite.id)});
    },
  }));
}

export const getFavouritesStore = defineSingleton(createFavouritesStore);
export const useFavourites = createStoreHook(getFavouritesStore);

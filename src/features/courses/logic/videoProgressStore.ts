import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand';

import {createStoreHook, defineSingleton, type Services} from '@core/services';
import {openRecordTable} from '@core/storage';

const videoProgressSchema = z.object({
  videoId: z.string(),
  /** The total over all viewings. */
  watchedSec: z.number(),
  /** Where playback resumes. */
  positionSec: z.number(),
});

type VideoProgress = z.infer<typeof videoProgressSchema>;

interface VideoProgressState {
  progressByVideoId: Record<string, VideoProgress>;
  recordViewing(videoId: string, addedSec: number, positionSec: number): void;
}

function createVideoProgressStore(
  services: Services,
): StoreApi<VideoProgressState> {
  const table = openRecordTable(services, {
    name: 'videoProgress',
    version: 1,
    schema: videoProgressSchema,
  });
  return createStore<VideoProgressState>((set, get) => ({
    progressByVideoId: Object.fromEntries(
      table.readAll().map(progress => [progress.videoId, progress]),
    ),

    recordViewing(videoId, addedSec, positionSec) {
      const {progressByVideoId} = get();
      const watchedSec =
        (progressByVideoId[videoId]?.watchedSec ?? 0) + addedSec;
      const progress = {videoId, watchedSec, positionSec};
      table.write(videoId, progress);
      set({progressByVideoId: {...progressByVideoId, [videoId]: progress}});
    },
  }));
}

export const getVideoProgressStore = defineSingleton(createVideoProgressStore);
export const useVideoProgress = createStoreHook(getVideoProgressStore);

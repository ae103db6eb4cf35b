import {useAudioNotices} from '@features/audio';
import {usePinnedFavouriteClips} from '@features/favourites';
import {useReminderSchedule} from '@features/progress';

/** Runs the effects that belong to no screen. As a leaf, its updates render nothing else. */
export function BackgroundTasks(): null {
  useAudioNotices();
  usePinnedFavouriteClips();
  useReminderSchedule();
  return null;
}

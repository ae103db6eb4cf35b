import {useAudioNotices} from '@features/audio';
import {usePinnedFavouriteClips} from '@features/favourites';

/** Runs the effects that belong to no screen. As a leaf, its updates render nothing else. */
export function BackgroundTasks(): null {
  useAudioNotices();
  usePinnedFavouriteClips();
  return null;
}

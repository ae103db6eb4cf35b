import {useEffect} from 'react';

import {reconcilePinnedClips} from '@features/audio';
import {useIsAppActive} from '@core/hooks';
import {useServices} from '@core/services';
import {getTargetLanguage} from '@core/text';

import {useFavourites} from './favouritesStore';

const RETRY_DELAY_MS = 60_000;

/** Keeps every favourite's clip on the device, and retries while the server is unreachable. */
export function usePinnedFavouriteClips(): void {
  const services = useServices();
  const favourites = useFavourites(state => state.favourites);
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isAppActive) {
      return undefined;
    }
    const utterances = favourites.map(({direction, target}) => ({
      language: getTargetLanguage(direction),
      text: target,
    }));
    const abortController = new AbortController();
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    const pinClips = (): void => {
      reconcilePinnedClips(services, utterances, abortController.signal).catch(
        () => {
          if (!abortController.signal.aborted) {
            retryTimer = setTimeout(pinClips, RETRY_DELAY_MS);
          }
        },
      );
    };
    pinClips();
    return () => {
      abortController.abort();
      clearTimeout(retryTimer);
    };
  }, [services, favourites, isAppActive]);
}

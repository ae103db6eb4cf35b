import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';

import {useIsAppActive} from '@core/hooks';

import {useCatalogue} from './catalogueStore';

export const PREPARING_POLL_INTERVAL_MS = 10_000;

/** Refreshes the catalogue whenever the screen is shown, and repeatedly while a course is being prepared. */
export function useCatalogueRefresh(): void {
  const isFocused = useIsFocused();
  const isVisible = useIsAppActive() && isFocused;
  const refreshCatalogue = useCatalogue(state => state.refreshCatalogue);
  const isPreparing = useCatalogue(state =>
    state.courses.some(course => course.status === 'preparing'),
  );

  useEffect(() => {
    if (isVisible) {
      refreshCatalogue();
    }
  }, [isVisible, refreshCatalogue]);

  useEffect(() => {
    if (!isVisible || !isPreparing) {
      return undefined;
    }
    const timer = setInterval(refreshCatalogue, PREPARING_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isVisible, isPreparing, refreshCatalogue]);
}

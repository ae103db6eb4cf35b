import {useEffect, useRef} from 'react';

import {useIsAppActive} from '@core/hooks';
import {useServices} from '@core/services';

/** Returns a function that gives the whole seconds spent in the foreground since mount. */
export function useForegroundTimer(): () => number {
  const {clock} = useServices();
  const isAppActive = useIsAppActive();
  const startMs = useRef(clock.now());
  useEffect(() => {
    if (isAppActive) {
      return undefined;
    }
    const pauseMs = clock.now();
    return () => {
      startMs.current += clock.now() - pauseMs;
    };
  }, [clock, isAppActive]);
  return () => Math.round((clock.now() - startMs.current) / 1000);
}

import {useEffect, useState} from 'react';

import {useServices} from '@core/services';
import type {Language} from '@core/text';

/** Returns the languages in which the server recognises free speech; none until it has said so. */
export function useDictationLanguages(): Language[] {
  const {api} = useServices();
  const [languages, setLanguages] = useState<Language[]>([]);
  useEffect(() => {
    api.fetchHealth().then(
      health => setLanguages(health.dictationLanguages),
      () => setLanguages([]),
    );
  }, [api]);
  return languages;
}

import {useEffect, useState} from 'react';

import {createDictionary, type Dictionary} from './dictionary';
import {readDictionaryFile} from './dictionaryFile';

let loadedDictionary: Dictionary | undefined;

/** Loads the bundled dictionary on first use. */
export async function loadDictionary(): Promise<Dictionary> {
  if (!loadedDictionary) {
    const file = await readDictionaryFile();
    loadedDictionary ??= createDictionary(file);
  }
  return loadedDictionary;
}

/** Returns `undefined` until the dictionary has loaded. */
export function useDictionary(): Dictionary | undefined {
  const [dictionary, setDictionary] = useState(loadedDictionary);
  useEffect(() => {
    if (dictionary) {
      return undefined;
    }
    // The timer lets the screen draw before the dictionary is evaluated.
    const timer = setTimeout(() => loadDictionary().then(setDictionary), 0);
    return () => clearTimeout(timer);
  }, [dictionary]);
  return dictionary;
}

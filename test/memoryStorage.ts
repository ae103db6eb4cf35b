import type {KeyValueStorage} from '@core/services';

export function createMemoryStorage(
  initialValues: Record<string, string> = {},
): KeyValueStorage {
  const values = new Map(Object.entries(initialValues));
  return {
    getString: key => values.get(key),
    set: (key, value) => values.set(key, value),
    remove: key => values.delete(key),
    getAllKeys: () => [...values.keys()],
  };
}

import {createTestServices} from './createTestServices';
import {createMemoryStorage} from './memoryStorage';

/** Returns services whose storage holds a file of `fixtures/storage/`, whose keys lack the install ID. */
export function createServicesFromFixture(fixture: Record<string, unknown>) {
  const values = Object.entries(fixture).map(([key, value]) => [
    `install/${key}`,
    JSON.stringify(value),
  ]);
  return createTestServices({
    storage: createMemoryStorage({
      installId: 'install',
      ...Object.fromEntries(values),
    }),
  });
}

import type {Services} from '@core/services';

const INSTALL_ID_KEY = 'installId';
const RADIX = 36;
const TIMESTAMP_LENGTH = 9;
const RANDOM_LENGTH = 8;

export type StorageServices = Pick<Services, 'storage' | 'clock' | 'random'>;

/** Creates an ID whose string order is its creation order, to the millisecond. */
export function createId({clock, random}: StorageServices): string {
  const randomValue = Math.floor(random() * RADIX ** RANDOM_LENGTH);
  return (
    clock.now().toString(RADIX).padStart(TIMESTAMP_LENGTH, '0') +
    randomValue.toString(RADIX).padStart(RANDOM_LENGTH, '0')
  );
}

/** Returns the anonymous ID that prefixes every record key, creating it on the first run. */
export function getInstallId(services: StorageServices): string {
  const storedId = services.storage.getString(INSTALL_ID_KEY);
  if (storedId) {
    return storedId;
  }
  const installId = createId(services);
  services.storage.set(INSTALL_ID_KEY, installId);
  return installId;
}

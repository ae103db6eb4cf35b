import {createMMKV} from 'react-native-mmkv';

import type {KeyValueStorage} from '@core/services';

/** Names the file on the device: changing it orphans every stored record. */
const STORAGE_ID = 'champa';

export function createNativeStorage(): KeyValueStorage {
  // By default a checksum error discards every record.
  return createMMKV({id: STORAGE_ID, recoveryStrategy: 'recover-on-error'});
}

import {createMMKV} from 'react-native-mmkv';

import type {KeyValueStorage} from '@core/services';

/** Names the file on the device: changing it orphans every stored record. */
const STORAGE_ID = 'champa';

export function createNativeStorage(): KeyValueStorage {
  return createMMKV({id: STORAGE_ID});
}

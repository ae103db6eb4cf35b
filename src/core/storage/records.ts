import type {z} from 'zod';

import type {KeyValueStorage} from '@core/services';

import {getInstallId, type StorageServices} from './ids';

interface RecordFormat<T> {
  /** Part of the storage key; it never changes after a release. */
  name: string;
  version: number;
  schema: z.ZodType<T>;
}

export interface StoredValue<T> {
  read(): T | undefined;
  write(value: T): void;
}

/** A collection with one storage key per record, so a write never rewrites the others. */
interface RecordTable<T> {
  /** In ascending order. */
  listIds(): string[];
  read(id: string): T | undefined;
  /** In ascending order of ID, without the unreadable records. */
  readAll(): T[];
  write(id: string, record: T): void;
  remove(id: string): void;
}

function parseRecord<T>(json: string, format: RecordFormat<T>): T | undefined {
  try {
    const {version, data} = JSON.parse(json);
    return version === format.version ? format.schema.parse(data) : undefined;
  } catch {
    return undefined;
  }
}

function moveToBackup(
  storage: KeyValueStorage,
  key: string,
  json: string,
): void {
  let backupIndex = 0;
  while (storage.getString(`backup/${key}/${backupIndex}`) !== undefined) {
    backupIndex += 1;
  }
  storage.set(`backup/${key}/${backupIndex}`, json);
  storage.remove(key);
}

/** A corrupt value, or one from a newer release, reads as missing and moves to a backup key. */
function readRecord<T>(
  storage: KeyValueStorage,
  key: string,
  format: RecordFormat<T>,
): T | undefined {
  const json = storage.getString(key);
  if (json === undefined) {
    return undefined;
  }
  const record = parseRecord(json, format);
  if (record === undefined) {
    moveToBackup(storage, key, json);
  }
  return record;
}

function writeRecord<T>(
  storage: KeyValueStorage,
  key: string,
  format: RecordFormat<T>,
  data: T,
): void {
  // The read backs up an unreadable value before it is replaced.
  readRecord(storage, key, format);
  storage.set(key, JSON.stringify({version: format.version, data}));
}

export function openStoredValue<T>(
  services: StorageServices,
  format: RecordFormat<T>,
): StoredValue<T> {
  const key = `${getInstallId(services)}/${format.name}`;
  return {
    read: () => readRecord(services.storage, key, format),
    write: value => writeRecord(services.storage, key, format, value),
  };
}

export function openRecordTable<T>(
  services: StorageServices,
  format: RecordFormat<T>,
): RecordTable<T> {
  const {storage} = services;
  const prefix = `${getInstallId(services)}/${format.name}/`;

  const listIds = (): string[] =>
    storage
      .getAllKeys()
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length))
      .sort();
  const read = (id: string): T | undefined =>
    readRecord(storage, prefix + id, format);

  return {
    listIds,
    read,
    readAll: () =>
      listIds()
        .map(read)
        .filter(record => record !== undefined),
    write: (id, record) => writeRecord(storage, prefix + id, format, record),
    remove: id => storage.remove(prefix + id),
  };
}

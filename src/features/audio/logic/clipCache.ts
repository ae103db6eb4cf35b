import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';

import {ApiError, type AudioResponse} from '@core/api';
import {defineSingleton, type FileSystem, type Services} from '@core/services';

import {findPackageClip} from './findPackageClip';
import {splitUtterance} from './splitUtterance';
import {type Clip, getUtteranceKey, type Utterance} from './utterance';

export const MAX_CACHE_BYTES = 10 * 1024 * 1024;

function getCacheDirectory(files: FileSystem): string {
  return `${files.cacheDirectory}/clips`;
}

/** Pinned clips are exempt from eviction, by the app and by the operating system. */
function getPinnedDirectory(files: FileSystem): string {
  return `${files.filesDirectory}/clips`;
}

function getFileName(utterance: Utterance, isRecorded: boolean): string {
  const hash = bytesToHex(sha256(utf8ToBytes(getUtteranceKey(utterance))));
  return `${hash}-${isRecorded ? 'recorded' : 'synthetic'}.m4a`;
}

async function evictOldestClips(
  files: FileSystem,
  incomingBytes: number,
): Promise<void> {
  const directory = getCacheDirectory(files);
  const cachedFiles = await files.listDirectory(directory);
  cachedFiles.sort((first, second) => second.modifiedAtMs - first.modifiedAtMs);
  let totalBytes = incomingBytes;
  for (const {name, sizeBytes} of cachedFiles) {
    totalBytes += sizeBytes;
    if (totalBytes > MAX_CACHE_BYTES) {
      await files.removePath(`${directory}/${name}`);
    }
  }
}

export async function cacheClip(
  files: FileSystem,
  utterance: Utterance,
  {bytes, isRecorded}: AudioResponse,
): Promise<Clip> {
  const path = `${getCacheDirectory(files)}/${getFileName(utterance, isRecorded)}`;
  await evictOldestClips(files, bytes.length);
  await files.writeBytes(path, bytes);
  return {path, isRecorded};
}

/** Returns the clip of a course package, else a stored recording, else a stored synthetic clip. */
export async function findLocalClip(
  services: Services,
  utterance: Utterance,
): Promise<Clip | undefined> {
  const {files} = services;
  const packageClip = await findPackageClip(services, utterance);
  if (packageClip) {
    return packageClip;
  }
  for (const isRecorded of [true, false]) {
    for (const directory of [
      getPinnedDirectory(files),
      getCacheDirectory(files),
    ]) {
      const path = `${directory}/${getFileName(utterance, isRecorded)}`;
      if (await files.exists(path)) {
        return {path, isRecorded};
      }
    }
  }
  return undefined;
}

const getPendingDownloads = defineSingleton(
  () => new Map<string, Promise<Clip>>(),
);

/** Joins a pending download, so playing and pinning one clip do not compete for a slow connection. */
function downloadClip(services: Services, utterance: Utterance): Promise<Clip> {
  const pendingDownloads = getPendingDownloads(services);
  const key = getUtteranceKey(utterance);
  const download =
    pendingDownloads.get(key) ??
    services.api
      .fetchAudio(utterance)
      .then(audio => cacheClip(services.files, utterance, audio))
      .finally(() => pendingDownloads.delete(key));
  pendingDownloads.set(key, download);
  return download;
}

/** Returns the local clip, or downloads one. Rejects when neither is possible. */
export async function loadClip(
  services: Services,
  utterance: Utterance,
): Promise<Clip> {
  return (
    (await findLocalClip(services, utterance)) ??
    downloadClip(services, utterance)
  );
}

async function pinClip(
  services: Services,
  utterance: Utterance,
): Promise<void> {
  const {files} = services;
  const {path, isRecorded} = await loadClip(services, utterance);
  await files.copyFile(
    path,
    `${getPinnedDirectory(files)}/${getFileName(utterance, isRecorded)}`,
  );
}

/** A text without a speakable letter never gets a clip, so a retry is pointless. */
function ignoreUnspeakableText(error: unknown): void {
  if (!(error instanceof ApiError && error.code === 'invalid_text')) {
    throw error;
  }
}

/** Makes the pinned clips those of `utterances`. Rejects at the first failure that a retry may fix. */
export async function reconcilePinnedClips(
  services: Services,
  utterances: Utterance[],
  signal: AbortSignal,
): Promise<void> {
  const {files} = services;
  const directory = getPinnedDirectory(files);
  const pinnedNames = new Set(
    (await files.listDirectory(directory)).map(file => file.name),
  );
  const listFileNames = (utterance: Utterance): string[] =>
    [true, false].map(isRecorded => getFileName(utterance, isRecorded));

  const segments = utterances.flatMap(splitUtterance);
  const expectedNames = new Set(segments.flatMap(listFileNames));
  for (const name of pinnedNames) {
    if (!expectedNames.has(name) && !signal.aborted) {
      await files.removePath(`${directory}/${name}`);
    }
  }
  for (const segment of segments) {
    const isPinned = listFileNames(segment).some(name => pinnedNames.has(name));
    if (!isPinned && !signal.aborted) {
      await pinClip(services, segment).catch(ignoreUnspeakableText);
    }
  }
}

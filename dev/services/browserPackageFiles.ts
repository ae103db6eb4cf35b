import {bytesToHex} from '@noble/hashes/utils.js';
import {unzipSync} from 'fflate';

import type {PackageFiles} from '@core/services';

import {browserFileSystem, readFile, writeFile} from './browserFileSystem';

export const browserPackageFiles: PackageFiles = {
  async getFreeBytes() {
    const {quota = 0, usage = 0} = await navigator.storage.estimate();
    return quota - usage;
  },

  // IndexedDB has neither directories nor backups.
  createNoBackupDirectory: async () => {},

  async downloadFile({url, path, offsetBytes, signal, onProgress}) {
    const isResumed = offsetBytes > 0;
    const response = await fetch(url, {
      cache: 'no-store',
      headers: isResumed ? {Range: `bytes=${offsetBytes}-`} : {},
      signal,
    });
    const parts: BlobPart[] = isResumed
      ? [await (await readFile(path)).arrayBuffer()]
      : [];
    let receivedBytes = 0;
    const output = new WritableStream<Uint8Array<ArrayBuffer>>({
      write(chunk): void {
        parts.push(chunk);
        receivedBytes += chunk.length;
        onProgress(receivedBytes);
      },
    });
    try {
      await response.body?.pipeTo(output);
    } finally {
      await writeFile(path, parts);
    }
    return response.status;
  },

  async hashFile(path) {
    const bytes = await (await readFile(path)).arrayBuffer();
    const digest = await crypto.subtle.digest('SHA-256', bytes);
    return bytesToHex(new Uint8Array(digest));
  },

  async extractArchive(archivePath, outputDirectory) {
    const archive = await (await readFile(archivePath)).arrayBuffer();
    await Promise.all(
      Object.entries(unzipSync(new Uint8Array(archive))).map(([name, bytes]) =>
        browserFileSystem.writeBytes(`${outputDirectory}/${name}`, bytes),
      ),
    );
  },
};

import {createHash} from 'node:crypto';

import type {FileDownload, FileSystem, PackageFiles} from '@core/services';

/** An archive is the JSON of its files' texts by name, in hexadecimal so that a character is a byte. */
export function createArchive(textsByName: Record<string, string>) {
  return Buffer.from(JSON.stringify(textsByName)).toString('hex');
}

export function hashArchive(archive: string) {
  return createHash('sha256').update(archive).digest('hex');
}

/** Serves `archivesByUrl` into an in-memory file system, with the faults that a test selects. */
export class FakePackageFiles implements PackageFiles {
  archivesByUrl = new Map<string, string>();
  freeBytes = Infinity;
  /** Ends each transfer at 60% of the archive: with an error, without one, or never. */
  transferFault?: 'disconnect' | 'truncate' | 'stall';
  supportsRanges = true;
  requestedOffsets: number[] = [];

  constructor(private files: FileSystem) {}

  async getFreeBytes() {
    return this.freeBytes;
  }

  async createNoBackupDirectory() {}

  async downloadFile({
    url,
    path,
    offsetBytes,
    signal,
    onProgress,
  }: FileDownload) {
    this.requestedOffsets.push(offsetBytes);
    const aborted = new Promise(resolve =>
      signal.addEventListener('abort', resolve),
    );
    const prefix = offsetBytes > 0 ? await this.files.readText(path) : '';
    const archive = this.archivesByUrl.get(url);
    if (archive === undefined) {
      await this.writeText(path, `${prefix}not found`);
      return 404;
    }
    const fault = this.transferFault;
    const startIndex = this.supportsRanges ? offsetBytes : 0;
    const body = archive.slice(
      startIndex,
      Math.ceil(archive.length * (fault ? 0.6 : 1)),
    );
    await this.writeText(path, prefix + body);
    onProgress(body.length);
    if (fault === 'stall') {
      await aborted;
      throw new Error('transfer was aborted');
    }
    if (fault === 'disconnect') {
      throw new Error('connection was reset');
    }
    return startIndex > 0 ? 206 : 200;
  }

  async hashFile(path: string) {
    return hashArchive(await this.files.readText(path));
  }

  async extractArchive(archivePath: string, outputDirectory: string) {
    const json = Buffer.from(await this.files.readText(archivePath), 'hex');
    for (const [name, text] of Object.entries<string>(
      JSON.parse(json.toString()),
    )) {
      await this.writeText(`${outputDirectory}/${name}`, text);
    }
  }

  private writeText(path: string, text: string) {
    return this.files.writeBytes(path, Buffer.from(text));
  }
}

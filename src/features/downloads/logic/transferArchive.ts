import type {FileSystem, Services} from '@core/services';

/** Android never times out a file download by itself. */
export const STALL_TIMEOUT_MS = 20_000;
const OK_STATUS = 200;
const PARTIAL_CONTENT_STATUS = 206;

export interface TransferOptions {
  signal: AbortSignal;
  /** `progress` is from 0 to 1. */
  onProgress(progress: number): void;
}

interface ArchiveTransfer extends TransferOptions {
  url: string;
  path: string;
  totalBytes: number;
}

async function getFileSize(files: FileSystem, path: string): Promise<number> {
  const directory = path.slice(0, path.lastIndexOf('/'));
  const entries = await files.listDirectory(directory);
  return (
    entries.find(({name}) => `${directory}/${name}` === path)?.sizeBytes ?? 0
  );
}

/** Requests the bytes from `offsetBytes` on, and returns the HTTP status. */
async function downloadRange(
  {packageFiles}: Services,
  {url, path, totalBytes, signal, onProgress}: ArchiveTransfer,
  offsetBytes: number,
): Promise<number> {
  if (signal.aborted) {
    throw new Error(`signal was aborted before the request for ${url}`);
  }
  const abortController = new AbortController();
  const abortTransfer = (): void => abortController.abort();
  let stallTimer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
  signal.addEventListener('abort', abortTransfer);
  onProgress(offsetBytes / totalBytes);
  try {
    return await packageFiles.downloadFile({
      url,
      path,
      offsetBytes,
      signal: abortController.signal,
      onProgress(receivedBytes) {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
        onProgress(Math.min((offsetBytes + receivedBytes) / totalBytes, 1));
      },
    });
  } finally {
    clearTimeout(stallTimer);
    signal.removeEventListener('abort', abortTransfer);
  }
}

/** Completes the file at `path`, resuming after the bytes that it already holds. */
export async function transferArchive(
  services: Services,
  transfer: ArchiveTransfer,
): Promise<void> {
  const {files} = services;
  const {url, path, totalBytes} = transfer;
  const offsetBytes = await getFileSize(files, path);
  if (offsetBytes >= totalBytes) {
    return;
  }

  const status = await downloadRange(services, transfer, offsetBytes);
  const expectedStatus = offsetBytes > 0 ? PARTIAL_CONTENT_STATUS : OK_STATUS;
  if (status !== expectedStatus) {
    // The file now ends with an error page, or with the whole archive if a proxy ignored the range.
    await files.removePath(path);
    if (status === OK_STATUS) {
      return transferArchive(services, transfer);
    }
    throw new Error(`${url} has status ${status}; expected ${expectedStatus}`);
  }

  const sizeBytes = await getFileSize(files, path);
  if (sizeBytes < totalBytes) {
    throw new Error(`${url} ended after ${sizeBytes} of ${totalBytes} bytes`);
  }
}

export interface FileDownload {
  url: string;
  path: string;
  /** Above 0, requests the bytes from this offset and appends them to the file. */
  offsetBytes: number;
  signal: AbortSignal;
  /** `receivedBytes` counts this response only. */
  onProgress(receivedBytes: number): void;
}

/** The native operations on files that are too large to pass through JavaScript. */
export interface PackageFiles {
  getFreeBytes(): Promise<number>;
  /** Creates a directory that device backups leave out. An existing one is not an error. */
  createNoBackupDirectory(path: string): Promise<void>;
  /**
   * Writes the response body whatever its HTTP status, and resolves to that status. Rejects when
   * the connection fails or `signal` aborts; the bytes received until then stay in the file.
   */
  downloadFile(download: FileDownload): Promise<number>;
  /** Returns the SHA-256 digest in lower-case hexadecimal. */
  hashFile(path: string): Promise<string>;
  extractArchive(archivePath: string, outputDirectory: string): Promise<void>;
}

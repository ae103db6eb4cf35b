export interface FileInfo {
  name: string;
  sizeBytes: number;
  modifiedAtMs: number;
}

/** Paths are absolute. Every write creates missing parent directories and replaces an existing file. */
export interface FileSystem {
  /** Persistent. Its location changes on iOS updates, so records store paths relative to it. */
  filesDirectory: string;
  /** The operating system may empty it at any time. */
  cacheDirectory: string;
  exists(path: string): Promise<boolean>;
  readText(path: string): Promise<string>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file, or a directory with its contents. A missing path is not an error. */
  removePath(path: string): Promise<void>;
  /** Lists the files and directories directly inside `path`; empty when it is missing. */
  listDirectory(path: string): Promise<FileInfo[]>;
  /** Returns a URI that image, audio and video components can load. */
  resolveUri(path: string): Promise<string>;
  /** Returns the value that makes `FormData` upload the file. */
  createUploadPart(path: string, mimeType: string): Promise<Blob>;
}

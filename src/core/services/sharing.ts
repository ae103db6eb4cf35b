/** The system share sheet. Dismissing it is not an error. */
export interface SystemShare {
  shareText(text: string): Promise<void>;
  /** `path` must be inside the cache directory. */
  shareFile(path: string, mimeType: string): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): void;
}

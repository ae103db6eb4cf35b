export const LEVEL_INTERVAL_MS = 100;

export interface RecorderListeners {
  /** Called every `LEVEL_INTERVAL_MS` with the input level in dBFS, which is at most 0. */
  onLevel(decibels: number): void;
  /** Called when the system takes the microphone away, as for a call. */
  onInterruption(): void;
}

/** Records one clip at a time. The microphone permission must have been granted. */
export interface AudioRecorder {
  /** Resolves once sound is being written to the `.m4a` file at `path`. */
  startRecording(path: string, listeners: RecorderListeners): Promise<void>;
  /** Resolves when the file is complete. Call it only after `startRecording` has resolved. */
  stopRecording(): Promise<void>;
}

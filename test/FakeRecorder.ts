import type {
  AudioRecorder,
  FileSystem,
  RecorderListeners,
} from '@core/services';
import {SILENT_CLIP} from '@dev/cannedResponses';

/** Writes a silent clip. A test reports levels and interruptions through `listeners`. */
export class FakeRecorder implements AudioRecorder {
  isRecording = false;
  startCount = 0;
  listeners: RecorderListeners | undefined;
  private files: FileSystem;

  constructor(files: FileSystem) {
    this.files = files;
  }

  async startRecording(path: string, listeners: RecorderListeners) {
    await this.files.writeBytes(path, SILENT_CLIP);
    this.isRecording = true;
    this.startCount += 1;
    this.listeners = listeners;
  }

  async stopRecording() {
    this.isRecording = false;
  }
}

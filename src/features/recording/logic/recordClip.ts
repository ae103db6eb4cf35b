import {getAudioStore} from '@features/audio';
import type {SpeechRequest, SpeechResponse} from '@core/api';
import type {Services} from '@core/services';
import {createId} from '@core/storage';

import {appendLevel, getMicrophoneStore} from './microphoneStore';

export const MAX_RECORDING_MS = 30_000;

/** `finished` keeps the clip; the others delete it. */
export type RecordingOutcome =
  'finished' | 'interrupted' | 'cancelled' | 'unavailable';

export interface RecordedClip {
  path: string;
  /** Deletes the file. A second call does nothing. */
  deleteFile(): Promise<void>;
}

/** The end of one recording. The first outcome counts, also before the recorder has started. */
export interface RecordingSession {
  outcome: Promise<RecordingOutcome>;
  endRecording(outcome: RecordingOutcome): void;
}

export function createRecordingSession(): RecordingSession {
  let endRecording!: RecordingSession['endRecording'];
  const outcome = new Promise<RecordingOutcome>(resolve => {
    endRecording = resolve;
  });
  return {outcome, endRecording};
}

export function createClip(services: Services): RecordedClip {
  const {files} = services;
  const path = `${files.cacheDirectory}/recordings/${createId(services)}.m4a`;
  return {path, deleteFile: () => files.removePath(path)};
}

/** Stops playback, then records into `clip` until `session` ends or `MAX_RECORDING_MS` have passed. */
export async function recordClip(
  services: Services,
  clip: RecordedClip,
  {outcome, endRecording}: RecordingSession,
  onStart: () => void,
): Promise<RecordingOutcome> {
  const {clock, recorder} = services;
  await getAudioStore(services).getState().stopAudio();

  const startMs = clock.now();
  await recorder.startRecording(clip.path, {
    onLevel: decibels =>
      getMicrophoneStore(services).setState(({levels}) => ({
        levels: appendLevel(levels, decibels),
        elapsedMs: clock.now() - startMs,
      })),
    onInterruption: () => endRecording('interrupted'),
  });
  onStart();

  const timer = setTimeout(() => endRecording('finished'), MAX_RECORDING_MS);
  await outcome;
  clearTimeout(timer);
  await recorder.stopRecording();
  return outcome;
}

export async function recognizeClip(
  {api, files}: Services,
  clip: RecordedClip,
  request: Omit<SpeechRequest, 'audio'>,
  signal?: AbortSignal,
): Promise<SpeechResponse> {
  const audio = await files.createUploadPart(clip.path, 'audio/mp4');
  return api.recognizeSpeech({...request, audio}, {signal});
}

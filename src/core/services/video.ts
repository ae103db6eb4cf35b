import type {Ref} from 'react';

export interface VideoSource {
  uri: string;
  posterUri: string;
  /** Shown with the lock-screen controls. */
  title: string;
  subtitle: string;
  startPositionSec: number;
}

export interface VideoStatus {
  positionSec: number;
  isPlaying: boolean;
}

/** Playback is commanded, not a property, because the lock screen also pauses and resumes it. */
export interface VideoHandle {
  resumePlayback(): void;
  pausePlayback(): void;
  seekTo(positionSec: number): void;
  enterPictureInPicture(): void;
}

/** A video without controls that fills its parent, starts at once and continues in the background. */
export interface VideoViewProps {
  ref: Ref<VideoHandle>;
  source: VideoSource;
  rate: number;
  /** Called when playback starts or stops, and periodically in between, except in the background. */
  onStatus(status: VideoStatus): void;
  onBuffering(isBuffering: boolean): void;
  onError(): void;
}

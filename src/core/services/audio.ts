import type {Language} from '@core/text';

export type PlaybackSpeed = 'normal' | 'slow';

export const PLAYBACK_RATES: Record<PlaybackSpeed, number> = {
  normal: 1,
  slow: 0.65,
};

export interface AudioPlayer {
  /** Resolves when the file has ended or `stopPlayback` was called. */
  playFile(path: string, speed: PlaybackSpeed): Promise<void>;
  stopPlayback(): Promise<void>;
}

/** The operating system's text-to-speech. */
export interface DeviceVoice {
  /** True when a voice is installed that needs no connection. */
  hasVoice(language: Language): Promise<boolean>;
  /** Resolves when the utterance has ended or `stopSpeaking` was called. */
  speakText(
    text: string,
    language: Language,
    speed: PlaybackSpeed,
  ): Promise<void>;
  stopSpeaking(): Promise<void>;
}

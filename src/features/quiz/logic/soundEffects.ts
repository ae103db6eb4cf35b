import {getAudioStore} from '@features/audio';
import type {FileSystem, Services} from '@core/services';

const NOTE_FREQUENCIES_HZ = {
  correct: [784, 1175],
  wrong: [311, 262],
  finish: [523, 659, 784, 1047, 1319],
};

export type SoundEffect = keyof typeof NOTE_FREQUENCIES_HZ;

const SAMPLE_RATE = 16_000;
const BYTES_PER_SAMPLE = 2;
const NOTE_INTERVAL_SEC = 0.09;
const NOTE_DURATION_SEC = 0.3;
const ATTACK_SEC = 0.004;
const DECAY_PER_SEC = 16;
/** Of 32,767. Leaves room for overlapping notes and stays quieter than speech. */
const NOTE_AMPLITUDE = 7000;
const WAV_HEADER_BYTES = 44;

/** A struck wooden bar, like that of the Lao xylophone: a tone and a weak fourth harmonic. */
function sampleNote(frequencyHz: number, timeSec: number): number {
  if (timeSec < 0) {
    return 0;
  }
  const phase = 2 * Math.PI * frequencyHz * timeSec;
  const envelope =
    Math.min(timeSec / ATTACK_SEC, 1) * Math.exp(-DECAY_PER_SEC * timeSec);
  return (
    NOTE_AMPLITUDE * envelope * (Math.sin(phase) + Math.sin(4 * phase) / 5)
  );
}

function synthesizeNotes(frequenciesHz: number[]): number[] {
  const durationSec =
    (frequenciesHz.length - 1) * NOTE_INTERVAL_SEC + NOTE_DURATION_SEC;
  return Array.from(
    {length: Math.round(durationSec * SAMPLE_RATE)},
    (_, sampleIndex) =>
      frequenciesHz.reduce(
        (sum, frequencyHz, noteIndex) =>
          sum +
          sampleNote(
            frequencyHz,
            sampleIndex / SAMPLE_RATE - noteIndex * NOTE_INTERVAL_SEC,
          ),
        0,
      ),
  );
}

function encodeWav(samples: number[]): Uint8Array {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const bytes = new Uint8Array(WAV_HEADER_BYTES + dataBytes);
  const view = new DataView(bytes.buffer);
  const writeTag = (offset: number, tag: string): void =>
    bytes.set(
      Array.from(tag, character => character.charCodeAt(0)),
      offset,
    );
  writeTag(0, 'RIFF');
  view.setUint32(4, bytes.length - 8, true);
  writeTag(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Format chunk size
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, SAMPLE_RATE * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, 8 * BYTES_PER_SAMPLE, true);
  writeTag(36, 'data');
  view.setUint32(40, dataBytes, true);
  samples.forEach((sample, index) =>
    view.setInt16(WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE, sample, true),
  );
  return bytes;
}

/** Returns the path of the effect's file, which is synthesised on first use. */
async function loadSoundEffect(
  files: FileSystem,
  effect: SoundEffect,
): Promise<string> {
  const path = `${files.cacheDirectory}/effects/${effect}.wav`;
  if (!(await files.exists(path))) {
    await files.writeBytes(
      path,
      encodeWav(synthesizeNotes(NOTE_FREQUENCIES_HZ[effect])),
    );
  }
  return path;
}

/** Replaces the current sound. Resolves when the effect has ended or failed. */
export async function playSoundEffect(
  services: Services,
  effect: SoundEffect,
  signal: AbortSignal,
): Promise<void> {
  try {
    await getAudioStore(services).getState().stopAudio();
    const path = await loadSoundEffect(services.files, effect);
    if (!signal.aborted) {
      await services.audioPlayer.playFile(path, 'normal');
    }
  } catch {
    // The screen shows everything that the effect signals.
  }
}

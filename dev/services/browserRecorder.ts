import {type AudioRecorder, LEVEL_INTERVAL_MS} from '@core/services';

import {writeFile} from './browserFileSystem';
import {stopStream} from './browserPermissions';

/** Unprocessed sound, like that of a phone's voice recognition source. */
const AUDIO_CONSTRAINTS = {
  autoGainControl: false,
  echoCancellation: false,
  noiseSuppression: false,
};

/** Returns a function that ends the updates. */
function monitorLevel(
  stream: MediaStream,
  onLevel: (decibels: number) => void,
): () => void {
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  const timer = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    const energy = samples.reduce((sum, sample) => sum + sample ** 2, 0);
    onLevel(10 * Math.log10(energy / samples.length));
  }, LEVEL_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    context.close();
  };
}

/** Records in the browser's default container; the server detects the format from the content. */
export function createBrowserRecorder(): AudioRecorder {
  let finishRecording: (() => Promise<void>) | undefined;

  return {
    async startRecording(path, {onLevel, onInterruption}) {
      const stream = await navigator.mediaDevices.getUserMedia({
        audio: AUDIO_CONSTRAINTS,
      });
      stream
        .getTracks()
        .forEach(track => track.addEventListener('ended', onInterruption));
      const recorder = new MediaRecorder(stream);
      const recordedData = new Promise<Blob>(resolve => {
        recorder.ondataavailable = event => resolve(event.data);
      });
      recorder.start();
      const stopMonitoring = monitorLevel(stream, onLevel);

      finishRecording = async () => {
        stopMonitoring();
        recorder.stop();
        stopStream(stream);
        await writeFile(path, [await recordedData]);
      };
    },

    stopRecording: async () => finishRecording?.(),
  };
}

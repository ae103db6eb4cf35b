import type {Services} from '@core/services';

import {cacheClip, findLocalClip, loadClip} from './clipCache';
import type {Clip, Utterance} from './utterance';

export type Voice = 'recorded' | 'device' | 'synthetic';

export type AudioSource =
  {voice: 'device'} | {voice: 'recorded' | 'synthetic'; path: string};

function convertClipToSource({path, isRecorded}: Clip): AudioSource {
  return {voice: isRecorded ? 'recorded' : 'synthetic', path};
}

async function downloadRecording(
  {api, files}: Services,
  utterance: Utterance,
): Promise<Clip | undefined> {
  try {
    const recording = await api.fetchRecording(utterance);
    return recording && (await cacheClip(files, utterance, recording));
  } catch {
    // Every caller has another voice to use.
    return undefined;
  }
}

/** Chooses a human recording, else the device voice, else a synthetic clip. */
export async function selectAudioSource(
  services: Services,
  utterance: Utterance,
): Promise<AudioSource> {
  const localClip = await findLocalClip(services, utterance);
  if (localClip?.isRecorded) {
    return convertClipToSource(localClip);
  }
  if (localClip && !localClip.isPackaged) {
    // Not awaited: a recording that was added after this clip was cached plays next time.
    downloadRecording(services, utterance);
  }
  if (await services.deviceVoice.hasVoice(utterance.language)) {
    const recording = localClip
      ? undefined
      : await downloadRecording(services, utterance);
    return recording ? convertClipToSource(recording) : {voice: 'device'};
  }
  return convertClipToSource(
    localClip ?? (await loadClip(services, utterance)),
  );
}

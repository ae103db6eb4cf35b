import {loadDownloadedCourses} from '@features/downloads';
import {listSpokenSentences} from '@core/api';
import type {Services} from '@core/services';

import type {Clip, Utterance} from './utterance';

/** Returns the clip of a downloaded course whose Lao text is exactly `text`. */
export async function findPackageClip(
  services: Services,
  {text}: Utterance,
): Promise<Clip | undefined> {
  const courses = await loadDownloadedCourses(services);
  for (const {manifest, packageDirectory} of courses) {
    const sentence = listSpokenSentences(manifest).find(
      ({lao, audioUrl}) => lao === text && audioUrl,
    );
    if (sentence) {
      return {
        path: packageDirectory + sentence.audioUrl,
        isRecorded: sentence.voice === 'recorded',
        isPackaged: true,
      };
    }
  }
  return undefined;
}

import type {Clip} from '@features/audio';
import type {Services} from '@core/services';

/** The system share sheet reads only the cache directory, and recipients see the file name. */
export async function shareClip(
  {files, share, clock}: Services,
  clip: Clip,
): Promise<void> {
  const directory = `${files.cacheDirectory}/share`;
  const path = `${directory}/champa-${clock.now()}.m4a`;
  await files.removePath(directory);
  await files.copyFile(clip.path, path);
  await share.shareFile(path, 'audio/mp4');
}

import {useEffect, useEffectEvent, useState} from 'react';

import type {LoadedUnit} from '@features/courses';
import {getTitles, type Video} from '@core/api';
import {useUiLanguage} from '@core/i18n';
import {useServices, type VideoSource} from '@core/services';

export interface Lesson extends LoadedUnit {
  video: Video;
}

interface VideoSourceState {
  /** `undefined` while loading and after a failure. */
  source?: VideoSource;
  hasFailed: boolean;
  loadSource(startPositionSec: number): Promise<void>;
  reportFailure(): void;
}

/** Chooses the downloaded file, else the stream. A download that ends later does not interrupt playback. */
export function useVideoSource(
  {course, unit, video}: Lesson,
  initialPositionSec: number,
): VideoSourceState {
  const {api, files} = useServices();
  const language = useUiLanguage();
  const [state, setState] = useState<
    Pick<VideoSourceState, 'source' | 'hasFailed'>
  >({hasFailed: false});
  const reportFailure = (): void => setState({hasFailed: true});

  const resolveUri = async (mediaUrl: string): Promise<string> =>
    course.packageDirectory
      ? files.resolveUri(course.packageDirectory + mediaUrl)
      : api.resolveMediaUrl(mediaUrl);

  const loadSource = async (startPositionSec: number): Promise<void> => {
    try {
      const source = {
        uri: await resolveUri(video.url),
        posterUri: await resolveUri(video.posterUrl),
        title: getTitles(unit)[language],
        subtitle: getTitles(course.manifest)[language],
        startPositionSec,
      };
      setState({source, hasFailed: false});
    } catch {
      reportFailure();
    }
  };

  const loadInitialSource = useEffectEvent(() =>
    loadSource(initialPositionSec),
  );
  useEffect(() => {
    loadInitialSource();
  }, []);

  return {...state, loadSource, reportFailure};
}

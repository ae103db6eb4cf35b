import {useEffect, useState} from 'react';

import {
  type ErrorMessageKey,
  getErrorMessageKey,
  type TextBlock,
} from '@core/api';
import {type Photo, useServices} from '@core/services';
import type {Direction} from '@core/text';

export type PhotoTranslationState =
  | {status: 'uploading'; progress: number}
  | {status: 'translated'; blocks: TextBlock[]}
  | {status: 'empty'}
  | {status: 'failed'; messageKey: ErrorMessageKey};

interface PhotoTranslation {
  state: PhotoTranslationState;
  retryUpload(): void;
}

const INITIAL_STATE: PhotoTranslationState = {status: 'uploading', progress: 0};

/** Uploads `photo` for translation. Unmounting cancels the upload. */
export function usePhotoTranslation(
  photo: Photo,
  direction: Direction,
): PhotoTranslation {
  const {api, files} = useServices();
  const [state, setState] = useState(INITIAL_STATE);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const abortController = new AbortController();
    const {signal} = abortController;
    const reportState = (nextState: PhotoTranslationState): void => {
      if (!signal.aborted) {
        setState(nextState);
      }
    };
    const uploadPhoto = async (): Promise<void> => {
      const image = await files.createUploadPart(photo.path, 'image/jpeg');
      const {blocks} = await api.translatePhoto(
        {image, direction},
        {
          signal,
          onProgress: progress => reportState({status: 'uploading', progress}),
        },
      );
      reportState(
        blocks.length > 0 ? {status: 'translated', blocks} : {status: 'empty'},
      );
    };

    reportState(INITIAL_STATE);
    uploadPhoto().catch(error =>
      reportState({status: 'failed', messageKey: getErrorMessageKey(error)}),
    );
    return () => abortController.abort();
  }, [api, files, photo, direction, retryCount]);

  return {state, retryUpload: () => setRetryCount(retryCount + 1)};
}

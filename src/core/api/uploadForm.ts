import {ApiError, createResponseError} from './apiError';
import {REQUEST_TIMEOUT_MS} from './sendRequest';
import type {UploadOptions} from './translationApi';

const OK_STATUS = 200;
/** 100 kbit/s. */
const SLOW_UPLINK_BYTES_PER_MS = 12.5;

type FormFields = Record<string, string | Blob | undefined>;

function createFormData(fields: FormFields): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) {
      formData.append(name, value);
    }
  }
  return formData;
}

/**
 * Posts a multipart form and returns the JSON response. The timeout restarts on all progress, so a
 * slow upload succeeds and a stalled one fails. `fetch` cannot report upload progress.
 */
export function uploadForm<Data>(
  url: string,
  fields: FormFields,
  {signal, onProgress}: UploadOptions = {},
): Promise<Data> {
  return new Promise((resolve, reject) => {
    if (signal?.aborted) {
      reject(
        new ApiError('connection', 'signal was aborted before the upload'),
      );
      return;
    }
    const request = new XMLHttpRequest();
    const abortRequest = (): void => request.abort();
    let timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    const restartTimer = (extraMs: number): void => {
      clearTimeout(timer);
      timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS + extraMs);
    };
    const startMs = Date.now();

    request.upload.onprogress = ({loaded, total}) => {
      // `loaded` counts the bytes in the socket's send buffer, which can hold a whole photo.
      const slowUplinkEndMs = startMs + loaded / SLOW_UPLINK_BYTES_PER_MS;
      restartTimer(Math.max(0, slowUplinkEndMs - Date.now()));
      onProgress?.(loaded / total);
    };
    request.onprogress = () => restartTimer(0);
    request.onloadend = () => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
      // The status is 0 after an abort or a network error. A body that is not JSON reads as null.
      if (request.status === OK_STATUS && request.response) {
        resolve(request.response);
      } else {
        reject(createResponseError(request.status, request.response));
      }
    };
    signal?.addEventListener('abort', abortRequest);

    request.open('POST', url);
    request.responseType = 'json';
    request.send(createFormData(fields));
  });
}

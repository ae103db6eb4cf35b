import createClient from 'openapi-fetch';

import {ApiError} from './apiError';
import type {paths} from './generated/schema';
import {fetchJson, sendRequest} from './sendRequest';
import type {AudioResponse, TranslationApi} from './translationApi';
import {uploadForm} from './uploadForm';

/** Playback with the fallback voice waits for this request, so its timeout is short. */
const RECORDING_TIMEOUT_MS = 1500;
/** A clip is up to 100 times the size of a text response. */
const AUDIO_TIMEOUT_MS = 20_000;
const NO_CONTENT_STATUS = 204;

function readAudio({
  data,
  response,
}: {
  data?: ArrayBuffer;
  response: Response;
}): AudioResponse {
  const contentType = response.headers.get('Content-Type');
  if (!data || contentType !== 'audio/mp4') {
    throw new ApiError(
      'connection',
      `Content-Type is ${contentType}; expected audio/mp4`,
    );
  }
  return {
    bytes: new Uint8Array(data),
    isRecorded: response.headers.get('X-Voice') === 'recorded',
  };
}

export function createHttpTranslationApi(baseUrl: string): TranslationApi {
  const client = createClient<paths>({baseUrl});
  return {
    translateText: (body, callerSignal) =>
      fetchJson(
        signal => client.POST('/translate', {body, signal}),
        callerSignal,
      ),

    translatePhoto: (request, options) =>
      uploadForm(`${baseUrl}/photo`, request, options),

    recognizeSpeech: (request, options) =>
      uploadForm(`${baseUrl}/speech`, request, options),

    fetchHealth: () => fetchJson(signal => client.GET('/health', {signal})),

    async fetchAudio(body) {
      const result = await sendRequest(
        signal => client.POST('/audio', {body, signal, parseAs: 'arrayBuffer'}),
        {timeoutMs: AUDIO_TIMEOUT_MS},
      );
      return readAudio(result);
    },

    async fetchRecording(request) {
      const body = {...request, recordedOnly: true};
      const result = await sendRequest(
        signal => client.POST('/audio', {body, signal, parseAs: 'arrayBuffer'}),
        {timeoutMs: RECORDING_TIMEOUT_MS},
      );
      return result.response.status === NO_CONTENT_STATUS
        ? undefined
        : readAudio(result);
    },

    fetchCourses: async () =>
      (await fetchJson(signal => client.GET('/courses', {signal}))).courses,

    fetchCourse: id =>
      fetchJson(signal =>
        client.GET('/courses/{id}', {params: {path: {id}}, signal}),
      ),

    resolveMediaUrl: relativeUrl => baseUrl + relativeUrl,
  };
}

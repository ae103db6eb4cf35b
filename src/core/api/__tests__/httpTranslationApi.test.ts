import {getErrorMessageKey} from '../apiError';
import {createHttpTranslationApi} from '../httpTranslationApi';

const REQUEST = {direction: 'zh-lo', text: '你好'};
const AUDIO_REQUEST = {language: 'lo', text: 'ສະບາຍດີ'};

function createApi(handleRequest) {
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async request => handleRequest(request));
  return createHttpTranslationApi('http://127.0.0.1:8080');
}

function createErrorResponse(status, code) {
  return Response.json({code, message: code}, {status});
}

function waitForAbort({signal}) {
  return new Promise((_, reject) =>
    signal.addEventListener('abort', () => reject(new Error('aborted'))),
  );
}

it('posts the direction and the text', async () => {
  const api = createApi(async request =>
    Response.json({url: request.url, body: await request.json()}),
  );

  expect(await api.translateText(REQUEST)).toEqual({
    url: 'http://127.0.0.1:8080/translate',
    body: REQUEST,
  });
});

it.each([
  [
    'no connection',
    () => Promise.reject(new TypeError('Network request failed')),
    'errors.connection',
  ],
  [
    'a 500',
    () => createErrorResponse(500, 'internal_error'),
    'errors.connection',
  ],
  [
    'a proxy error page',
    () => new Response('Bad Gateway', {status: 502}),
    'errors.connection',
  ],
  [
    'a captive portal',
    () => new Response('<html>Log in</html>'),
    'errors.connection',
  ],
  ['an empty 200', () => new Response(''), 'errors.connection'],
  ['a 422', () => createErrorResponse(422, 'text_too_long'), 'errors.tooLarge'],
  [
    'an unknown 4xx code',
    () => createErrorResponse(400, 'future_code'),
    'errors.rejected',
  ],
  [
    'a missing engine',
    () => createErrorResponse(503, 'engine_unavailable'),
    'errors.engineUnavailable',
  ],
])('selects the message for %s', async (_, handleRequest, expectedKey) => {
  const api = createApi(handleRequest);

  expect(await api.translateText(REQUEST).catch(getErrorMessageKey)).toBe(
    expectedKey,
  );
});

it('times out after 10 s and no earlier', async () => {
  jest.useFakeTimers();
  const onError = jest.fn();
  createApi(waitForAbort).translateText(REQUEST).catch(onError);

  await jest.advanceTimersByTimeAsync(9999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(
    expect.objectContaining({code: 'connection'}),
  );
});

it('reads the voice of a clip from its header', async () => {
  const headers = {'Content-Type': 'audio/mp4', 'X-Voice': 'recorded'};
  const api = createApi(() => new Response(new Uint8Array([1, 2]), {headers}));

  expect(await api.fetchAudio(AUDIO_REQUEST)).toEqual({
    bytes: new Uint8Array([1, 2]),
    isRecorded: true,
  });
});

it('does not accept the page of a captive portal as audio', async () => {
  const api = createApi(() => new Response('<html>Log in</html>'));

  await expect(api.fetchAudio(AUDIO_REQUEST)).rejects.toMatchObject({
    code: 'connection',
  });
});

it('reports a missing recording as undefined', async () => {
  const api = createApi(() => new Response(null, {status: 204}));

  expect(await api.fetchRecording(AUDIO_REQUEST)).toBeUndefined();
});

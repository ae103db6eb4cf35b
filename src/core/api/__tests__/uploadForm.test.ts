import {REQUEST_TIMEOUT_MS} from '../sendRequest';
import {uploadForm} from '../uploadForm';

let requests;

class FakeRequest {
  upload = {};
  open = jest.fn();
  send = jest.fn(() => requests.push(this));
  abort = jest.fn(() => this.finishRequest(0, null));

  finishRequest(status, response) {
    Object.assign(this, {status, response});
    this.onloadend();
  }
}

/** `result` resolves to the response, or to the code of the error. */
function startUpload(options, fields = {language: 'lo'}) {
  const result = uploadForm(
    'http://127.0.0.1:8080/speech',
    fields,
    options,
  ).catch(error => error.code);
  return {result, request: requests[0]};
}

beforeEach(() => {
  jest.useFakeTimers();
  requests = [];
  globalThis.XMLHttpRequest = FakeRequest;
});

it('returns the JSON body', async () => {
  const {request, result} = startUpload();
  request.finishRequest(200, {text: '你好'});

  expect(await result).toEqual({text: '你好'});
});

it('omits an undefined field', () => {
  const {request} = startUpload({}, {language: 'lo', expectedText: undefined});

  expect([...request.send.mock.calls[0][0]]).toEqual([['language', 'lo']]);
});

it('reports the share that has been sent', () => {
  const onProgress = jest.fn();
  const {request} = startUpload({onProgress});
  request.upload.onprogress({loaded: 25, total: 100});

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

it('outlasts the timeout while the upload progresses', () => {
  const {request} = startUpload();
  for (const loaded of [1, 2, 3]) {
    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
    request.upload.onprogress({loaded, total: 3});
  }

  expect(request.abort).not.toHaveBeenCalled();
});

it('fails after 10 s without progress', async () => {
  const {request, result} = startUpload();
  request.upload.onprogress({loaded: 1, total: 3});
  jest.advanceTimersByTime(10_000);

  expect(await result).toBe('connection');
});

it('allows 24 s more for 300 kB that the send buffer accepted at once', () => {
  const {request} = startUpload();
  request.upload.onprogress({loaded: 300_000, total: 300_000});

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS + 23_999);
  expect(request.abort).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(request.abort).toHaveBeenCalled();
});

it('aborts the request with the signal', () => {
  const abortController = new AbortController();
  const {request} = startUpload({signal: abortController.signal});
  abortController.abort();

  expect(request.abort).toHaveBeenCalled();
});

it('sends nothing when the signal is already aborted', () => {
  startUpload({signal: AbortSignal.abort()});

  expect(requests).toEqual([]);
});

it.each([
  ['a captive portal', 200, null, 'connection'],
  ['a network error', 0, null, 'connection'],
  [
    'a coded error',
    503,
    {code: 'engine_initializing', message: ''},
    'engine_initializing',
  ],
])('rejects %s', async (_, status, body, expectedCode) => {
  const {request, result} = startUpload();
  request.finishRequest(status, body);

  expect(await result).toBe(expectedCode);
});

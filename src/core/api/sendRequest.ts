import {ApiError, createResponseError} from './apiError';

export const REQUEST_TIMEOUT_MS = 10_000;

interface FetchResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

interface RequestOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

/** Runs one openapi-fetch call with a timeout, and converts every failure to an `ApiError`. */
export async function sendRequest<Data>(
  callEndpoint: (signal: AbortSignal) => Promise<FetchResult<Data>>,
  {signal, timeoutMs = REQUEST_TIMEOUT_MS}: RequestOptions = {},
): Promise<{data: Data; response: Response}> {
  const abortController = new AbortController();
  const abortRequest = (): void => abortController.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) {
    abortRequest();
  }

  try {
    const {data, error, response} = await callEndpoint(abortController.signal);
    if (!response.ok) {
      throw createResponseError(response.status, error);
    }
    return {data: data as Data, response};
  } catch (error) {
    // A captive portal's page arrives here as a JSON syntax error.
    throw error instanceof ApiError
      ? error
      : new ApiError('connection', String(error));
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

/** Like `sendRequest`, for an endpoint that always has a JSON body. */
export async function fetchJson<Data>(
  callEndpoint: (signal: AbortSignal) => Promise<FetchResult<Data>>,
  signal?: AbortSignal,
): Promise<Data> {
  const {data, response} = await sendRequest(callEndpoint, {signal});
  if (!data) {
    throw new ApiError(
      'connection',
      `response with status ${response.status} has no body`,
    );
  }
  return data;
}

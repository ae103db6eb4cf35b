import type {StringKey} from '@core/i18n';

import type {ApiSchemas} from './translationApi';

/** `connection` is a timeout, no connection, or a response that is not the server's. */
type ApiErrorCode = ApiSchemas['ErrorCode'] | 'connection';

const MESSAGE_KEYS = {
  connection: 'errors.connection',
  database_unavailable: 'errors.connection',
  internal_error: 'errors.connection',
  timeout: 'errors.connection',
  engine_initializing: 'errors.engineInitializing',
  engine_unavailable: 'errors.engineUnavailable',
  server_busy: 'errors.busy',
  audio_too_long: 'errors.tooLarge',
  image_too_large: 'errors.tooLarge',
  payload_too_large: 'errors.tooLarge',
  text_too_long: 'errors.tooLarge',
  empty_text: 'errors.rejected',
  invalid_audio: 'errors.rejected',
  invalid_field: 'errors.rejected',
  invalid_image: 'errors.rejected',
  invalid_request: 'errors.rejected',
  invalid_text: 'errors.rejected',
  method_not_allowed: 'errors.rejected',
  not_found: 'errors.rejected',
  range_not_satisfiable: 'errors.rejected',
  unsupported_media_type: 'errors.rejected',
} as const satisfies Record<ApiErrorCode, StringKey>;

export type ErrorMessageKey = (typeof MESSAGE_KEYS)[ApiErrorCode];

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}

function isErrorBody(body: unknown): body is ApiSchemas['ApiError'] {
  return (
    typeof body === 'object' &&
    body !== null &&
    'code' in body &&
    String(body.code) in MESSAGE_KEYS
  );
}

/** Converts a failed response. A proxy's error page has no code, so its status decides. */
export function createResponseError(status: number, body: unknown): ApiError {
  if (isErrorBody(body)) {
    return new ApiError(body.code, body.message);
  }
  const isClientError = status >= 400 && status < 500;
  return new ApiError(
    isClientError ? 'invalid_request' : 'connection',
    `response with status ${status} has no known error code`,
  );
}

export function getErrorMessageKey(error: unknown): ErrorMessageKey {
  return MESSAGE_KEYS[error instanceof ApiError ? error.code : 'connection'];
}

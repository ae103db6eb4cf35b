import type {components} from './generated/schema';

export type ApiSchemas = components['schemas'];
export type TranslateRequest = ApiSchemas['TranslateRequest'];
export type TranslateResponse = ApiSchemas['TranslateResponse'];
export type AlignedToken = TranslateResponse['tokens'][number];
export type Phrase = TranslateResponse['phrases'][number];
export type AudioRequest = Pick<
  ApiSchemas['AudioRequest'],
  'language' | 'text'
>;

export interface AudioResponse {
  /** An `.m4a` file. */
  bytes: Uint8Array;
  isRecorded: boolean;
}

/** The app's only route to the server. Every method rejects with an `ApiError`. */
export interface TranslationApi {
  translateText(
    request: TranslateRequest,
    signal?: AbortSignal,
  ): Promise<TranslateResponse>;
  fetchAudio(
    request: AudioRequest,
    signal?: AbortSignal,
  ): Promise<AudioResponse>;
  /** Resolves to `undefined` when no human recording exists. Its timeout is short. */
  fetchRecording(request: AudioRequest): Promise<AudioResponse | undefined>;
}

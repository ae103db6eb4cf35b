import type {Course, CourseManifest} from './courses';
import type {components} from './generated/schema';

export type ApiSchemas = components['schemas'];
export type TranslateRequest = ApiSchemas['TranslateRequest'];
export type TranslateResponse = ApiSchemas['TranslateResponse'];
export type TranslationMethod = TranslateResponse['translationMethod'];
export type AlignedToken = TranslateResponse['tokens'][number];
export type Phrase = TranslateResponse['phrases'][number];
type AudioRequest = Pick<ApiSchemas['AudioRequest'], 'language' | 'text'>;

export type HealthResponse = ApiSchemas['HealthResponse'];
export type PhotoResponse = ApiSchemas['PhotoResponse'];
export type TextBlock = ApiSchemas['PhotoBlock'];
export type SpeechResponse = ApiSchemas['SpeechResponse'];

/** The generated types describe a file as a string; its value comes from `FileSystem.createUploadPart`. */
type WithFile<Request, Field extends keyof Request> = Omit<Request, Field> &
  Record<Field, Blob>;

type PhotoRequest = WithFile<ApiSchemas['PhotoRequest'], 'image'>;
export type SpeechRequest = WithFile<ApiSchemas['SpeechRequest'], 'audio'>;

export interface UploadOptions {
  signal?: AbortSignal;
  /** Receives the share of the request that has been sent, from 0 to 1. */
  onProgress?: (progress: number) => void;
}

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
  translatePhoto(
    request: PhotoRequest,
    options?: UploadOptions,
  ): Promise<PhotoResponse>;
  recognizeSpeech(
    request: SpeechRequest,
    options?: UploadOptions,
  ): Promise<SpeechResponse>;
  fetchHealth(): Promise<HealthResponse>;
  fetchAudio(request: AudioRequest): Promise<AudioResponse>;
  /** Resolves to `undefined` when no human recording exists. Its timeout is short. */
  fetchRecording(request: AudioRequest): Promise<AudioResponse | undefined>;
  /** Ordered by category. */
  fetchCourses(): Promise<Course[]>;
  fetchCourse(courseId: string): Promise<CourseManifest>;
  /** Makes a media URL of the catalogue or a manifest absolute. */
  resolveMediaUrl(relativeUrl: string): string;
}

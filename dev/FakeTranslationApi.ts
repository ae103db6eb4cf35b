import {
  ApiError,
  type AudioResponse,
  type Course,
  type CourseManifest,
  type HealthResponse,
  type PhotoResponse,
  REQUEST_TIMEOUT_MS,
  type SpeechRequest,
  type SpeechResponse,
  type TranslateRequest,
  type TranslateResponse,
  type TranslationApi,
} from '@core/api';

import {CANNED_COURSE, CANNED_MANIFEST} from './cannedCourse';
import {
  CANNED_HEALTH,
  CANNED_PHOTO,
  CANNED_SPEECH,
  CANNED_TRANSLATIONS,
  EMPTY_TRANSLATION,
  SILENT_CLIP,
} from './cannedResponses';

export const FAKE_API_MODES = ['success', 'empty', 'timeout', '500'] as const;
export type FakeApiMode = (typeof FAKE_API_MODES)[number];

/** Returns canned results, or fails in the way that `mode` selects. */
export class FakeTranslationApi implements TranslationApi {
  mode: FakeApiMode;
  courses = [CANNED_COURSE];
  manifests = [CANNED_MANIFEST];

  constructor(mode: FakeApiMode = 'success') {
    this.mode = mode;
  }

  translateText({
    direction,
    text,
  }: TranslateRequest): Promise<TranslateResponse> {
    return this.sendResponse(CANNED_TRANSLATIONS[direction], {
      ...EMPTY_TRANSLATION,
      unknownWords: [text],
    });
  }

  translatePhoto(): Promise<PhotoResponse> {
    return this.sendResponse(CANNED_PHOTO, {blocks: []});
  }

  recognizeSpeech({language}: SpeechRequest): Promise<SpeechResponse> {
    return this.sendResponse<SpeechResponse>(
      {status: 'recognized', text: CANNED_SPEECH[language], alternatives: []},
      {status: 'no_speech', text: '', alternatives: []},
    );
  }

  fetchHealth(): Promise<HealthResponse> {
    return this.sendResponse(CANNED_HEALTH);
  }

  fetchAudio(): Promise<AudioResponse> {
    return this.sendResponse({bytes: SILENT_CLIP, isRecorded: false});
  }

  fetchRecording(): Promise<AudioResponse | undefined> {
    return this.sendResponse(undefined);
  }

  fetchCourses(): Promise<Course[]> {
    return this.sendResponse(this.courses, []);
  }

  async fetchCourse(courseId: string): Promise<CourseManifest> {
    const manifests = await this.sendResponse(this.manifests, []);
    const manifest = manifests.find(({id}) => id === courseId);
    if (!manifest) {
      throw new ApiError('not_found', `no course has the ID ${courseId}`);
    }
    return manifest;
  }

  resolveMediaUrl(relativeUrl: string): string {
    return `/fake-api${relativeUrl}`;
  }

  private async sendResponse<T>(
    successResponse: T,
    emptyResponse: T = successResponse,
  ): Promise<T> {
    switch (this.mode) {
      case 'success':
        return successResponse;
      case 'empty':
        return emptyResponse;
      case 'timeout':
        await new Promise(resolve => setTimeout(resolve, REQUEST_TIMEOUT_MS));
        throw new ApiError(
          'connection',
          `no response within ${REQUEST_TIMEOUT_MS} ms`,
        );
      case '500':
        throw new ApiError('internal_error', 'internal server error');
    }
  }
}

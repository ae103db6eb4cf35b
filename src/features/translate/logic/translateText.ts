import type {TranslateRequest, TranslateResponse} from '@core/api';
import {loadDictionary} from '@core/dictionary';
import type {Services} from '@core/services';

import {findLocalTranslation} from './findLocalTranslation';

/** Answers an exact match on the device, and anything else through the server. */
export async function translateText(
  services: Services,
  request: TranslateRequest,
  signal: AbortSignal,
): Promise<TranslateResponse> {
  return (
    findLocalTranslation(await loadDictionary(), request) ??
    services.api.translateText(request, signal)
  );
}

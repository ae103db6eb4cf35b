import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {useShowToast} from '@ui/components';
import {useServices} from '@core/services';
import {openStoredValue} from '@core/storage';

import {getAudioStore} from './audioStore';

const LAO_VOICE_NOTICE_FORMAT = {
  name: 'hasSeenLaoVoiceNotice',
  version: 1,
  schema: z.boolean(),
};

/** Reports each failed playback, and a missing Lao device voice once per install. */
export function useAudioNotices(): void {
  const {t} = useTranslation();
  const services = useServices();
  const showToast = useShowToast();

  useEffect(() => {
    const hasSeenNotice = openStoredValue(services, LAO_VOICE_NOTICE_FORMAT);
    return getAudioStore(services).subscribe(({playback}) => {
      if (playback?.status === 'failed') {
        showToast(t('audio.failed'));
      }
      const isSyntheticLao =
        playback?.voice === 'synthetic' && playback.utterance.language === 'lo';
      if (isSyntheticLao && !hasSeenNotice.read()) {
        hasSeenNotice.write(true);
        showToast(t('audio.noLaoVoice'));
      }
    });
  }, [services, showToast, t]);
}
